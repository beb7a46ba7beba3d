import { stripBullet } from "../item/lines";
import { isFooter, isSignOff } from "./phrases";
import { countAttributionLines, isQuoted, startsQuote, startsUnmarkedHistory } from "./quoteMarkers";

/** Consecutive lines written by the sender, with no quote or sign-off between them. */
export type Passage = string[];

/** Bounds the cost of the patterns that run on each line. */
const MAX_MATCHED_LENGTH = 300;
// Characters that PostgreSQL cannot store or that render as nothing. Tabs and emoji joiners are kept.
const INVISIBLE = /(?!\t)[\p{Cc}\p{Cs}\u00ad\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff\ufffc]/gu;
const ANSI_COLOUR = /(?!\t)\p{Cc}\[[\d;]*m/gu;

export const hasBullet = (line: string): boolean => stripBullet(line) !== line.trim();

function normaliseLine(line: string): string {
  return line.trim().slice(0, MAX_MATCHED_LENGTH).replace(/\s+/g, " ").normalize().toLowerCase();
}

/** Removes quoted history, signatures, sign-offs and footers from `rawLines`, and splits where they were. */
export function extractPassages(
  rawLines: string[],
  senderName: string,
  isHeadingOnly: (line: string) => boolean,
): Passage[] {
  const lines = rawLines.map((line) => line.replace(ANSI_COLOUR, "").replace(INVISIBLE, "").trimEnd());
  const normalised = lines.map(normaliseLine);
  const passages: Passage[] = [[]];
  let isInSignature = false;
  let attributionEndIndex = 0;

  for (const [index, text] of normalised.entries()) {
    if (index < attributionEndIndex) continue;
    attributionEndIndex = index + countAttributionLines(normalised, index);
    const isAttribution = attributionEndIndex > index;
    // Unmarked history has no detectable end, so nothing below its start is read.
    if (isAttribution && !startsQuote(normalised, attributionEndIndex)) break;
    if (startsUnmarkedHistory(normalised, index)) break;

    const line = lines[index] ?? "";
    const isQuote = isQuoted(normalised, index);
    // A signature may precede the quote and the report, and "--" may be a divider between sections.
    isInSignature = text === "--" || (isInSignature && !isQuote && !isHeadingOnly(line));
    const isListItem = hasBullet(line) && normalised[index - 1] !== "";
    const isClosing = isFooter(text) || (!isListItem && isSignOff(text, senderName));
    if (isAttribution || isQuote || isInSignature || isClosing) passages.push([]);
    else passages.at(-1)?.push(line);
  }
  return passages.filter((passage) => passage.some(Boolean));
}
