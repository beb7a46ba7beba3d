import type { UserId } from "../ids";

type Named = { id: UserId; name: string };

/** A run of plain text, or an `@name` with everyone who has that name. */
export type MentionPart<Person> = { text: string; start: number; people: Person[] };

// An @ inside a word, as in an e-mail address, mentions nobody.
const AT_SIGN = /(^|[^\p{L}\p{N}_@])@/gu;
const ENDS_A_WORD = /^(?![\p{L}\p{N}\p{M}_])/u;
const BEING_TYPED = /(?:^|[\s(])@((?:[^\s@]{1,40}(?: [^\s@]{1,40})?)?)$/u;

/** Those with the longest name that `rest` begins with, so that "Ann Lee" is not taken for "Ann". */
function namedFirst<Person extends Named>(rest: string, people: readonly Person[]): Person[] {
  const matches = people.filter(
    ({ name }) =>
      rest.slice(0, name.length).toLowerCase() === name.toLowerCase() &&
      ENDS_A_WORD.test(rest.slice(name.length)),
  );
  const longest = Math.max(...matches.map(({ name }) => name.length));
  return matches.filter(({ name }) => name.length === longest);
}

/** Cuts text into plain runs and mentions of `people`, in order. */
export function splitByMentions<Person extends Named>(
  text: string,
  people: readonly Person[],
): MentionPart<Person>[] {
  const parts: MentionPart<Person>[] = [];
  let start = 0;
  for (const match of text.matchAll(AT_SIGN)) {
    const at = match.index + match[0].length - 1;
    const named = namedFirst(text.slice(at + 1), people);
    if (at < start || !named[0]) continue;
    parts.push({ text: text.slice(start, at), start, people: [] });
    start = at + named[0].name.length + 1;
    parts.push({ text: text.slice(at, start), start: at, people: named });
  }
  parts.push({ text: text.slice(start), start, people: [] });
  return parts.filter((part) => part.text !== "");
}

/** Who is mentioned, in order. Where several share a name, `meantIds` tells them apart. */
export function findMentioned<Person extends Named>(
  text: string,
  people: readonly Person[],
  meantIds: readonly UserId[] = [],
): Person[] {
  const mentioned = splitByMentions(text, people).flatMap((part) => {
    const meant = part.people.filter(({ id }) => meantIds.includes(id));
    return meant.length > 0 ? meant : part.people;
  });
  return [...new Set(mentioned)];
}

/** The start of a name after an @ at the end of the text. Undefined unless a mention is being typed. */
export function mentionBeingTyped(text: string): string | undefined {
  return BEING_TYPED.exec(text)?.[1];
}

export function completeMention(text: string, name: string): string {
  return `${text.slice(0, text.lastIndexOf("@"))}@${name} `;
}

/**
 * A question goes to whoever it opens by naming, and otherwise to the person whose work it is. If that
 * is who asks, it goes to the first person mentioned, or with none, is open to anyone.
 */
export function personAsked<Person extends Named>(
  question: { text: string; authorId: UserId; mentions: readonly Person[] },
  owner: Person,
): Person | null {
  const others = question.mentions.filter(({ id }) => id !== question.authorId);
  const addressed = splitByMentions(question.text, others)[0]?.people[0];
  return addressed ?? (owner.id === question.authorId ? (others[0] ?? null) : owner);
}
