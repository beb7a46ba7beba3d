export type Heading<Section> = { name: string; section: Section };
export type HeadingMatch<Section> = { section: Section; hasColon: boolean; rest: string };
export type HeadingMatcher<Section> = (line: string) => HeadingMatch<Section> | undefined;

const MAX_HEADING_LENGTH = 500;
const COLON = /[:：]/;
const SEPARATOR = /[:：]| [-–—] /;

/** Ignores case and decoration such as stars, hashes, brackets and emoji. */
function toHeadingKey(name: string): string {
  const lowerCase = name.normalize("NFKC").toLowerCase();
  return lowerCase.replace(/[^\p{L}\p{N}]/gu, "") || lowerCase.trim();
}

/** The matcher accepts a heading alone, or followed by a colon or dash and text, which it returns as `rest`. */
export function createHeadingMatcher<Section>(
  headings: readonly Heading<Section>[],
): HeadingMatcher<Section> {
  // Of two headings with the same key, the first wins.
  const sections = new Map([...headings].reverse().map(({ name, section }) => [toHeadingKey(name), section]));
  const findSection = (name: string): Section | undefined =>
    name.length <= MAX_HEADING_LENGTH ? sections.get(toHeadingKey(name)) : undefined;

  return (line) => {
    const hasColon = COLON.test(line);
    const wholeLineSection = findSection(line);
    if (wholeLineSection !== undefined) return { section: wholeLineSection, hasColon, rest: "" };

    const separator = SEPARATOR.exec(line);
    if (!separator) return undefined;
    const section = findSection(line.slice(0, separator.index));
    if (section === undefined) return undefined;
    const rest = line.slice(separator.index + separator[0].length);
    // In plain text, a bold heading is "*Plans:*".
    return { section, hasColon, rest: /^[*_]/.test(line) ? rest.replace(/^[*_]+/, "") : rest };
  };
}
