// A tag starts a word and ends one, so `C#`, a link's fragment and `#büro` give none.
const TAG = /(^|[\s([{"'“‘«,;*])#([A-Za-z0-9_-]{1,40})(?![\p{L}\p{N}\p{M}_-])/gu;

export type TextPart = { text: string; start: number; tag: string | null };

/** Cuts text into plain runs and hashtags, in order. */
export function splitByTags(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let start = 0;
  for (const match of text.matchAll(TAG)) {
    const [, before = "", name = ""] = match;
    const hash = match.index + before.length;
    parts.push({ text: text.slice(start, hash), start, tag: null });
    parts.push({ text: `#${name}`, start: hash, tag: name.toLowerCase() });
    start = hash + name.length + 1;
  }
  parts.push({ text: text.slice(start), start, tag: null });
  return parts.filter((part) => part.text !== "");
}

export function extractTags(text: string): string[] {
  return [...new Set(splitByTags(text).flatMap((part) => part.tag ?? []))];
}
