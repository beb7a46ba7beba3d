import { formatNumber } from "./format";

const isCurrency = (unit: string): boolean => /^\p{Sc}$/u.test(unit);

/** A key result's or KPI's value with its unit: 25 min, 99.5%, $184,300 */
export function formatValue(value: number, unit: string): string {
  const number = formatNumber(value);
  if (isCurrency(unit)) return number.replace(/^-?/, (sign) => sign + unit);
  return unit === "" || unit === "%" ? number + unit : `${number} ${unit}`;
}

/** Two values that share a unit: 25 / 10 min, $40,000 → $52,000 */
export function formatValues(first: number, between: string, second: number, unit: string): string {
  return `${formatValue(first, isCurrency(unit) ? unit : "")} ${between} ${formatValue(second, unit)}`;
}
