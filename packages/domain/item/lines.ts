// Word writes its bullets in symbol fonts, whose letters arrive as `o`, `§`, `Ø` or private-use characters.
const GLYPH = /(?:[•·∙◦▪▫‣⁃●○■□◆▸►➢➤→✓✔☐☑・❖▶➡✅🔹🔸👉\uf000-\uf0ff]\ufe0f?\s*|[o§Ø](?:\t|\s\s)\s*)/u;
// These are bullets only before a space, or as a dash or unpaired star before a letter: not in "-5%" or "1.5x".
const MARK =
  /(?:(?:[-*+–—]|[-=]>|\d{1,3}[.)]|\(\d{1,3}\)|[a-h][.)])(?:\s+|$)|[-–—](?=\p{L})|\*(?=\p{L}[^*]*$))/u;
const CHECKBOX = /(?:\[[ xX]?\]\s+)/;
const BULLET = new RegExp(`^(?:${GLYPH.source}|${MARK.source})?${CHECKBOX.source}?`, "u");

export function stripBullet(line: string): string {
  return line.trim().replace(BULLET, "");
}

/** One item's text for each line of a pasted list. */
export function itemLines(text: string): string[] {
  return text
    .split(/[\r\n]+/)
    .map(stripBullet)
    .filter(Boolean);
}
