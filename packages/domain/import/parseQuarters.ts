import dayjs from "dayjs";
import customParseFormat from "dayjs/plugin/customParseFormat.js";

import { addDays, fromDay } from "../time/calendar";
import { type Quarter, quarterOf } from "../time/quarter";

dayjs.extend(customParseFormat);

/** The date whose serial number is 0 in a spreadsheet. */
export const SERIAL_DATE_EPOCH = "1899-12-30";

const LABEL_PATTERNS = [
  /^(?<year>\d{4})q(?<number>[1-4])$/,
  /^q(?<number>[1-4])(?<year>\d{2}|\d{4})$/,
  /^(?<number>[1-4])q(?<year>\d{2}|\d{4})$/,
];
const DATE_FORMATS = [
  "YYYY M D",
  "D M YYYY",
  "M D YYYY",
  "D M YY",
  "M D YY",
  "D MMM YYYY",
  "D MMM YY",
  "MMM D YYYY",
  "MMM YYYY",
];

function parseLabel(text: string): Quarter | undefined {
  const compact = text.replace("quarter", "q").replace(/[^a-z\d]/g, "");
  const { year, number } = LABEL_PATTERNS.map((pattern) => pattern.exec(compact)).find(Boolean)?.groups ?? {};
  return year && `${year.padStart(4, "20")}-Q${number}`;
}

/** Rewrites a date as the tokens of `DATE_FORMATS`: `05-february-2027 00:00` gives `5 Feb 2027`. */
function normalizeDate(text: string): string {
  const tokens = text.replace(/[t ]\d{1,2}:\d\d.*$/, "").match(/[1-9]\d*|[a-z]{3,}/g) ?? [];
  return tokens
    .map((token) => (/\d/.test(token) ? token : token.charAt(0).toUpperCase() + token.slice(1, 3)))
    .join(" ");
}

/**
 * The quarters that a label (`Q1 2027`) or a date can mean. There are none for other text, and two
 * for a date such as `01/04/2027`, whose day and month can be swapped.
 */
export function parseQuarters(input: string, startMonth: number): Quarter[] {
  const text = input.toLowerCase();
  const label = parseLabel(text);
  if (label) return [label];
  if (/^\d{5}$/.test(text)) return [quarterOf(addDays(SERIAL_DATE_EPOCH, Number(text)), startMonth)];
  // No locale puts the month first in a date with dots.
  const formats = /^\d+\./.test(text)
    ? DATE_FORMATS.filter((format) => !format.startsWith("M"))
    : DATE_FORMATS;
  const days = formats.map((format) => dayjs.utc(normalizeDate(text), format, true));
  return [...new Set(days.filter((day) => day.isValid()).map((day) => quarterOf(fromDay(day), startMonth)))];
}
