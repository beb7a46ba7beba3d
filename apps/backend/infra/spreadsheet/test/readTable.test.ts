import { OKR_HEADINGS, PEOPLE_HEADINGS } from "@quarterbeat/domain/import/columns";
import { LIMITS } from "@quarterbeat/domain/limits";
import { describe, expect, test } from "vitest";
import writeXlsxFile from "write-excel-file/node";

import { readTable } from "../readTable";
import { buildTextRow, buildWorkbook, STYLE_INDEXES } from "./buildWorkbook";

const readPeople = (file) =>
  readTable(Buffer.from(file), { headings: PEOPLE_HEADINGS, requiredColumn: "email" });
const readOkrs = (file) =>
  readTable(Buffer.from(file), { headings: OKR_HEADINGS, requiredColumn: "objective" });
const listCells = (table) => table.rows.map((row) => row.cells);

const ZOE = { email: "zoe@example.test", name: "Müller, Zoë" };

describe("a CSV file", () => {
  test.each([
    ["commas", 'Email,Name\nzoe@example.test,"Müller, Zoë"\n'],
    ["semicolons", "Email;Name\r\nzoe@example.test;Müller, Zoë"],
    ["a separator line", 'sep=;\n"Email";"Name"\n"zoe@example.test";"Müller, Zoë"'],
    ["tabs and empty cells", "Team\tEmail\tRole\tName\n\tzoe@example.test\t\tMüller, Zoë"],
    ["carriage returns only", "Email;Name\rzoe@example.test;Müller, Zoë\r"],
    ["a byte-order mark", '\ufeff"Email";Name\nzoe@example.test;Müller, Zoë'],
    ["spaces after commas", 'Email, Name\nzoe@example.test , "Müller, Zoë"'],
    ["other headings in another order", "FULL NAME;E-mail (work)\nMüller, Zoë;zoe@example.test"],
    ["a title and empty rows", "Staff, as of May\n\nEmail;Name\n;\n\nzoe@example.test;Müller, Zoë\n;\n"],
    ["a repeated header", "Email;Name\nzoe@example.test;Müller, Zoë\nEmail;Name"],
  ])("with %s gives the same cells", async (_variant, file) => {
    expect(listCells(await readPeople(file))).toEqual([ZOE]);
  });

  test("has the row numbers that a spreadsheet shows", async () => {
    const { rows } = await readPeople('Title\n\nEmail,Name\na@example.test,"Two\nlines"\n\nb@example.test,B');
    expect(rows.map((row) => row.rowNumber)).toEqual([4, 6]);
  });

  test("may have a title that is also a heading", async () => {
    const table = await readOkrs("Objectives\nObjective,Key result\nGrow,Revenue");
    expect(listCells(table)).toEqual([{ objective: "Grow", keyResult: "Revenue" }]);
  });

  test("reports the columns that are not imported", async () => {
    expect((await readPeople("Email,Salary\na@example.test,1")).ignoredColumns).toEqual(["Salary"]);
  });

  test.each([
    ["Latin-1 text", Buffer.from("Email,Name\nzoe@example.test,Zoë", "latin1"), /CSV UTF-8/],
    ["UTF-16 text", Buffer.from("Email\nzoe@example.test", "utf16le"), /CSV UTF-8/],
    ["no content", "", /No column is headed “Email”/],
    ["only a header", "Email,Name\n", /no rows/],
    ["a heading twice", "Email,Team,team\na@example.test,A,B", /Two columns are headed “Team”/],
    ["an unclosed quote", 'Email,Name\n\na@example.test,"A\nb@example.test,B', /^Row 3 opens/],
  ])("with %s is refused with the cause", async (_variant, file, message) => {
    await expect(readPeople(file)).rejects.toThrow(message);
  });

  test("may have 50,000 rows but no more", async () => {
    const file = `Email\n${"a\n".repeat(LIMITS.importRows)}`;
    expect((await readPeople(file)).rows).toHaveLength(LIMITS.importRows);
    await expect(readPeople(`${file}a`)).rejects.toThrow("at most 50,000 rows");
  });

  test("is read over many turns of the event loop", async () => {
    let turnCount = 0;
    let immediate = setImmediate(function countTurn() {
      turnCount += 1;
      immediate = setImmediate(countTurn);
    });
    await readPeople(`Email\n${"person@example.test\n".repeat(10_000)}`);
    clearImmediate(immediate);
    expect(turnCount).toBeGreaterThan(20);
  });
});

describe("an XLSX file", () => {
  test.each([
    ["percent", `<c s="${STYLE_INDEXES.percent}"><v>0.57999999999999996</v></c>`, "58%"],
    ["date", `<c s="${STYLE_INDEXES.date}"><v>46433</v></c>`, "2027-02-15"],
    ["currency", `<c s="${STYLE_INDEXES.euro}"><v>1200.5</v></c>`, "€1200.5"],
    ["three-decimal", "<c><v>1.125</v></c>", "1.1250"],
    ["formula", "<c><f>1+1</f><v>2</v></c>", "2"],
    ["error", '<c t="e"><v>#REF!</v></c>', "#REF!"],
    ["rich text", '<c t="s"><v>0</v></c>', "R&D lead"],
  ])("gives a %s cell as text", async (_type, cell, expected) => {
    const richText = "<si><r><t>R&amp;D</t></r><r><t> lead</t></r><rPh><t>guide</t></rPh></si>";
    const file = await buildWorkbook(`${buildTextRow("Objective")}<row>${cell}</row>`, richText);
    expect(listCells(await readOkrs(file))).toEqual([{ objective: expected }]);
  });

  test("repeats a merged cell in the rows that it spans", async () => {
    const rows = [
      ["Team", "Objective"],
      ["Sales", "A"],
      ["", "B"],
      ["", "C"],
    ];
    const file = await buildWorkbook(
      `${rows.map((row) => buildTextRow(...row)).join("")}<mergeCell ref="A2:A3"/>`,
    );
    expect(listCells(await readOkrs(file)).map((cells) => cells.team)).toEqual(["Sales", "Sales", undefined]);
  });

  test("is read from the first sheet that has the headings", async () => {
    const file = await writeXlsxFile([
      { sheet: "Notes", data: [["Read me first"]] },
      { sheet: "Staff", data: [[null], [null, "Name", "Email"], [null, ZOE.name, ZOE.email]] },
    ]).toBuffer();
    expect((await readPeople(file)).rows).toMatchObject([{ rowNumber: 3, cells: ZOE }]);
  });

  test("that unpacks to more than 100 MB is refused", async () => {
    const file = await buildWorkbook(" ".repeat(LIMITS.importUnpackedBytes));
    await expect(readPeople(file)).rejects.toThrow("at most 100 MB unpacked");
  });

  test("whose cells repeat a shared string beyond 100 MB is refused", async () => {
    const rows = buildTextRow("Email") + `<row><c t="s"><v>0</v></c></row>`.repeat(5000);
    const file = await buildWorkbook(rows, `<si><t>${"a".repeat(30_000)}</t></si>`);
    await expect(readPeople(file)).rejects.toThrow("at most 100 MB unpacked");
  });

  test("that is truncated is refused as damaged", async () => {
    const file = await buildWorkbook(buildTextRow("Email"));
    await expect(readPeople(file.subarray(0, 200))).rejects.toThrow("damaged");
  });
});
