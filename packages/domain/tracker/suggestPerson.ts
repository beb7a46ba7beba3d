type Named = { name: string; email: string | null };

function wordsOf(text: string): string[] {
  return (
    text
      .normalize("NFD")
      .replace(/\p{M}/gu, "")
      .toLowerCase()
      .match(/\p{L}+/gu) ?? []
  );
}

function spellingsOf({ name, email }: Named): string[] {
  return [name, email?.split("@")[0] ?? ""].map((text) => wordsOf(text).join("")).filter(Boolean);
}

function shortFormsOf({ name }: Named): string[] {
  const [first = "", ...others] = wordsOf(name);
  const last = others.at(-1);
  return last ? [first + last, last + first, first.charAt(0) + last, first + last.charAt(0)] : [];
}

/** Gives a function that finds the one person whom a tracker's account, such as "ann-lee" or "alee", could be. */
export function personSuggester<Person extends Named>(
  people: Person[],
): (account: Named) => Person | undefined {
  const bySpelling = new Map<string, Set<Person>>();
  for (const person of people)
    for (const spelling of [...spellingsOf(person), ...shortFormsOf(person)])
      bySpelling.set(spelling, (bySpelling.get(spelling) ?? new Set<Person>()).add(person));

  return (account) => {
    const candidates = spellingsOf(account).map((spelling) => bySpelling.get(spelling));
    const [only] = candidates.find((found) => found?.size === 1) ?? [];
    return only;
  };
}
