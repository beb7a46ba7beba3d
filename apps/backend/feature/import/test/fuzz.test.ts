import fc from "fast-check";
import { expect, test } from "vitest";

import { buildTextRow, buildWorkbook } from "../../../infra/spreadsheet/test/buildWorkbook";
import { importUnderMemoryCap } from "../../../test/support/memoryCap";

const OUTCOMES = ["parsed", "invalid_input", "too_large"];
const HEADINGS = ["Objective", "Quarter", "Key result", "Start", "Target", "Level"];
const MEGABYTE = 2 ** 20;

const importParser = () =>
  importUnderMemoryCap(new URL("./parseOkrFile.ts", import.meta.url), "parseOkrFile");
const joinFragments = (fragment) => fc.array(fragment, { size: "large" }).map((parts) => parts.join(""));

async function assertParsedOrRefused(inputs, buildFile) {
  const parseOkrFile = importParser();
  await fc.assert(
    fc.asyncProperty(inputs, async (input) => {
      expect(OUTCOMES).toContain(await parseOkrFile(await buildFile(input)));
    }),
    { numRuns: 100 },
  );
}

test("any mix of CSV fragments is parsed or refused", () => {
  const fragment = fc.oneof(
    fc.constantFrom(",", ",", ";", "\t", "\n", "\r\n", '"', '""'),
    fc.constantFrom(
      "1,250",
      "1e999",
      "45%",
      "(",
      "Q1 2027",
      "31/02/2027",
      "9999-12-31",
      "__proto__",
      ...HEADINGS,
    ),
    fc.string({ unit: "grapheme", maxLength: 4 }),
  );
  return assertParsedOrRefused(joinFragments(fragment), (body) => `${HEADINGS.join(",")}\n${body}`);
});

test("any mix of worksheet cells is parsed or refused", () => {
  const cell = fc
    .record({
      address: fc.constantFrom("A2", "B2", "C3", "E9999999", "ZZ1"),
      type: fc.constantFrom("n", "s", "b", "e", "str", "d"),
      style: fc.constantFrom("0", "1", "2", "3", "99", "-1", "length"),
      value: fc.oneof(fc.double(), fc.integer(), fc.constantFrom("", "x", "_x0000_")),
    })
    .map(
      ({ address, type, style, value }) => `<c r="${address}" t="${type}" s="${style}"><v>${value}</v></c>`,
    );
  const fragment = fc.oneof(
    cell,
    fc.constantFrom("</row><row>", '</row><row r="-1">', '<mergeCell ref="A1:A9999999"/>'),
  );
  return assertParsedOrRefused(joinFragments(fragment), (cells) =>
    buildWorkbook(`${buildTextRow(...HEADINGS)}<row>${cells}</row>`),
  );
});

test("a workbook with corrupted bytes is parsed or refused", async () => {
  const original = await buildWorkbook(buildTextRow(...HEADINGS) + buildTextRow("Grow"));
  const edits = fc.array(fc.tuple(fc.nat(original.length - 1), fc.nat(255)), { minLength: 1 });
  await assertParsedOrRefused(edits, (pairs) => {
    const file = Buffer.from(original);
    for (const [offset, byte] of pairs) file[offset] = byte;
    return file;
  });
});

test("pathological files stay within the memory cap", async () => {
  const parseOkrFile = importParser();
  const header = buildTextRow("Objective");
  const files = {
    endlessColumns: ",".repeat(4 * MEGABYTE),
    endlessEmptyLines: "\n".repeat(4 * MEGABYTE),
    endlessNumber: `Objective,Key result,Target\nA,B,"${"1,".repeat(2 * MEGABYTE)}"`,
    deepXml: await buildWorkbook("<a>".repeat(5 * MEGABYTE)),
    endlessAttributes: await buildWorkbook(`<a ${'b="" '.repeat(4 * MEGABYTE)}/>`),
    distantCells: await buildWorkbook(
      header + '<row r="1048576"><c r="ALL1"><v>1</v></c></row>'.repeat(60_000),
    ),
  };
  const outcomes = {};
  for (const [name, file] of Object.entries(files)) outcomes[name] = await parseOkrFile(file);
  expect(outcomes).toEqual({
    endlessColumns: "too_large",
    endlessEmptyLines: "invalid_input",
    endlessNumber: "parsed",
    deepXml: "invalid_input",
    endlessAttributes: "invalid_input",
    distantCells: "too_large",
  });
});
