import { stripBullet } from "@quarterbeat/domain/item/lines";
import { Parser } from "htmlparser2";

type Role = "own" | "quoted" | "hidden";

// The parser's work for each tag grows with the depth, and no mail client comes near this.
const MAX_DEPTH = 500;
const BLOCKS = new Set(
  "address blockquote dd div dt h1 h2 h3 h4 h5 h6 hr li ol p pre table tr ul".split(" "),
);
const HIDDEN_TAGS = new Set(["script", "style", "title", "xml"]);
// Gmail, Thunderbird, Outlook, Yahoo, Samsung and Proton. `#AppleMailSignature` can wrap a whole message.
const SIGNATURE =
  /\b(?:gmail_signature|moz-signature|Signature\b|ms-outlook-mobile-signature|ymail_android_signature|composer_signature|protonmail_signature)/;
const QUOTE = /\b(?:yahoo_quoted|protonmail_quote)\b/;
/** An empty mark, below which people do sometimes write. So like a quote, it only ends the section above. */
const APPLE_SIGNATURE = "lineBreakAtBeginningOfSignature";
/** Holds only the headers. The history is all that follows it. */
const OUTLOOK_HISTORY = "divRplyFwdMsg";

const CELL_SEPARATOR = "\u001f";

/** Joins a table row with dashes, so that its first cell can be a heading. Cells without text are omitted. */
function joinCells(line: string): string {
  const cells = line.split(CELL_SEPARATOR).map((cell) => cell.trim());
  return cells.length === 1 ? line.trim() : cells.filter((cell) => stripBullet(cell) !== "").join(" – ");
}

function getRole(
  tag: string,
  { id = "", class: classes = "", style = "", type }: Record<string, string>,
): Role {
  const names = `${id} ${classes}`;
  if (HIDDEN_TAGS.has(tag) || SIGNATURE.test(names) || /display: ?none/.test(style)) return "hidden";
  // Gmail also indents with a blockquote, and puts a reply between quotes inside its `div.gmail_quote`.
  const isCited = tag === "blockquote" && (type === "cite" || /gmail_quote|iosymail/.test(classes));
  return isCited || QUOTE.test(names) ? "quoted" : "own";
}

/**
 * Returns the visible lines of `html`, unwrapped. As in plain text, a list item starts with "- ", a list
 * ends with an empty line and a quote is a ">" line. `isTruncated` is true if the nesting exceeded `MAX_DEPTH`.
 */
export function convertHtmlToText(html: string): { text: string; isTruncated: boolean } {
  const lines: string[] = [];
  const openElements: { role: Role; keepsBreaks: boolean }[] = [];
  let line = "";
  let bullet = "";
  let isTruncated = false;

  function endLine(evenIfEmpty: boolean): void {
    const text = joinCells(line);
    if (text) {
      lines.push(bullet + text);
      bullet = "";
    } else if (evenIfEmpty || line.includes("\u00a0")) lines.push("");
    line = "";
  }

  const parser = new Parser({
    onopentag(tag, attributes) {
      const parent = openElements.at(-1) ?? { role: "own", keepsBreaks: false };
      const role = parent.role === "own" ? getRole(tag, attributes) : parent.role;
      const keepsBreaks =
        parent.keepsBreaks || tag === "pre" || /white-space: ?pre/.test(attributes.style ?? "");
      isTruncated = openElements.push({ role, keepsBreaks }) > MAX_DEPTH;
      if (isTruncated) parser.pause();
      if (parent.role !== "own") return;
      if (tag === "br" || BLOCKS.has(tag)) endLine(tag === "br");
      if (tag === "li") bullet = "- ";
      if (tag === "td" || tag === "th") line += CELL_SEPARATOR;
      if (role === "quoted" || attributes.id === APPLE_SIGNATURE) lines.push(">");
      if (attributes.id === OUTLOOK_HISTORY) parser.pause();
    },
    ontext(text) {
      const { role = "own", keepsBreaks = false } = openElements.at(-1) ?? {};
      if (role === "own") line += keepsBreaks ? text : text.replace(/[ \t\r\n]+/g, " ");
    },
    onclosetag(tag) {
      if (openElements.pop()?.role !== "own" || !BLOCKS.has(tag)) return;
      endLine(false);
      if (tag === "li") bullet = "";
      if (tag === "ul" || tag === "ol") lines.push("");
    },
  });
  parser.end(html);
  endLine(false);
  return { text: lines.join("\n"), isTruncated };
}
