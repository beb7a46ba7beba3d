/** Up to here a double holds every whole number, and differences cannot overflow. */
export const LARGEST_VALUE = 1e15;

export const DECIMAL_SEPARATORS = [".", ","] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

/** A parsed number's value under each decimal separator; null where it is invalid under that one. */
export type Quantity = { values: Record<DecimalSeparator, number | null>; unit: string };

const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  // Groups of two digits are the Indian convention: 12,34,567.
  ".": /^(\d*|[1-9]\d{0,2}((,\d{3})*|(,\d{2})*),\d{3})(\.\d*)?$/,
  ",": /^(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?$/,
};
// Sign, currency, sign, digits, exponent, suffix.
const QUANTITY_PATTERN =
  /^([+-]?) ?([A-Z]{0,2}\p{Sc}|[A-Z]{3})? ?([+-]?)([.,]?\d(?:[\d.,]|[ '’](?=\d{3}))*)(?:[eE]([+-]?\d+))?(\D*)$/u;
const MAGNITUDE_PATTERN = /^(k|K|M|bn)(?![a-zA-Z])/;
const MAGNITUDE_EXPONENTS: Record<string, number> = { k: 3, K: 3, M: 6, bn: 9 };
const UNIT_PATTERN = /^([%°\p{Sc}\p{L}].*)?$/u;

function parseDigits(digits: string, exponent: number, separator: DecimalSeparator): number | null {
  if (!NUMBER_PATTERNS[separator].test(digits)) return null;
  const ungrouped = digits.replaceAll(separator === "." ? "," : ".", "");
  return Number(`${ungrouped.replace(",", ".")}e${exponent}`);
}

/** Parses text such as `45%`, `$1,200.50`, `1 200,5`, `(300)`, `€1.5M` or `25 min`; null if it is no number. */
export function parseQuantity(input: string): Quantity | null {
  const text = input
    .trim()
    .replace(/\s+/g, " ")
    .replace(/[！-～]/g, (fullWidth) => fullWidth.normalize("NFKC"))
    .replace(/[−–]/, "-")
    .replace(/^(\p{Sc}?) ?\((.*)\)$/u, "-$1$2");
  const match = QUANTITY_PATTERN.exec(text);
  if (!match) return null;
  const [, outerSign, currency, innerSign, digits = "", exponentText = "0", suffix = ""] = match;
  const magnitude = MAGNITUDE_PATTERN.exec(suffix)?.[0] ?? "";
  const suffixUnit = suffix.slice(magnitude.length).trim();
  if ((outerSign && innerSign) || (currency && suffixUnit) || !UNIT_PATTERN.test(suffixUnit)) return null;

  const exponent = Number(exponentText) + (MAGNITUDE_EXPONENTS[magnitude] ?? 0);
  const isNegative = outerSign === "-" || innerSign === "-";
  const [withPoint = null, withComma = null] = DECIMAL_SEPARATORS.map((separator) => {
    const value = parseDigits(digits.replace(/[ '’]/g, ""), exponent, separator);
    return value && isNegative ? -value : value;
  });
  if (withPoint === null && withComma === null) return null;
  return { values: { ".": withPoint, ",": withComma }, unit: currency ?? suffixUnit };
}

/**
 * Parses a number field; null if it is no number. A percent or currency sign is ignored.
 * `decimalSeparator` settles text that is valid under both, such as `1,250`.
 */
export function readNumber(input: string, decimalSeparator: DecimalSeparator = "."): number | null {
  const quantity = parseQuantity(input);
  if (!quantity || !/^[%\p{Sc}]?$/u.test(quantity.unit)) return null;
  return quantity.values[decimalSeparator] ?? quantity.values["."] ?? quantity.values[","];
}

/** Formats `value` so that `parseQuantity` finds one reading: 1.125 is written `1.1250`. */
export function formatUnambiguousNumber(value: number): string {
  const text = String(value);
  return /^-?[1-9]\d{0,2}\.\d{3}$/.test(text) ? `${text}0` : text;
}

/** `to - from` without the noise of binary fractions: 99.9 less 99.8 is 0.1. */
export function difference(from: number, to: number): number {
  const wholeDigits = Math.ceil(Math.log10(Math.max(Math.abs(from), Math.abs(to), 1)));
  return Number((to - from).toFixed(Math.max(14 - wholeDigits, 0)));
}
