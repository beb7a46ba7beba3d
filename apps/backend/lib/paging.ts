import type { Page } from "@quarterbeat/contract/page";
import { t } from "@quarterbeat/i18n";
import type { z } from "zod";

import { invalidField } from "../error";

export const PAGE_SIZE = 50;

/** The sort key of the last row that the client has. */
export function readCursor<Key>(cursor: string | undefined, schema: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw invalidField("cursor", t("errors.field.cursor"));
  }
}

/** Takes the rows of a query limited to `size + 1`; the extra row only shows that there is more. */
export function toPage<Row>(rows: Row[], keyOf: (row: Row) => unknown, size: number = PAGE_SIZE): Page<Row> {
  const data = rows.slice(0, size);
  const last = rows.length > size ? data.at(-1) : undefined;
  return { data, nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString("base64url") : null };
}

/** For a list whose length is bounded. */
export function toSinglePage<Row>(data: Row[]): Page<Row> {
  return { data, nextCursor: null };
}

export function mapPage<Row, View>(page: Page<Row>, toView: (row: Row) => View): Page<View> {
  return { ...page, data: page.data.map(toView) };
}
