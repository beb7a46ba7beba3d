import { dateSchema } from "@quarterbeat/contract/fields";
import { LIMITS } from "@quarterbeat/domain/limits";
import { toInstant } from "@quarterbeat/domain/time/instant";
import { z } from "zod";

import { truncateText } from "../../lib/truncateText";
import { TrackerError } from "./tracker";

const MOST_PAGES = 2000;

/** Parses a string into one line of at most `maxLength` characters that PostgreSQL can store. */
function makeLineSchema(maxLength: number): z.ZodType<string, string> {
  return z
    .string()
    .transform((text) => truncateText(text.replace(/[\s\p{Cc}\p{Cs}]+/gu, " ").trim(), maxLength));
}

export const titleField = makeLineSchema(LIMITS.itemText);
export const nameField = makeLineSchema(LIMITS.name);
export const idField = z.union([z.string(), z.number()]).transform(String).pipe(nameField);
/** Takes Jira's offsets too, which have no colon. */
export const timeField = z.string().pipe(z.coerce.date<string>()).transform(toInstant);
/** The day as the tracker wrote it, in no time zone. One that makes no sense is no date. */
export const dayField = z
  .string()
  .nullish()
  .transform((text) => dateSchema.safeParse(text?.slice(0, 10)).data ?? null);

type ReplyPage<Row> = { rows: Row[]; next: string | undefined };

/** Reads page after page. A short page is not the end, and a tracker that goes round in circles is a fault. */
export async function* pages<Row>(
  read: (next: string | undefined) => Promise<ReplyPage<Row>>,
): AsyncGenerator<Row[]> {
  const seen = new Set<string | undefined>();
  let next: string | undefined;
  do {
    if (seen.has(next) || seen.size === MOST_PAGES) throw new TrackerError("unexpected");
    seen.add(next);
    const page = await read(next);
    yield page.rows;
    next = page.next;
  } while (next);
}

export async function allOf<Row>(rowPages: AsyncIterable<Row[]>): Promise<Row[]> {
  const found: Row[][] = [];
  for await (const rows of rowPages) found.push(rows);
  return found.flat();
}
