import { stripBullet } from "../item/lines";
import { createHeadingMatcher, type Heading, type HeadingMatcher } from "./headings";
import { extractPassages, hasBullet, type Passage } from "./passages";

/** `isWrapped` is for plain text, whose long lines the sender's client may have broken. */
export type MailBody = { lines: string[]; isWrapped: boolean };

export type MailedLine<Section> = { section: Section; text: string };
export type IgnoredLine = { text: string; reason: "noHeading" | "unknownHeading" | "signature" };
export type MailedReport<Section> = {
  /** The sections whose heading is in the mail, with or without lines. */
  sections: Section[];
  lines: MailedLine<Section>[];
  ignored: IgnoredLine[];
};

const WRAP_WIDTH = { min: 66, max: 80 };
const MAX_LABEL_LENGTH = 40;
const EMPTY_ANSWER =
  /^\(?(?:none|nothing|nil|n\/?a|no (?:problems|blockers|issues))(?: this week| to report| so far| new| yet| really| right now| at the moment)?[.!)]*$/i;
/** In plain text, Outlook appends a link's URL to its text. */
const LINK_TARGET = /(\S)<(?:https?|mailto):[^\s<>]*>/g;
const DIVIDER = /^[-–—_=*~.\s]*$/;

const startsInLowerCase = (text: string): boolean => /^[\p{Ll}#]/u.test(text);
const getIndent = (line: string): number => line.length - line.trimStart().length;
const isLabel = (text: string): boolean => text.length <= MAX_LABEL_LENGTH && /:[*_]*$/.test(text);

function toItemText(line: string): string {
  return stripBullet(line).replace(LINK_TARGET, "$1").replace(/\s+/g, " ");
}

/** Whether `line` is the wrapped remainder of the item that runs from `firstLine` to `previousLine`. */
function isContinuation(firstLine: string, previousLine: string, line: string): boolean {
  if (hasBullet(line) || line === "" || previousLine === "") return false;
  if (hasBullet(firstLine) && getIndent(line) > getIndent(firstLine)) return true;
  const [word = ""] = line.trim().split(/\s/, 1);
  const wasFull =
    previousLine.length + word.length >= WRAP_WIDTH.min && previousLine.length <= WRAP_WIDTH.max;
  const continuesSentence = startsInLowerCase(word) && !startsInLowerCase(firstLine.trim());
  return wasFull && (hasBullet(firstLine) || continuesSentence);
}

/**
 * Splits off an unmarked signature: the unbulleted text that follows a passage's last bulleted list
 * after an empty line or a divider.
 */
function splitSignature<Section>(
  passage: Passage,
  matchHeading: HeadingMatcher<Section>,
): { content: Passage; signature: string[] } {
  const lastBulletIndex = passage.findLastIndex(hasBullet);
  const tail = passage.slice(lastBulletIndex + 1);
  const gapIndex = tail.findIndex((line) => DIVIDER.test(line));
  if (lastBulletIndex < 0 || gapIndex < 0 || tail.some((line) => matchHeading(toItemText(line))))
    return { content: passage, signature: [] };
  // In a numbered outline the last bulleted line is a heading, and its items follow it.
  if (matchHeading(toItemText(passage[lastBulletIndex] ?? ""))) return { content: passage, signature: [] };
  return {
    content: passage.slice(0, lastBulletIndex + 1 + gapIndex),
    signature: tail.slice(gapIndex).filter((line) => !DIVIDER.test(line)),
  };
}

function readPassage<Section>(
  passage: Passage,
  matchHeading: HeadingMatcher<Section>,
  isWrapped: boolean,
): MailedReport<Section> {
  const { content, signature } = splitSignature(passage, matchHeading);
  const report: MailedReport<Section> = { sections: [], lines: [], ignored: [] };
  let isOutline = true;
  let current: { firstLine: string; item: MailedLine<Section> } | undefined;

  for (const [index, line] of content.entries()) {
    const match = matchHeading(toItemText(line));
    // Under plain headings, "- Plans: reviewed with Bob" is an item. In an outline, headings have bullets too.
    const isHeading = match && (isOutline || !hasBullet(line) || (match.hasColon && !match.rest));
    const text = toItemText(isHeading ? match.rest : line);
    if (isHeading) {
      isOutline = hasBullet(line);
      report.sections.push(match.section);
    } else if (current && isWrapped && isContinuation(current.firstLine, content[index - 1] ?? "", line)) {
      current.item.text += ` ${text}`;
      continue;
    }

    current = undefined;
    const section = report.sections.at(-1);
    if (DIVIDER.test(text) || EMPTY_ANSWER.test(text)) continue;
    if (section === undefined) {
      if (hasBullet(line)) report.ignored.push({ text, reason: "noHeading" });
    } else if (!hasBullet(line) && isLabel(text)) {
      report.ignored.push({ text, reason: "unknownHeading" });
    } else {
      current = { firstLine: line, item: { section, text } };
      report.lines.push(current.item);
    }
  }

  if (signature[0] && report.sections.length > 0)
    report.ignored.push({ text: toItemText(signature[0]), reason: "signature" });
  return report;
}

/** Reads a report from `body`: headings, each followed by one item a line. */
export function readReport<Section>(
  body: MailBody,
  headings: readonly Heading<Section>[],
  senderName: string,
): MailedReport<Section> {
  const matchHeading = createHeadingMatcher(headings);
  const isHeadingOnly = (line: string): boolean => matchHeading(toItemText(line))?.rest === "";
  const reports = extractPassages(body.lines, senderName, isHeadingOnly).map((passage) =>
    readPassage(passage, matchHeading, body.isWrapped),
  );
  return {
    sections: reports.flatMap((report) => report.sections),
    lines: reports.flatMap((report) => report.lines),
    ignored: reports.flatMap((report) => report.ignored),
  };
}

/** Equal for two texts that differ only in case, spacing, quotation marks or final punctuation. */
export function toComparisonKey(text: string): string {
  return text
    .normalize()
    .toLowerCase()
    .replace(/\s+/g, " ")
    .replace(/[‘’“”"]/g, "'")
    .replace(/[.!]$/, "");
}
