import fc from "fast-check";
import { expect, test } from "vitest";

import { matchesQuery, splitByMatches } from "../matches";

test.each([
  ["Inês Duarte", "INES", true],
  ["Anne-Marie Roux", "mar ro", true],
  ["Inês Duarte", "", true],
  ["Inês Duarte", "arte", false],
  ["Inês Duarte", "ines costa", false],
])("matchesQuery(%j, %j) is %s", (text, query, expected) => {
  expect(matchesQuery(text, query)).toBe(expected);
});

test("splitByMatches flags each word that starts with a query word", () => {
  const matches = splitByMatches("Reprice the #pricing résumé", "pri resu").filter(({ isMatch }) => isMatch);
  expect(matches.map(({ text }) => text)).toEqual(["pricing", "résumé"]);
});

test("splitByMatches preserves the text", () => {
  const anyText = fc.string({ unit: "grapheme" });
  fc.assert(
    fc.property(anyText, anyText, (text, query) => {
      const segments = splitByMatches(text, query).map((segment) => segment.text);
      expect(segments.join("")).toBe(text);
    }),
  );
});
