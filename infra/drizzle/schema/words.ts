import { type SQL, type SQLWrapper, sql } from "drizzle-orm";
import { type IndexBuilder, index } from "drizzle-orm/pg-core";

// Ranges rather than classes such as \w, whose meaning follows the database's locale.
const ACCENTS = String.raw`[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]`;
const NOT_LETTERS = String.raw`[\u0001-/:-@[-\u0060{-\u00bf\u2000-\u2bff\u3000-\u303f\ufe00-\ufe0f\U0001f000-\U0001faff]+`;
const UNSPACED_SCRIPTS = String.raw`[\u3040-\u9fff]`;

const REWRITES = [
  [ACCENTS, ""],
  ["ß", "ss"],
  ["æ", "ae"],
  ["œ", "oe"],
  [UNSPACED_SCRIPTS, String.raw` \& `],
  [NOT_LETTERS, " "],
  // An index entry has a size limit, and nobody types more of a word than this.
  ["([^ ]{40})[^ ]+", String.raw`\1`],
];

/** A text's words in lower case, without accents, and one space apart. Both sides of a search go through it. */
export function foldWords(text: SQLWrapper): SQL<string> {
  const plain = sql`translate(lower(normalize(${text}, nfkd)), 'øłđðħıς', 'olddhiσ')`;
  const rewritten = REWRITES.reduce(
    (inner, [pattern, replacement]) =>
      sql`regexp_replace(${inner}, ${sql.raw(`'${pattern}', '${replacement}'`)}, 'g')`,
    plain,
  );
  return sql`btrim(${rewritten})`;
}

/** Each of the words with `prefix` before it, ready to be matched. */
export function toLexemes(words: SQLWrapper, prefix: SQLWrapper): SQL {
  return sql`array_to_tsvector(string_to_array(${prefix} || replace(${words}, ' ', ' ' || ${prefix}), ' '))`;
}

export const NAME_PREFIX = ":";

export function nameLexemes(name: SQLWrapper): SQL {
  return toLexemes(foldWords(name), sql.raw(`'${NAME_PREFIX}'`));
}

/** Lets search find a name or title by the start of its words. */
export function wordIndex(indexName: string, column: string): IndexBuilder {
  return index(indexName)
    .using("gin", nameLexemes(sql.identifier(column)))
    .with({ fastupdate: "off" });
}
