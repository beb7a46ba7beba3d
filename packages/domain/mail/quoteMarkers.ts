// Detects quoted history. Every function takes normalised lines: trimmed, truncated and in lower case.

const MAX_ATTRIBUTION_LINES = 3;
const HEADER_LOOKAHEAD_LINES = 8;

const ATTRIBUTION_START = /^(?:-+ )?(?:on|am|le|el|op|em|il|den|w dniu|dne) /;
const WROTE = "(?:wrote|schrieb|a écrit|escribió|schreef|escreveu|ha scritto|skrev|napi?sa[lł])";
const WROTE_PATTERN = new RegExp(` ${WROTE}`);
/** Yahoo on Android continues with the history on the same line, and Zoho omits the colon. */
const WROTE_AFTER_ADDRESS = new RegExp(`@[\\w.-]+ ?>? ?${WROTE}(?: ?:|[ -]*$)`);

const KNOWN_SEPARATOR =
  /^\*?-{3,} ?(?:original|forwarded|ursprüngliche|weitergeleitete|message d|mensaje|oorspronkelijk)[^-]*-{3,}|^begin forwarded message:/;
const TITLED_SEPARATOR = /^-{3,} ?[^- ].{0,60}?-{3,} ?/;
const HEADER_LABEL = /^\*?\p{L}[\p{L} -]{0,24}[:：]/u;
const BRACKETED_ADDRESS = /[<[][^ <[]+@/;
const TRAILING_ADDRESS = /@[^ ]+[>\]]$/;
const FROM_HEADER = /^\*?(?:from|von|de|da|van|från|fra|od) ?:/;
const OTHER_HEADER =
  /(?:^|[ >\]])\*?(?:sent|dat[ea]|to|subject|gesendet|datum|an|envoyé(?: le)?|à|enviado(?: el)?|enviada em|inviato|verzonden|skickat|sendt|wysłano) ?:/;

const hasTimestamp = (text: string): boolean => /\d{4}/.test(text) && /\d[:.]\d\d/.test(text);
const hasYearOrAddress = (text: string): boolean => /\d{4}|@/.test(text);
const endsWithColon = (text: string): boolean => /[:：]$/.test(text);

function getNextLines(lines: string[], startIndex: number): string[] {
  return lines.slice(startIndex, startIndex + HEADER_LOOKAHEAD_LINES).filter(Boolean);
}

/** Whether the first non-empty line from `startIndex` is quoted. */
export function startsQuote(lines: string[], startIndex: number): boolean {
  return getNextLines(lines, startIndex)[0]?.startsWith(">") ?? false;
}

/** A single line such as ">50% migrated" is a comparison, not a quote. */
export function isQuoted(lines: string[], index: number): boolean {
  const [previous = "", line = "", next = ""] = [lines[index - 1], lines[index], lines[index + 1]];
  const isComparison = /^>[$€£]?\d/.test(line) && !previous.startsWith(">") && !next.startsWith(">");
  return line.startsWith(">") && !isComparison;
}

/** "On Fri, 12 Feb 2027, Ann wrote:". In an unlisted language it needs a timestamp and an address. */
function isAttribution(text: string): boolean {
  if (endsWithColon(text) && hasTimestamp(text) && /\S@\S/.test(text)) return true;
  if (!ATTRIBUTION_START.test(text) || !/\d{4}|\d:\d\d|@/.test(text)) return false;
  return (endsWithColon(text) && WROTE_PATTERN.test(text)) || WROTE_AFTER_ADDRESS.test(text);
}

/** The number of lines of the attribution at `startIndex`, which clients may wrap. Zero if there is none. */
export function countAttributionLines(lines: string[], startIndex: number): number {
  for (let count = 1; count <= MAX_ATTRIBUTION_LINES && lines[startIndex + count - 1]; count++) {
    const candidate = lines.slice(startIndex, startIndex + count);
    if (isAttribution(candidate.slice(1).join(" "))) return 0;
    if (isAttribution(candidate.join(" "))) return count;
  }
  const line = lines[startIndex] ?? "";
  return endsWithColon(line) && hasYearOrAddress(line) && startsQuote(lines, startIndex + 1) ? 1 : 0;
}

/** A sender, a timestamp and a third header, in any language. */
function isHeaderBlock([sender = "", ...others]: string[]): boolean {
  const headers = others.slice(0, 3).filter((line) => HEADER_LABEL.test(line));
  const isAddressHeader = HEADER_LABEL.test(sender) && TRAILING_ADDRESS.test(sender);
  // Only a known From label may be followed by its wrapped value instead of the next header.
  const hasSender = FROM_HEADER.test(sender) || (isAddressHeader && headers[0] === others[0]);
  return hasSender && headers.length >= 2 && headers.some(hasTimestamp);
}

/** "----- Any title -----" and then headers, which Yahoo puts on the same line. */
function isSeparatorWithHeaders(block: string[]): boolean {
  if (!TITLED_SEPARATOR.test(block[0] ?? "")) return false;
  const [first = "", ...others] = block;
  const inlineHeaders = first.replace(TITLED_SEPARATOR, "");
  const headers = HEADER_LABEL.test(inlineHeaders) ? [inlineHeaders] : others.slice(0, 3);
  return headers.every((line) => HEADER_LABEL.test(line)) && BRACKETED_ADDRESS.test(headers.join(" "));
}

/** Whether history without ">" markers, as Outlook and others write it, starts at `index`. */
export function startsUnmarkedHistory(lines: string[], index: number): boolean {
  const block = getNextLines(lines, index);
  const [line = "", nextLine = ""] = block;
  const firstHeaders = `${line} ${nextLine}`;
  return (
    KNOWN_SEPARATOR.test(line) ||
    (FROM_HEADER.test(line) && OTHER_HEADER.test(firstHeaders) && hasYearOrAddress(firstHeaders)) ||
    isHeaderBlock(block) ||
    isSeparatorWithHeaders(block)
  );
}
