import type { ImportProblem } from "@quarterbeat/contract/import";
import { t } from "@quarterbeat/i18n";
import { groupBy, mapValues, sortBy } from "es-toolkit";

import { Refusal } from "../../error";
import { mapInBatches } from "./mapInBatches";

/** Rejects one row of a file. Each of `messages` becomes an `ImportProblem`. */
export class RowError extends Error {
  readonly messages: string[];

  constructor(...messages: string[]) {
    super(messages.join(" "));
    this.messages = messages;
  }
}

export function makeProblemList() {
  const problems: ImportProblem[] = [];

  return {
    /** Maps `rows`, leaving out and recording each for which `mapRow` throws a `RowError`. */
    async mapRows<Row extends { rowNumber: number }, Output>(
      rows: readonly Row[],
      mapRow: (row: Row) => Output,
    ): Promise<Output[]> {
      const outputs: Output[] = [];
      await mapInBatches(rows, (row) => {
        try {
          outputs.push(mapRow(row));
        } catch (error) {
          if (!(error instanceof RowError)) throw error;
          for (const message of error.messages) problems.push({ row: row.rowNumber, message });
        }
      });
      return outputs;
    },

    listProblems: (): ImportProblem[] => sortBy(problems, ["row"]),
  };
}

export type ProblemList = ReturnType<typeof makeProblemList>;

/** Refuses a file with any problem. The refusal's `fields` are keyed `row.<number>`. */
export function assertNoProblems(problems: ImportProblem[]): void {
  const [first] = problems;
  if (!first) return;
  const fields = mapValues(
    groupBy(problems, ({ row }) => `row.${row}`),
    (rowProblems) => rowProblems.map(({ message }) => message).join(" "),
  );
  throw new Refusal(
    "invalid_input",
    t("import.file.hasProblems", { count: problems.length, ...first }),
    fields,
  );
}
