import fc from "fast-check";
import { expect, test } from "vitest";

import { completeMention, findMentioned, mentionBeingTyped, splitByMentions } from "../feedback/mentions";

const PEOPLE = ["Ann", "Ann Lee", "Zoë", "A. (Tony) @ HQ"].map((name) => ({ id: name, name }));

test.each([
  ["@Ann Lee and (@ann), look", ["Ann Lee", "Ann"]],
  ["@Ann Leeds", ["Ann"]],
  ["@ZOË! @Zoë?", ["Zoë"]],
  ["@A. (Tony) @ HQ", ["A. (Tony) @ HQ"]],
  ["mail@Ann.test, @Anna and Ann", []],
])("%s mentions %j", (text, names) => {
  expect(findMentioned(text, PEOPLE).map(({ name }) => name)).toEqual(names);
});

test("cutting text at its mentions loses nothing", () => {
  const piece = fc.oneof(
    fc.constantFrom("@", " @", " ", ...PEOPLE.map(({ name }) => name)),
    fc.string({ unit: "grapheme" }),
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const text = pieces.join("");
      expect(
        splitByMentions(text, PEOPLE)
          .map((part) => part.text)
          .join(""),
      ).toBe(text);
    }),
  );
});

test("a mention is being typed until it has been completed", () => {
  expect(["Hi @", "Hi @Ann L", "mail@An", "@Ann Lee said"].map(mentionBeingTyped)).toEqual([
    "",
    "Ann L",
    undefined,
    undefined,
  ]);
  expect(completeMention("Hi @an", "Ann")).toBe("Hi @Ann ");
  expect(mentionBeingTyped("Hi @Ann ")).toBeUndefined();
});
