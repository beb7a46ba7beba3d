import { foldWords } from "@quarterbeat/drizzle/words";
import { or, type SQL, type SQLWrapper, sql } from "drizzle-orm";

/** A search box's condition: the words are in one of the columns, whatever their case and accents. */
export function whereContains(words: string | undefined, ...columns: SQLWrapper[]): SQL | undefined {
  return words
    ? or(...columns.map((column) => sql`strpos(${foldWords(column)}, ${foldWords(sql`${words}::text`)}) > 0`))
    : undefined;
}
