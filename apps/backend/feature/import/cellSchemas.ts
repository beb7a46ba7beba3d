import { requiredText } from "@quarterbeat/contract/fields";
import { toKeyword } from "@quarterbeat/domain/import/text";
import { LIMITS } from "@quarterbeat/domain/limits";
import type { Visibility } from "@quarterbeat/domain/organisation/roles";
import { t } from "@quarterbeat/i18n";
import { z } from "zod";

import type { Table, TableRow } from "../../infra/spreadsheet/readTable";
import { RowError } from "./problemList";

const MAX_EXCERPT_LENGTH = 60;

export function toExcerpt(text: string): string {
  return text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
}

/** Accepts each key of `synonyms` and its synonyms, in any letter case, and outputs the key. */
export function makeKeywordSchema<Value extends string>(
  synonyms: Record<Value, string[]>,
  message: string,
): z.ZodType<Value, string> {
  const values = new Map<string, Value>();
  for (const value in synonyms)
    for (const word of [value, ...synonyms[value]]) values.set(toKeyword(word), value);
  return z.string().transform((text, context) => {
    const value = values.get(toKeyword(text));
    if (!value) context.addIssue(message);
    return value ?? z.NEVER;
  });
}

export const teamPathSchema = requiredText(LIMITS.name * LIMITS.teamDepth);

export const visibilitySchema = makeKeywordSchema<Visibility>(
  { company: ["open", "public"], team: ["team only"], private: [] },
  t("import.cell.visibility"),
);

/** Validates a row's cells with `schema`. Throws a `RowError` that names each invalid cell and its value. */
export function parseCells<Column extends string, Output>(
  { columns }: Table<Column>,
  { cells }: TableRow<Column>,
  schema: z.ZodType<Output>,
): Output {
  const result = schema.safeParse(cells);
  if (result.success) return result.data;
  throw new RowError(
    ...result.error.issues.map(({ path, message }) => {
      const match = columns.find(({ column }) => column === path[0]);
      const value = match && cells[match.column];
      return value
        ? t("import.cell.invalid", { heading: match.heading, value: toExcerpt(value), message })
        : message;
    }),
  );
}

/** An unquoted delimiter in a CSV value, as in `1,200`, shifts the cells after it into the wrong columns. */
export function assertCellsAligned({ format }: Table<string>, row: TableRow<string>): void {
  if (format === "csv" && row.hasExtraCells) throw new RowError(t("import.row.extraCells"));
}
