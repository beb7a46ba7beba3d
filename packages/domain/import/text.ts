const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;
const TEAM_PATH_SEPARATOR = " > ";

/** A key under which text compares equal whatever its letter case, spacing, typography or final period. */
export function toMatchKey(text: string): string {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/\s+/g, " ")
    .replace(/[‘’]/g, "'")
    .replace(/\p{Pd}/gu, "-")
    .replace(/\p{Cf}|\.$/gu, "")
    .trim();
}

/** Like `toMatchKey`, for a heading or an enumerated value: `E-mail*` and `Email (work)` give `email`. */
export function toKeyword(text: string): string {
  return toMatchKey(text).replace(/\([^()]*\)$|[\s_*:.-]/g, "");
}

/** Prefixes an apostrophe to text that a spreadsheet would evaluate, and to text that looks escaped. */
export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** The inverse of `escapeFormula`. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

/** `names` run from the top-level team down: `Product > Design`. */
export function joinTeamPath(names: string[]): string {
  return names.join(TEAM_PATH_SEPARATOR);
}

export function splitTeamPath(path: string): string[] {
  return path
    .split(TEAM_PATH_SEPARATOR)
    .map((name) => name.trim())
    .filter((name) => name !== "");
}
