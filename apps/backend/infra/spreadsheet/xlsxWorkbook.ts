import assert from "node:assert";
import { posix } from "node:path";

import { formatUnambiguousNumber } from "@quarterbeat/domain/goal/numbers";
import { SERIAL_DATE_EPOCH } from "@quarterbeat/domain/import/parseQuarters";
import { addDays, type CalendarDate } from "@quarterbeat/domain/time/calendar";
import { range } from "es-toolkit";
import { isDateFormat, isPercentFormat } from "numfmt";

import type { ReadXml, XmlElement } from "./xmlArchive";

const MAX_SHARED_STRING_COUNT = 2_000_000;
// Excel's own limits.
const MAX_STYLE_COUNT = 65_490;
const MAX_FORMAT_LENGTH = 255;
const MAX_DATE_SERIAL = 2_958_465;

/** Equivalents of the implicit number formats of ECMA-376, by `numFmtId`. Others are plain numbers. */
const BUILT_IN_FORMATS = [
  ...[9, 10].map((id) => [String(id), "0%"] as const),
  ...[...range(14, 23), ...range(45, 48)].map((id) => [String(id), "yyyy-mm-dd"] as const),
];

type FormatNumber = (value: number) => string;

export type Workbook = {
  /** Of the visible sheets, in tab order. */
  sheetPaths: string[];
  sharedStrings: string[];
  /** By style index. */
  numberFormatters: FormatNumber[];
};

/** The part of a string that `element` holds. Phonetic guides (`rPh`) are not part of it. */
export function getStringPart({ name, parentName, text }: XmlElement): string {
  if (name !== "t" || parentName === "rPh") return "";
  return text.replace(/_x([\dA-F]{4})_/gi, (_, hex: string) => String.fromCharCode(Number.parseInt(hex, 16)));
}

/** Writes a numeric cell as its author typed it: 0.45 under a percent format is `45%`. */
function makeNumberFormatter(formatCode: string, epoch: CalendarDate): FormatNumber {
  const formatDigits: FormatNumber = (value) => formatUnambiguousNumber(Number(value.toPrecision(15)));
  // `[$€-407]` is a euro sign, and `[$-409]` only a locale.
  const currency = formatCode.replaceAll("[$", "[").match(/\p{Sc}/u)?.[0] ?? "";
  return (value) => {
    if (isPercentFormat(formatCode)) return `${formatDigits(value * 100)}%`;
    const isDate = isDateFormat(formatCode) && Math.abs(value) <= MAX_DATE_SERIAL;
    return isDate ? addDays(epoch, Math.floor(value)) : currency + formatDigits(value);
  };
}

async function readNumberFormatters(readXml: ReadXml, epoch: CalendarDate): Promise<FormatNumber[]> {
  const formatCodes = new Map<string | undefined, string>(BUILT_IN_FORMATS);
  const formatters: FormatNumber[] = [];
  await readXml("xl/styles.xml", ({ parentName, attributes: { numFmtId, formatCode = "" } }) => {
    if (parentName === "numFmts") formatCodes.set(numFmtId, formatCode.slice(0, MAX_FORMAT_LENGTH));
    if (parentName === "cellXfs")
      formatters.push(makeNumberFormatter(formatCodes.get(numFmtId) ?? "General", epoch));
    assert(Math.max(formatCodes.size, formatters.length) <= MAX_STYLE_COUNT, "Styles exceed MAX_STYLE_COUNT");
  });
  return formatters;
}

async function readSharedStrings(readXml: ReadXml): Promise<string[]> {
  const strings: string[] = [];
  let current = "";
  await readXml("xl/sharedStrings.xml", (element) => {
    current += getStringPart(element);
    if (element.name !== "si") return;
    strings.push(current.trim());
    current = "";
    assert(strings.length <= MAX_SHARED_STRING_COUNT, "Shared strings exceed MAX_SHARED_STRING_COUNT");
  });
  return strings;
}

export async function readWorkbook(readXml: ReadXml): Promise<Workbook> {
  const pathsByRelation = new Map<string | undefined, string>();
  await readXml("xl/_rels/workbook.xml.rels", ({ attributes: { Id, Target } }) => {
    if (Target) pathsByRelation.set(Id, posix.resolve("/xl", Target).slice(1));
  });

  const sheetPaths = new Set<string>();
  let epoch = SERIAL_DATE_EPOCH;
  await readXml("xl/workbook.xml", ({ name, attributes }) => {
    const { date1904, state = "visible" } = attributes;
    if (date1904 === "1" || date1904 === "true") epoch = "1904-01-01";
    const path = pathsByRelation.get(attributes["r:id"]);
    if (name === "sheet" && path && state === "visible") sheetPaths.add(path);
  });
  assert(sheetPaths.size > 0, "The archive has no visible worksheet");

  return {
    sheetPaths: [...sheetPaths],
    sharedStrings: await readSharedStrings(readXml),
    numberFormatters: await readNumberFormatters(readXml, epoch),
  };
}
