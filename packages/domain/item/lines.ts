const BULLET = /^(?:[•·◦▪‣●○■]\s*|(?:[-*+–—]|\d{1,2}[.)])(?:\s+|$))/;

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
