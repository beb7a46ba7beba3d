import fc from "fast-check";
import { expect, test } from "vitest";

import { itemLines } from "../item/lines";
import { extractTags, splitByTags } from "../item/tags";
import { pulseAverage } from "../pulse/pulse";

test.each([
  ["Draft #Launch, then #launch again", ["launch"]],
  ["#a (#b_2) #c-d.", ["a", "b_2", "c-d"]],
  [`#${"x".repeat(40)}`, ["x".repeat(40)]],
  [`#${"x".repeat(41)}`, []],
  ["https://x.test/a#top https://x.test/#top C# #büro #bu\u0308ro &#39;", []],
])("the tags of %s are %j", (text, tags) => expect(extractTags(text)).toEqual(tags));

test("splitting by tags loses no text", () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."# aü,(") }), (text) => {
      expect(
        splitByTags(text)
          .map((part) => part.text)
          .join(""),
      ).toBe(text);
    }),
  );
});

test("a pasted list gives one item for each line, without bullets but with its numbers", () => {
  expect(itemLines("- one\r\n\r\n •two\n3. three\n-5% churn\n1.5x faster\n-")).toEqual([
    "one",
    "two",
    "three",
    "-5% churn",
    "1.5x faster",
  ]);
});

test("a pulse average needs 3 answers, and is rounded for outsiders below 20", () => {
  expect(pulseAverage({ answers: 2, stars: 9 }, true).average).toBeNull();
  expect(pulseAverage({ answers: 3, stars: 13 }, true)).toEqual({
    average: 13 / 3,
    approximate: false,
    answers: 3,
  });
  expect(pulseAverage({ answers: 3, stars: 13 }, false)).toEqual({
    average: 4.5,
    approximate: true,
    answers: null,
  });
});

test("an average of 20 answers is exact only for a viewer who sees every answer", () => {
  expect(pulseAverage({ answers: 20, stars: 83 }, true).average).toBe(4.15);
  expect(pulseAverage({ answers: 20, stars: 83 }, false)).toEqual({
    average: 4.2,
    approximate: false,
    answers: null,
  });
});
