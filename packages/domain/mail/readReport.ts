import { stripBullet } from "../item/lines";
import { type Heading, headingFinder } from "./headings";
import { ownWords } from "./ownWords";

/** `isWrapped` is for plain text, whose long lines the sender's client may have broken. */
export type MailBody = { lines: string[]; isWrapped: boolean };

export type MailedLine<Section> = { section: Section; text: string };
export type StrayLine = { text: string; reason: "noHeading" | "unknownHeading" };
export type MailedReport<Section> = {
  /** Those whose heading is in the mail, with or without lines. */
  sections: Set<Section>;
  lines: MailedLine<Section>[];
  strays: StrayLine[];
};

const WRAP_WIDTHS = { narrowest: 66, widest: 80 };
const LONGEST_LABEL = 40;
const NOTHING =
  /^\(?(?:none|nothing|nil|n\/?a|no (?:problems|blockers|issues))(?: this week| to report)?[.!)]*$/i;
/** In plain text, Outlook puts a link's target right after its words. */
const LINK_TARGET = /(\S)<(?:https?|mailto):[^\s<>]*>/g;
const DIVIDER = /^[-–—_=*~.\s]*$/;

const startsInLowerCase = (text: string): boolean => /^[\p{Ll}#]/u.test(text);
const tidy = (line: string): string => stripBullet(line).replace(LINK_TARGET, "$1").replace(/\s+/g, " ");
const hasBullet = (line: string): boolean => stripBullet(line) !== line.trim();
const indentOf = (line: string): number => line.length - line.trimStart().length;

/** Whether `line` carries on the item that began with `first` and has so far reached `previous`. */
function isContinuation(first: string, previous: string, line: string): boolean {
  if (hasBullet(line) || previous === "") return false;
  if (hasBullet(first) && indentOf(line) > indentOf(first)) return true;
  const [word = ""] = line.trim().split(/\s/, 1);
  const wasFull =
    previous.length + word.length >= WRAP_WIDTHS.narrowest && previous.length <= WRAP_WIDTHS.widest;
  return wasFull && (hasBullet(first) || (startsInLowerCase(word) && !startsInLowerCase(first.trim())));
}

/** Reads a report from a mail: headings, each followed by one item a line. */
export function readReport<Section>(
  body: MailBody,
  headings: readonly Heading<Section>[],
  senderName: string,
): MailedReport<Section> {
  const findHeading = headingFinder(headings);
  const report: MailedReport<Section> = { sections: new Set(), lines: [], strays: [] };

  for (const passage of ownWords(body.lines, senderName)) {
    let section: Section | undefined;
    let isOutline = true;
    let open: { first: string; item: MailedLine<Section> } | undefined;

    for (const [index, line] of passage.entries()) {
      const found = findHeading(tidy(line));
      // Under plain headings, "- Plans: reviewed with Bob" is an item. In an outline, headings have bullets too.
      const isHeading = found && (isOutline || !hasBullet(line) || (found.hasColon && !found.rest));
      const text = tidy(isHeading ? found.rest : line);
      if (isHeading) {
        section = found.section;
        isOutline = hasBullet(line);
        report.sections.add(found.section);
      } else if (
        open &&
        body.isWrapped &&
        text &&
        isContinuation(open.first, passage[index - 1] ?? "", line)
      ) {
        open.item.text += ` ${text}`;
        continue;
      }

      open = undefined;
      if (DIVIDER.test(text) || NOTHING.test(text)) continue;
      if (section === undefined) {
        if (hasBullet(line)) report.strays.push({ text, reason: "noHeading" });
      } else if (!hasBullet(line) && text.length <= LONGEST_LABEL && /:[*_]*$/.test(text)) {
        report.strays.push({ text, reason: "unknownHeading" });
      } else {
        open = { first: line, item: { section, text } };
        report.lines.push(open.item);
      }
    }
  }
  return report;
}

/** Equal for two lines that differ only in case, spacing or a full stop. */
export function wordingOf(text: string): string {
  return text.normalize().toLowerCase().replace(/\s+/g, " ").replace(/[.!]$/, "");
}
