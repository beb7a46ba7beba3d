import { OKR_HEADINGS } from "@quarterbeat/domain/import/columns";

import { Refusal } from "../../../error";
import { readTable } from "../../../infra/spreadsheet/readTable";
import { inferNumberStyle, makeKeyResultParser } from "../okr/keyResultRows";
import { parseObjectiveBlocks } from "../okr/objectiveRows";
import { makeProblemList } from "../problemList";

/** Runs every step of an OKR import that needs no database. Returns "parsed" or the refusal's code. */
export async function parseOkrFile(file) {
  try {
    const table = await readTable(Buffer.from(file), { headings: OKR_HEADINGS, requiredColumn: "objective" });
    const problems = makeProblemList();
    await parseObjectiveBlocks(table, { startMonth: 1, defaultQuarter: "2027-Q1" }, problems);
    await problems.mapRows(table.rows, makeKeyResultParser(table, (await inferNumberStyle(table)).separator));
    return "parsed";
  } catch (error) {
    if (error instanceof Refusal) return error.code;
    throw error;
  }
}
