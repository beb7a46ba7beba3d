import type { FileFormat } from "@quarterbeat/contract/file";
import { LIMITS } from "@quarterbeat/domain/limits";
import { t } from "@quarterbeat/i18n";
import { maxBy } from "es-toolkit";

import { Refusal } from "../../error";
import { openCsv } from "./csvReader";
import {
  assertUniqueHeadings,
  type MatchedColumn,
  matchColumns,
  scoreHeader,
  type TableLayout,
  toHeading,
} from "./header";
import { assertUnpackedSize, type MergedRange, type ReadSheet, type SheetRow } from "./sheet";
import { openXlsx } from "./xlsxReader";

const HEADER_SEARCH_ROW_COUNT = 20;
const ZIP_SIGNATURE = Buffer.from("PK\x03\x04");

export type TableRow<Column extends string> = {
  rowNumber: number;
  /** Trimmed. An empty cell has no entry. */
  cells: Partial<Record<Column, string>>;
  /** Has a value to the right of the last heading. */
  hasExtraCells: boolean;
};

export type Table<Column extends string> = {
  format: Exclude<FileFormat, "zip">;
  columns: MatchedColumn<Column>[];
  ignoredColumns: string[];
  rows: TableRow<Column>[];
};

type Header<Column extends string> = SheetRow & { columns: MatchedColumn<Column>[] };
type SheetContent<Column extends string> = {
  header: Header<Column>;
  rows: TableRow<Column>[];
  textLength: number;
};

function addRow<Column extends string>(content: SheetContent<Column>, row: SheetRow): void {
  const { header, rows } = content;
  const cells: TableRow<Column>["cells"] = {};
  for (const { column, columnIndex } of header.columns) {
    const text = row.cells[columnIndex]?.trim();
    if (text) cells[column] = text;
    content.textLength += text?.length ?? 0;
  }
  // Every cell of a workbook can refer to one long shared string.
  assertUnpackedSize(content.textLength);
  const isRepeatedHeader = header.columns.every(({ column, heading }) => cells[column] === heading);
  if (isRepeatedHeader) return;
  if (rows.length === LIMITS.importRows)
    throw new Refusal("too_large", t("import.file.tooManyRows", { max: LIMITS.importRows }));
  rows.push({
    rowNumber: row.rowNumber,
    cells,
    hasExtraCells: hasText(row.cells.slice(header.cells.length)),
  });
}

function hasText(cells: string[]): boolean {
  return cells.some((cell) => cell.trim() !== "");
}

/** Takes the best-scoring of `firstRows` as the header, so that a title such as "Objectives" is skipped. */
function startContent<Column extends string>(
  layout: TableLayout<Column>,
  firstRows: SheetRow[],
): SheetContent<Column> | undefined {
  const headerRow = maxBy(firstRows, (row) => scoreHeader(layout, row.cells));
  if (!headerRow || scoreHeader(layout, headerRow.cells) === 0) return undefined;
  const columns = matchColumns(layout, headerRow.cells);
  assertUniqueHeadings(columns, headerRow.cells);
  const content = { header: { ...headerRow, columns }, rows: [], textLength: 0 };
  for (const row of firstRows.slice(firstRows.indexOf(headerRow) + 1)) addRow(content, row);
  return content;
}

/** Copies the value of each vertically merged cell to the rows that it spans. */
function fillMergedCells<Column extends string>(
  { header, rows }: SheetContent<Column>,
  mergedRanges: MergedRange[],
): void {
  for (const { column, columnIndex } of header.columns) {
    const ranges = mergedRanges.filter((range) => range.columnIndex === columnIndex);
    if (ranges.length === 0) continue;
    const lastRowNumbers = new Map(ranges.map((range) => [range.firstRowNumber, range.lastRowNumber]));
    let merged: { text?: string; lastRowNumber: number } = { lastRowNumber: 0 };
    for (const { rowNumber, cells } of rows) {
      if (merged.text && rowNumber <= merged.lastRowNumber) cells[column] = merged.text;
      else merged = { text: cells[column], lastRowNumber: lastRowNumbers.get(rowNumber) ?? 0 };
    }
  }
}

async function readContent<Column extends string>(
  readSheet: ReadSheet,
  layout: TableLayout<Column>,
): Promise<SheetContent<Column> | undefined> {
  const firstRows: SheetRow[] = [];
  let content: SheetContent<Column> | undefined;
  const mergedRanges = await readSheet((row) => {
    if (!hasText(row.cells)) return;
    if (content) return addRow(content, row);
    if (firstRows.length === HEADER_SEARCH_ROW_COUNT) return;
    firstRows.push(row);
    if (firstRows.length === HEADER_SEARCH_ROW_COUNT) content = startContent(layout, firstRows);
  });
  content ??= startContent(layout, firstRows);
  if (content) fillMergedCells(content, mergedRanges);
  return content;
}

/** Reads the columns of `layout` from a CSV file, or from the first sheet of an XLSX file that has them. */
export async function readTable<Column extends string>(
  file: Buffer,
  layout: TableLayout<Column>,
): Promise<Table<Column>> {
  // Not by Content-Type: Windows labels CSV files as Excel workbooks.
  const format = ZIP_SIGNATURE.equals(file.subarray(0, ZIP_SIGNATURE.length)) ? "xlsx" : "csv";
  const sheets =
    format === "xlsx" ? await openXlsx(file) : [openCsv(file, (cells) => scoreHeader(layout, cells))];

  for (const readSheet of sheets) {
    const content = await readContent(readSheet, layout);
    if (!content) continue;
    const rows = content.rows.filter((row) => Object.keys(row.cells).length > 0);
    if (rows.length === 0) throw new Refusal("invalid_input", t("import.file.noRows"));
    const { columns, cells } = content.header;
    const ignoredColumns = cells
      .map(toHeading)
      .filter((heading, index) => heading && columns.every(({ columnIndex }) => columnIndex !== index));
    return { format, columns, ignoredColumns, rows };
  }
  const [heading] = layout.headings[layout.requiredColumn];
  throw new Refusal("invalid_input", t("import.file.noHeader", { heading, count: HEADER_SEARCH_ROW_COUNT }));
}
