import { foldWords, NAME_PREFIX, nameLexemes } from "@quarterbeat/drizzle/words";
import { type SQL, type SQLWrapper, sql } from "drizzle-orm";

/** Asks for a lexeme that starts with each word, after `prefix`. Null, and so no match, without any word. */
export function startsOfWords(search: string, prefix: SQLWrapper | string): SQL {
  // Folding leaves no quote, percent sign or operator in the words.
  const words = sql`nullif(${foldWords(sql`${search}::text`)}, '')`;
  const pattern = sql`'''%' || replace(${words}, ' ', ''':* & ''%') || ''':*'`;
  return sql`replace(${pattern}, '%', ${prefix})::tsquery`;
}

export function whereNameMatches(name: SQLWrapper, search: string): SQL {
  return sql`${nameLexemes(name)} @@ ${startsOfWords(search, NAME_PREFIX)}`;
}
