import { Parser } from "htmlparser2";

type Role = "own" | "quoted" | "hidden";

// The parser's work for each tag grows with the depth, and no mail client comes near this.
const DEEPEST = 500;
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

function roleOf(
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
 * The lines that a reader of the HTML sees, never wrapped. A list item starts with "- " and a quote is a
 * line of ">", as in plain text. `isCut` if it was nested too deep to read to its end.
 */
export function htmlText(html: string): { text: string; isCut: boolean } {
  const lines: string[] = [];
  const open: { role: Role; keepsBreaks: boolean }[] = [];
  let line = "";
  let bullet = "";
  let isCut = false;

  function endLine(evenIfEmpty: boolean): void {
    const words = line.trim();
    if (words) {
      lines.push(bullet + words);
      bullet = "";
    } else if (evenIfEmpty || line.includes("\u00a0")) lines.push("");
    line = "";
  }

  const parser = new Parser({
    onopentag(tag, attributes) {
      const parent = open.at(-1) ?? { role: "own", keepsBreaks: false };
      const role = parent.role === "own" ? roleOf(tag, attributes) : parent.role;
      const keepsBreaks =
        parent.keepsBreaks || tag === "pre" || /white-space: ?pre/.test(attributes.style ?? "");
      isCut = open.push({ role, keepsBreaks }) > DEEPEST;
      if (isCut) parser.pause();
      if (parent.role !== "own") return;
      if (tag === "br" || BLOCKS.has(tag)) endLine(tag === "br");
      if (tag === "li") bullet = "- ";
      if (tag === "td" || tag === "th") line += " ";
      if (role === "quoted" || attributes.id === APPLE_SIGNATURE) lines.push(">");
      if (attributes.id === OUTLOOK_HISTORY) parser.pause();
    },
    ontext(text) {
      const { role = "own", keepsBreaks = false } = open.at(-1) ?? {};
      if (role === "own") line += keepsBreaks ? text : text.replace(/[ \t\r\n]+/g, " ");
    },
    onclosetag(tag) {
      if (open.pop()?.role !== "own" || !BLOCKS.has(tag)) return;
      endLine(false);
      if (tag === "li") bullet = "";
    },
  });
  parser.end(html);
  endLine(false);
  return { text: lines.join("\n"), isCut };
}
