type TextSegment = { text: string; start: number; isUrl: boolean };

// Trailing punctuation and an unmatched closing parenthesis belong to the sentence.
const URL_PATTERN = /\bhttps?:\/\/(?:[^\s()<>"“”]|\([^\s()]*\))*(?:[^\s()<>"“”'’.,;:!?]|\([^\s()]*\))/gi;

/** Splits `text` into plain segments and http(s) URLs, in order. */
export function splitByUrls(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let start = 0;
  for (const match of text.matchAll(URL_PATTERN)) {
    segments.push({ text: text.slice(start, match.index), start, isUrl: false });
    segments.push({ text: match[0], start: match.index, isUrl: true });
    start = match.index + match[0].length;
  }
  segments.push({ text: text.slice(start), start, isUrl: false });
  return segments.filter((segment) => segment.text !== "");
}
