import assert from "node:assert";

import { formatUnambiguousNumber } from "@quarterbeat/domain/goal/numbers";
import { t } from "@quarterbeat/i18n";

import { Refusal } from "../../error";
import { assertColumnCount, type MergedRange, type ReadSheet, type SheetRow } from "./sheet";
import { getStringPart, readWorkbook, type Workbook } from "./xlsxWorkbook";
import { openXmlArchive, type ReadXml } from "./xmlArchive";

const MAX_MERGED_RANGE_COUNT = 500_000;

/** `B7` is column index 1 in row number 7. */
function parseAddress(address: string): { columnIndex: number; rowNumber: number } {
  const [, letters, digits] = /^([A-Z]{1,3})(\d{1,7})$/.exec(address) ?? [];
  if (!letters) throw new Error("Cell address is not in A1 notation");
  const columnNumber = [...letters].reduce((sum, letter) => sum * 26 + Number.parseInt(letter, 36) - 9, 0);
  return { columnIndex: columnNumber - 1, rowNumber: Number(digits) };
}

function formatCell(workbook: Workbook, attributes: Record<string, string>, value: string): string {
  const { t: type = "n", s: styleIndex = "0" } = attributes;
  if (type === "s") return workbook.sharedStrings[Number(value)] ?? "";
  if (type === "b") return value === "1" ? "TRUE" : "FALSE";
  if (type !== "n") return value;
  const formatNumber = workbook.numberFormatters[Number(styleIndex)] ?? formatUnambiguousNumber;
  return formatNumber(Number(value));
}

async function readSheet(
  readXml: ReadXml,
  workbook: Workbook,
  path: string,
  onRow: (row: SheetRow) => void,
): Promise<MergedRange[]> {
  const mergedRanges: MergedRange[] = [];
  let rowNumber = 0;
  let columnIndex = -1;
  let cells: string[] = [];
  let value = "";

  await readXml(path, (element) => {
    const { name, attributes, text } = element;
    value += name === "v" ? text : getStringPart(element);
    if (name === "c") {
      columnIndex = attributes.r ? parseAddress(attributes.r).columnIndex : columnIndex + 1;
      if (value !== "") {
        assertColumnCount(columnIndex + 1);
        cells[columnIndex] = formatCell(workbook, attributes, value);
      }
      value = "";
    } else if (name === "row") {
      rowNumber = Number(attributes.r) || rowNumber + 1;
      onRow({ rowNumber, cells });
      columnIndex = -1;
      cells = [];
    } else if (name === "mergeCell") {
      const [first, last] = (attributes.ref ?? "").split(":").map(parseAddress);
      if (!first || !last || last.rowNumber <= first.rowNumber) return;
      const { columnIndex, rowNumber: firstRowNumber } = first;
      mergedRanges.push({ columnIndex, firstRowNumber, lastRowNumber: last.rowNumber });
      assert(mergedRanges.length <= MAX_MERGED_RANGE_COUNT, "Merged ranges exceed MAX_MERGED_RANGE_COUNT");
    }
  });
  return mergedRanges;
}

function rethrowAsRefusal(error: unknown): never {
  throw error instanceof Refusal ? error : new Refusal("invalid_input", t("import.file.damagedWorkbook"));
}

/**
 * Opens the visible sheets of an XLSX file. They are streamed rather than loaded by a workbook library,
 * so that the row limit stops the read early and other requests are served meanwhile.
 */
export async function openXlsx(file: Buffer): Promise<ReadSheet[]> {
  const readXml = await openXmlArchive(file).catch(rethrowAsRefusal);
  const workbook = await readWorkbook(readXml).catch(rethrowAsRefusal);
  return workbook.sheetPaths.map(
    (path) => (onRow) => readSheet(readXml, workbook, path, onRow).catch(rethrowAsRefusal),
  );
}
