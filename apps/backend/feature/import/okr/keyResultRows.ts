import { nameSchema } from "@quarterbeat/contract/fields";
import { unitSchema, valueSchema } from "@quarterbeat/contract/goal";
import {
  DECIMAL_SEPARATORS,
  type DecimalSeparator,
  parseQuantity,
  type Quantity,
} from "@quarterbeat/domain/goal/numbers";
import type { Pace } from "@quarterbeat/domain/goal/pace";
import type { Target } from "@quarterbeat/domain/goal/progress";
import { toMatchKey } from "@quarterbeat/domain/import/text";
import { LIMITS } from "@quarterbeat/domain/limits";
import { t } from "@quarterbeat/i18n";
import { compact, uniqBy } from "es-toolkit";
import { z } from "zod";

import { makeKeywordSchema, parseCells } from "../cellSchemas";
import { mapInBatches } from "../mapInBatches";
import { RowError } from "../problemList";
import { type OkrRow, type OkrTable, ownerCellSchema } from "./objectiveRows";

export type KeyResultCells = Target & {
  title: string;
  currentValue: number;
  unit: string;
  call: Pace | null;
  ownerText: string | undefined;
};

/** `$1,200` is not ambiguous: dollars and pounds are written with a decimal point. */
function isAmbiguous({ values: { ".": withPoint, ",": withComma }, unit }: Quantity): boolean {
  if (withPoint === null || withComma === null || withPoint === withComma) return false;
  return !(["$", "£"].includes(unit) && Math.abs(withPoint) > Math.abs(withComma));
}

/** `separator` is the one that all the file's unambiguous numbers use, if there is one. */
export async function inferNumberStyle(
  table: OkrTable,
): Promise<{ separator: DecimalSeparator | undefined; hasAmbiguousNumbers: boolean }> {
  const separators = new Set<DecimalSeparator>();
  let hasAmbiguousNumbers = false;
  await mapInBatches(table.rows, ({ cells }) => {
    for (const text of compact([cells.start, cells.target, cells.current])) {
      const quantity = parseQuantity(text.slice(0, LIMITS.name));
      if (!quantity) continue;
      hasAmbiguousNumbers ||= isAmbiguous(quantity);
      const [separator, other] = DECIMAL_SEPARATORS.filter((each) => quantity.values[each] !== null);
      if (separator && !other) separators.add(separator);
    }
  });
  // A workbook's numeric cells are formatted by the reader, so they say nothing about its text cells.
  const isConclusive = table.format === "csv" && separators.size === 1;
  return { separator: isConclusive ? [...separators][0] : undefined, hasAmbiguousNumbers };
}

function makeQuantitySchema(separator: DecimalSeparator | undefined) {
  return nameSchema
    .transform((text, context) => {
      const quantity = parseQuantity(text);
      if (!quantity) return { value: Number.NaN, unit: "" };
      const { values, unit } = quantity;
      if (isAmbiguous(quantity) && !separator)
        context.addIssue(t("import.cell.numberAmbiguous", { first: values["."], second: values[","] }));
      const preferred = isAmbiguous(quantity) && separator ? separator : ".";
      return { value: values[preferred] ?? values[","] ?? Number.NaN, unit };
    })
    .pipe(z.object({ value: valueSchema, unit: unitSchema }));
}

/** Returns a function that parses the key result of a row, or returns null if the row has none. */
export function makeKeyResultParser(
  table: OkrTable,
  separator: DecimalSeparator | undefined,
): (row: OkrRow) => KeyResultCells | null {
  const quantitySchema = makeQuantitySchema(separator);
  const directions = { up: ["increase", "at least"], down: ["decrease", "at most"] };
  const schema = z.object({
    keyResult: z.string(t("import.row.noKeyResult")).pipe(nameSchema),
    keyResultOwner: ownerCellSchema.optional(),
    start: quantitySchema.default({ value: 0, unit: "" }),
    target: z.string(t("import.row.noTarget")).pipe(quantitySchema),
    current: quantitySchema.optional(),
    unit: unitSchema.optional(),
    direction: makeKeywordSchema(directions, t("import.cell.direction")).default("up"),
    call: makeKeywordSchema<Pace>(
      { on_track: [], at_risk: [], off_track: [] },
      t("import.cell.pace"),
    ).optional(),
  });

  return (row) => {
    if (!(row.cells.keyResult || row.cells.start || row.cells.target || row.cells.current)) return null;
    const { start, target, current = start, ...cells } = parseCells(table, row, schema);
    // `1 day` and `5 days` have the same unit.
    const [unit = "", otherUnit] = uniqBy(compact([target.unit, start.unit, current.unit]), (each) =>
      toMatchKey(each).replace(/(?<=..)s$/, ""),
    );
    if (otherUnit) throw new RowError(t("import.row.mixedUnits", { first: unit, second: otherUnit }));
    return {
      title: cells.keyResult,
      startValue: start.value,
      targetValue: target.value,
      currentValue: current.value,
      unit: cells.unit ?? unit,
      direction: cells.direction,
      call: cells.call ?? null,
      ownerText: cells.keyResultOwner,
    };
  };
}
