import { deburr } from "es-toolkit/string";

type TextSegment = { text: string; start: number; isMatch: boolean };

const WORD = /[\p{L}\p{N}\p{M}]+/gu;
const WORD_OR_SEPARATOR = /[\p{L}\p{N}\p{M}]+|[^\p{L}\p{N}\p{M}]+/gu;

function normalizeText(text: string): string {
  return deburr(text).toLowerCase();
}

function listWords(text: string): string[] {
  return normalizeText(text).match(WORD) ?? [];
}

/** True if each word of `query` is a prefix of a word in `text`, ignoring case and accents. */
export function matchesQuery(text: string, query: string): boolean {
  const words = listWords(text);
  return listWords(query).every((prefix) => words.some((word) => word.startsWith(prefix)));
}

/** Splits `text` into words and separators, and flags the words that start with a word of `query`. */
export function splitByMatches(text: string, query: string): TextSegment[] {
  const prefixes = listWords(query);
  return [...text.matchAll(WORD_OR_SEPARATOR)].map((match) => ({
    text: match[0],
    start: match.index,
    isMatch: prefixes.some((prefix) => normalizeText(match[0]).startsWith(prefix)),
  }));
}
