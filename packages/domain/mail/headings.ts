export type Heading<Section> = { name: string; section: Section };
export type FoundHeading<Section> = { section: Section; hasColon: boolean; rest: string };

const LONGEST_HEADING = 500;

/** Leaves out case, and the stars, hashes, brackets and emoji with which people dress a heading. */
function keyOf(name: string): string {
  const plain = name.normalize("NFKC").toLowerCase();
  return plain.replace(/[^\p{L}\p{N}]/gu, "") || plain.trim();
}

/** Gives a function that tells whether a line is one of the headings, and what follows its colon. */
export function headingFinder<Section>(
  headings: readonly Heading<Section>[],
): (line: string) => FoundHeading<Section> | undefined {
  // Of two headings with one name, the first counts.
  const sections = new Map([...headings].reverse().map(({ name, section }) => [keyOf(name), section]));
  const named = (name: string): Section | undefined =>
    name.length <= LONGEST_HEADING ? sections.get(keyOf(name)) : undefined;

  return (line) => {
    const colon = line.search(/[:：]/);
    const alone = named(line);
    if (alone !== undefined) return { section: alone, hasColon: colon >= 0, rest: "" };
    const section = colon > 0 ? named(line.slice(0, colon)) : undefined;
    if (section === undefined) return undefined;
    // In plain text, a bold heading is "*Plans:*".
    const rest = line.slice(colon + 1);
    return { section, hasColon: true, rest: /^[*_]/.test(line) ? rest.replace(/^[*_]+/, "") : rest };
  };
}
