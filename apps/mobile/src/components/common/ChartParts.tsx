import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { G, Line, Polyline, Text as SvgText } from "react-native-svg";

import { type Colour, usePalette } from "../../theme/theme";
import type { ChartAxes, ChartScale, Coordinate } from "./chartScale";
import { Text } from "./Text";

/** `label` is the point's tooltip and text alternative. `detail` is a second tooltip line. */
export type ChartPoint = Coordinate & { label: string; detail?: string; colour?: Colour };

/** A dashed reference line, such as a target or a forecast. */
export type ChartGuide = { name: string; colour: Colour; dotted?: boolean; points: Coordinate[] };

const FONT = { fontFamily: "Nunito_400Regular", fontSize: 12 };
const TOOLTIP_OFFSET = 10;

export function ChartGrid({ axes, scale }: { axes: ChartAxes; scale: ChartScale }): ReactNode {
  const palette = usePalette();
  const { left, right, bottom, xLabelStep, scaleX, scaleY } = scale;
  const textStyle = { ...FONT, fill: palette.muted };
  return (
    <>
      {axes.yTicks.map(({ value, label }) => (
        <G key={value}>
          <Line x1={left} x2={right} y1={scaleY(value)} y2={scaleY(value)} stroke={palette.line} />
          <SvgText x={left - 10} y={scaleY(value) + 4} textAnchor="end" {...textStyle}>
            {label}
          </SvgText>
        </G>
      ))}
      {axes.xLabels.map(
        (label, x) =>
          x % xLabelStep === 0 && (
            <SvgText key={label} x={scaleX(x)} y={bottom + 20} textAnchor="middle" {...textStyle}>
              {label}
            </SvgText>
          ),
      )}
    </>
  );
}

export function GuideLine({ guide, points }: { guide: ChartGuide; points: string }): ReactNode {
  const palette = usePalette();
  return (
    <Polyline
      points={points}
      fill="none"
      stroke={palette[guide.colour]}
      strokeWidth={1.5}
      strokeDasharray={guide.dotted ? "1.5 4" : "5 4"}
    />
  );
}

export function ChartLegend({ guides }: { guides: ChartGuide[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-end gap-x-4">
      {guides.map((guide) => (
        <View key={guide.name} className="max-w-full flex-row items-center gap-1.5">
          <Svg width={23} height={4}>
            <GuideLine guide={guide} points="0,2 23,2" />
          </Svg>
          <Text variant="note" className="shrink">
            {guide.name}
          </Text>
        </View>
      ))}
    </View>
  );
}

type TooltipProps = { point: ChartPoint; anchorX: number; chartWidth: number };

/** Opens on the wider side of `anchorX`, and wraps its text to stay inside the chart. */
export function ChartTooltip({ point, anchorX, chartWidth }: TooltipProps): ReactNode {
  const opensLeft = anchorX > chartWidth / 2;
  const insets = opensLeft
    ? { left: 0, right: chartWidth - anchorX + TOOLTIP_OFFSET }
    : { left: anchorX + TOOLTIP_OFFSET, right: 0 };
  return (
    <View className={opensLeft ? "absolute top-0 items-end" : "absolute top-0 items-start"} style={insets}>
      <View className="max-w-full rounded-lg bg-ink px-2.5 py-1.5">
        <Text variant="label" className="text-page">
          {point.label}
        </Text>
        {point.detail ? <Text className="text-page text-xs">{point.detail}</Text> : null}
      </View>
    </View>
  );
}
