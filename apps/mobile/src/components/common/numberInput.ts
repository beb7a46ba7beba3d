import { valueSchema } from "@quarterbeat/contract/goal";
import { readNumber } from "@quarterbeat/domain/goal/numbers";
import { formatNumber } from "@quarterbeat/i18n/format";
import { z } from "zod";

/** The device locale's decimal separator, which is the only one that its number pad may offer. */
const DECIMAL_SEPARATOR = new Intl.NumberFormat().format(0.5).includes(",") ? "," : ".";

export function parseNumberInput(text: string): number | null {
  return readNumber(text, DECIMAL_SEPARATOR);
}

/** Omits thousands separators: deleting a digit could turn one into a decimal separator. */
export function formatNumberInput(value: number | undefined): string {
  return value === undefined ? "" : formatNumber(value).replaceAll(",", "").replace(".", DECIMAL_SEPARATOR);
}

/** A form stores a number as text, and parses it on submit. */
export const typedNumberSchema = z.string().transform(parseNumberInput).pipe(valueSchema);
