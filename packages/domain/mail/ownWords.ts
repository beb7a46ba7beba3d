import { stripBullet } from "../item/lines";
import { beginsHistory, isFooter, isIntroduction, isSignOff, mayBeginIntroduction } from "./phrases";

/** Lines that the sender wrote one after the other, with no quote or sign-off between them. */
export type Passage = string[];

const LONGEST_PHRASE = 300;
// What PostgreSQL cannot store, and marks that show nothing. Tabs and the joiners within emoji stay.
const INVISIBLE = /(?!\t)[\p{Cc}\p{Cs}\u00ad\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff\ufffc]/gu;
const TERMINAL_COLOUR = /(?!\t)\p{Cc}\[[\d;]*m/gu;

const isQuoted = (phrase: string | undefined): boolean => phrase?.startsWith(">") ?? false;

/** How many lines from `start` introduce a quote. Clients wrap that sentence over up to three. */
function introductionLength(phrases: string[], start: number): number {
  for (let length = 1; length <= 3; length++) {
    const last = phrases[start + length - 1];
    if (!last || (length > 1 && mayBeginIntroduction(last))) break;
    if (isIntroduction(phrases.slice(start, start + length).join(" "))) return length;
  }
  // In any other language, it is still a line with a year or an address, and a colon.
  const phrase = phrases[start] ?? "";
  return /[:：]$/.test(phrase) && /\d{4}|@/.test(phrase) && isQuoted(nextPhrase(phrases, start + 1)) ? 1 : 0;
}

function nextPhrase(phrases: string[], start: number): string {
  return phrases.slice(start, start + 4).find(Boolean) ?? "";
}

/** A mail's lines without quoted history, signatures, sign-offs and footers. */
export function ownWords(written: string[], senderName: string): Passage[] {
  const lines = written.map((line) => line.replace(TERMINAL_COLOUR, "").replace(INVISIBLE, "").trimEnd());
  const phrases = lines.map((line) =>
    line.trim().slice(0, LONGEST_PHRASE).replace(/\s+/g, " ").normalize().toLowerCase(),
  );
  const passages: Passage[] = [[]];
  let isInSignature = false;
  let introductionEnd = 0;

  for (const [index, phrase] of phrases.entries()) {
    if (index < introductionEnd) continue;
    introductionEnd = index + introductionLength(phrases, index);
    const isIntroducing = introductionEnd > index;
    // Where unmarked history ends cannot be told, so nothing below its start is read.
    if (isIntroducing && !isQuoted(nextPhrase(phrases, introductionEnd))) break;
    if (beginsHistory(phrase, nextPhrase(phrases, index + 1))) break;

    // A signature may sit above the quote, and the report below it.
    isInSignature = phrase === "--" || (isInSignature && !isQuoted(phrase));
    const line = lines[index] ?? "";
    const isAside = isIntroducing || isInSignature || isQuoted(phrase) || isFooter(phrase);
    const isListed = stripBullet(line) !== line.trim() && phrases[index - 1] !== "";
    if (isAside || (!isListed && isSignOff(phrase, senderName))) passages.push([]);
    else passages.at(-1)?.push(line);
  }
  return passages.filter((passage) => passage.some(Boolean));
}
