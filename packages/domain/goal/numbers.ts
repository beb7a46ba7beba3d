/** Up to here a double holds every whole number, and differences cannot overflow. */
export const LARGEST_VALUE = 1e15;

const PLAIN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_BY_COMMAS = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const GROUPED_BY_POINTS = /^[+-]?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;

/**
 * Reads a number as a person types it, with a decimal point or comma; null if it is none.
 * `1,250` could be either, and is read as the app itself writes it: with a thousands separator.
 */
export function readNumber(typed: string): number | null {
  const text = typed.replace(/[\s']/g, "").replace("−", "-");
  if (GROUPED_BY_COMMAS.test(text)) return Number(text.replaceAll(",", ""));
  if (PLAIN.test(text)) return Number(text.replace(",", "."));
  return GROUPED_BY_POINTS.test(text) ? Number(text.replaceAll(".", "").replace(",", ".")) : null;
}

/** `to - from` without the noise of binary fractions: 99.9 less 99.8 is 0.1. */
export function difference(from: number, to: number): number {
  const wholeDigits = Math.ceil(Math.log10(Math.max(Math.abs(from), Math.abs(to), 1)));
  return Number((to - from).toFixed(Math.max(14 - wholeDigits, 0)));
}
