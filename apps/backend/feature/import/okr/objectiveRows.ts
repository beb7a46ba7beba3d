import { messageSchema, nameSchema, quarterSchema, requiredText } from "@quarterbeat/contract/fields";
import type { GoalLevel } from "@quarterbeat/domain/goal/levels";
import type { OkrSheetColumn } from "@quarterbeat/domain/import/columns";
import { parseQuarters } from "@quarterbeat/domain/import/parseQuarters";
import type { Quarter } from "@quarterbeat/domain/time/quarter";
import { t } from "@quarterbeat/i18n";
import { formatQuarter } from "@quarterbeat/i18n/format";
import { memoize } from "es-toolkit";
import { z } from "zod";

import type { Table, TableRow } from "../../../infra/spreadsheet/readTable";
import {
  assertCellsAligned,
  makeKeywordSchema,
  parseCells,
  teamPathSchema,
  visibilitySchema,
} from "../cellSchemas";
import { type ProblemList, RowError } from "../problemList";

export type OkrTable = Table<OkrSheetColumn>;
export type OkrRow = TableRow<OkrSheetColumn>;

/** Fits `Name <address>`. */
export const ownerCellSchema = requiredText(500);

const YEARLESS_QUARTER_PATTERN = /^q[1-4]$/i;

/** `defaultQuarter` gives the year of a quarter that is written without one. */
type QuarterSettings = { startMonth: number; defaultQuarter: Quarter };

function makeQuarterSchema({ startMonth, defaultQuarter }: QuarterSettings) {
  const addYear = (text: string): string =>
    YEARLESS_QUARTER_PATTERN.test(text) ? defaultQuarter.slice(0, 4) + text : text;
  const parseCached = memoize((text: string) => parseQuarters(addYear(text), startMonth));
  return nameSchema
    .transform((text, context) => {
      const [first, second] = parseCached(text);
      if (first && second)
        context.addIssue(
          t("import.cell.quarterAmbiguous", { first: formatQuarter(first), second: formatQuarter(second) }),
        );
      return first ?? text;
    })
    .pipe(quarterSchema);
}

function makeObjectiveCellsSchema(settings: QuarterSettings) {
  const levels: Record<GoalLevel, string[]> = {
    company: ["organisation", "organization"],
    team: ["department"],
    person: ["personal", "individual"],
  };
  return z
    .object({
      quarter: makeQuarterSchema(settings),
      level: makeKeywordSchema(levels, t("import.cell.level")),
      team: teamPathSchema,
      visibility: visibilitySchema,
      owner: ownerCellSchema,
      parent: nameSchema,
      closed: makeKeywordSchema(
        { yes: ["true", "y", "x", "1"], no: ["false", "n", "0"] },
        t("import.cell.yesOrNo"),
      ),
      closingNote: messageSchema,
      reference: nameSchema,
      parentReference: nameSchema,
    })
    .partial()
    .extend({ objective: nameSchema });
}

/** The cells of a row that names an objective. `rows` holds it and the rows that continue it. */
export type ObjectiveBlock = z.infer<ReturnType<typeof makeObjectiveCellsSchema>> & {
  rowNumber: number;
  rows: OkrRow[];
};

export function usesDefaultQuarter({ rows }: ObjectiveBlock): boolean {
  const text = rows[0]?.cells.quarter;
  return !text || YEARLESS_QUARTER_PATTERN.test(text);
}

/** A row continues the objective above it if it leaves the title blank, or repeats only the title. */
function continuesObjective({ cells }: OkrRow, firstRow: OkrRow): boolean {
  const { objective, quarter, level, team, reference, parent } = cells;
  if (!objective) return true;
  return objective === firstRow.cells.objective && !(quarter || level || team || reference || parent);
}

export async function parseObjectiveBlocks(
  table: OkrTable,
  settings: QuarterSettings,
  problems: ProblemList,
): Promise<ObjectiveBlock[]> {
  const blocks: (OkrRow & { rows: OkrRow[] })[] = [];
  await problems.mapRows(table.rows, (row) => {
    assertCellsAligned(table, row);
    const block = blocks.at(-1);
    if (block && continuesObjective(row, block)) block.rows.push(row);
    else if (row.cells.objective) blocks.push({ ...row, rows: [row] });
    else throw new RowError(t("import.row.noObjective"));
  });
  const schema = makeObjectiveCellsSchema(settings);
  return problems.mapRows(blocks, (block) => ({
    ...parseCells(table, block, schema),
    rowNumber: block.rowNumber,
    rows: block.rows,
  }));
}
