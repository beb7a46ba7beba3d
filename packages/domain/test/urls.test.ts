import { expect, test } from "vitest";

import { splitByUrls } from "../feedback/urls";

test.each([
  ["See https://docs.test/a?b=1#c.", ["https://docs.test/a?b=1#c"]],
  ["(http://a.test), or https://b.test?", ["http://a.test", "https://b.test"]],
  ["https://wiki.test/OKR_(goals)", ["https://wiki.test/OKR_(goals)"]],
  ["javascript:alert(1) and https://", []],
])("splitByUrls(%j) finds %j", (text, expected) => {
  const urls = splitByUrls(text).filter(({ isUrl }) => isUrl);
  expect(urls.map((segment) => segment.text)).toEqual(expected);
});

test("splitByUrls keeps the text around a URL", () => {
  expect(splitByUrls("See https://a.test, now").map(({ text }) => text)).toEqual([
    "See ",
    "https://a.test",
    ", now",
  ]);
});
