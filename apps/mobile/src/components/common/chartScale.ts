export type Coordinate = { x: number; y: number };
export type AxisTick = { value: number; label: string };

export type ChartAxes = {
  /** The label at index `i` is drawn at `x = i`. */
  xLabels: string[];
  /** The lowest `x` on the axis. Defaults to 0; the highest is the last label's index. */
  xMin?: number;
  /** In ascending order. The first and last set the range of the axis. */
  yTicks: AxisTick[];
};

/** Maps data coordinates to pixels inside the plot area. */
export type ChartScale = Record<"left" | "right" | "top" | "bottom", number> & {
  /** Every `xLabelStep`-th label is drawn, so that none overlap. */
  xLabelStep: number;
  scaleX(x: number): number;
  scaleY(y: number): number;
  /** Formats coordinates as an SVG `points` attribute. */
  formatPoints(coordinates: Coordinate[]): string;
};

const MARGIN = { top: 10, right: 20, bottom: 24 };
const CHARACTER_WIDTH = 7;
const LABEL_GAP = 16;

function estimateLabelWidth(labels: string[]): number {
  return Math.max(0, ...labels.map((label) => label.length)) * CHARACTER_WIDTH + LABEL_GAP;
}

export function createChartScale(
  { xLabels, xMin = 0, yTicks }: ChartAxes,
  width: number,
  height: number,
): ChartScale {
  const left = estimateLabelWidth(yTicks.map(({ label }) => label));
  const right = width - MARGIN.right;
  const top = MARGIN.top;
  const bottom = height - MARGIN.bottom;
  const yMin = yTicks[0]?.value ?? 0;
  const yRange = (yTicks.at(-1)?.value ?? 1) - yMin || 1;
  const pixelsPerX = Math.max(right - left, 1) / Math.max(xLabels.length - 1 - xMin, 1);

  const scaleX = (x: number): number => left + (x - xMin) * pixelsPerX;
  const scaleY = (y: number): number => bottom - ((y - yMin) / yRange) * (bottom - top);
  return {
    left,
    right,
    top,
    bottom,
    xLabelStep: Math.ceil(estimateLabelWidth(xLabels) / pixelsPerX),
    scaleX,
    scaleY,
    formatPoints: (coordinates) => coordinates.map(({ x, y }) => `${scaleX(x)},${scaleY(y)}`).join(" "),
  };
}
