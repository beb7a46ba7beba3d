import { formatNumber } from "@quarterbeat/i18n/format";

import type { AxisTick } from "../common/chartScale";

const MAGNITUDES = [
  { divisor: 1e9, suffix: "bn" },
  { divisor: 1e6, suffix: "M" },
  { divisor: 1e3, suffix: "k" },
];

/** Abbreviates `value` (150k, 1.5M) when `step` is at least 1,000. No digits are dropped. */
function formatTickLabel(value: number, step: number): string {
  const magnitude = step >= 1000 && MAGNITUDES.find(({ divisor }) => Math.abs(value) >= divisor);
  return magnitude ? formatNumber(value / magnitude.divisor) + magnitude.suffix : formatNumber(value);
}

/** Three to six multiples of a round step that cover all `values`, in ascending order. */
export function computeAxisTicks(values: number[]): AxisTick[] {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const minStep = (max - min || Math.abs(max) || 1) / 4;
  const powerOfTen = 10 ** Math.floor(Math.log10(minStep));
  const step = powerOfTen * ([1, 2, 5].find((factor) => factor * powerOfTen >= minStep) ?? 10);
  const firstMultiple = Math.floor(min / step);
  const tickCount = Math.max(Math.ceil(max / step) - firstMultiple, 2) + 1;
  return Array.from({ length: tickCount }, (_, index) => {
    const value = (firstMultiple + index) * step;
    return { value, label: formatTickLabel(value, step) };
  });
}
