import type { ColumnHeadings } from "@quarterbeat/domain/import/columns";
import { toKeyword } from "@quarterbeat/domain/import/text";
import { t } from "@quarterbeat/i18n";

import { Refusal } from "../../error";

const MAX_HEADING_LENGTH = 100;

export type TableLayout<Column extends string> = {
  headings: ColumnHeadings<Column>;
  requiredColumn: NoInfer<Column>;
};

export type MatchedColumn<Column extends string> = { column: Column; columnIndex: number; heading: string };

export function toHeading(cell: string): string {
  return cell.trim().slice(0, MAX_HEADING_LENGTH);
}

/** Assigns each column of `layout` the unassigned cell with its highest-priority heading. */
export function matchColumns<Column extends string>(
  { headings }: TableLayout<Column>,
  cells: string[],
): MatchedColumn<Column>[] {
  const keywords = cells.map((cell) => toKeyword(toHeading(cell)));
  const matches: MatchedColumn<Column>[] = [];
  for (const column in headings) {
    const columnIndex = headings[column]
      .map((heading) => keywords.indexOf(toKeyword(heading)))
      .find((index) => index >= 0 && matches.every((match) => match.columnIndex !== index));
    if (columnIndex !== undefined)
      matches.push({ column, columnIndex, heading: toHeading(cells[columnIndex] ?? "") });
  }
  return matches;
}

/** The number of columns that `cells` name, or 0 without the required column. */
export function scoreHeader<Column extends string>(layout: TableLayout<Column>, cells: string[]): number {
  const matches = matchColumns(layout, cells);
  return matches.some(({ column }) => column === layout.requiredColumn) ? matches.length : 0;
}

export function assertUniqueHeadings(matches: MatchedColumn<string>[], cells: string[]): void {
  const keywords = cells.map((cell) => toKeyword(toHeading(cell)));
  const repeated = matches.find(
    ({ columnIndex, heading }) => keywords.lastIndexOf(toKeyword(heading)) !== columnIndex,
  );
  if (repeated)
    throw new Refusal("invalid_input", t("import.file.repeatedHeading", { heading: repeated.heading }));
}
