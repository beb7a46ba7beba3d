import { LIMITS } from "@quarterbeat/domain/limits";
import { t } from "@quarterbeat/i18n";

import { Refusal } from "../../error";

export const MAX_COLUMN_COUNT = 1000;

/** `rowNumber` counts from 1 and includes empty rows. `cells` may be sparse. */
export type SheetRow = { rowNumber: number; cells: string[] };

export type MergedRange = { columnIndex: number; firstRowNumber: number; lastRowNumber: number };

/** Streams a sheet's rows to `onRow`, yielding to the event loop. An error thrown by `onRow` aborts it. */
export type ReadSheet = (onRow: (row: SheetRow) => void) => Promise<MergedRange[]>;

export function assertColumnCount(columnCount: number): void {
  if (columnCount > MAX_COLUMN_COUNT)
    throw new Refusal("too_large", t("import.file.tooManyColumns", { max: MAX_COLUMN_COUNT }));
}

export function assertUnpackedSize(byteCount: number): void {
  const megabytes = LIMITS.importUnpackedBytes / 2 ** 20;
  if (byteCount > LIMITS.importUnpackedBytes)
    throw new Refusal("too_large", t("import.file.tooLargeUnpacked", { megabytes }));
}
