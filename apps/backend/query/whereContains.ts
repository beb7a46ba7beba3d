import { foldWords } from "@quarterbeat/drizzle/words";
import { or, type SQL, type SQLWrapper, sql } from "drizzle-orm";

const NON_ASCII = String.raw`[^\u0001-\u007f]`;

function whereColumnContains(column: SQLWrapper, foldedWords: SQL): SQL {
  // Folding is slow, and ASCII text can match only if it contains the first word unchanged.
  const containsFirstWord = sql`lower(${column} collate "C") like '%' || split_part(${foldedWords}, ' ', 1) || '%'`;
  const isCandidate = sql`(${containsFirstWord} or ${column} ~ ${NON_ASCII})`;
  return sql`(${isCandidate} and strpos(${foldWords(column)}, ${foldedWords}) > 0)`;
}

/** A search box's condition: the words are in one of the columns, whatever their case and accents. */
export function whereContains(words: string | undefined, ...columns: SQLWrapper[]): SQL | undefined {
  return words
    ? or(...columns.map((column) => whereColumnContains(column, foldWords(sql`${words}::text`))))
    : undefined;
}
