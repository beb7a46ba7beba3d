import { describe, expect, test } from "vitest";

import { parseMail } from "../parseMail";
import { EXPECTED, FLOWED_SAMPLE, HTML_SAMPLES, TEXT_SAMPLES } from "./clientSamples";
import { buildMultipartMail, buildRawMail, readItems } from "./readItems";

const readText = (text) => readItems(buildRawMail("text/plain; charset=utf-8", text));
const readHtml = (html) => readItems(buildRawMail("text/html; charset=utf-8", html));

describe("formats", () => {
  test.each(Object.entries(HTML_SAMPLES))("reads HTML from %s", async (_client, html) => {
    expect(await readHtml(html)).toEqual(EXPECTED);
  });

  test.each(Object.entries(TEXT_SAMPLES))("reads plain text from %s", async (_client, text) => {
    expect(await readText(text.replaceAll("\n", "\r\n"))).toEqual(EXPECTED);
  });

  test("reads flowed text from Thunderbird", async () => {
    const raw = buildRawMail("text/plain; charset=utf-8; format=flowed", FLOWED_SAMPLE);
    expect(await readItems(raw)).toEqual(EXPECTED);
  });

  test("prefers the HTML alternative to the plain one", async () => {
    const raw = buildMultipartMail("alternative", {
      "text/plain": "Plans: Plain",
      "text/html": "Plans: Rich",
    });
    expect(await readItems(raw)).toEqual(["plans: Rich"]);
  });

  test("reads HTML whose only sibling part is an image", async () => {
    const raw = buildMultipartMail("related", { "text/html": "Plans: Rich", "image/png": "Plans: Pixels" });
    expect(await readItems(raw)).toEqual(["plans: Rich"]);
  });

  test.each([
    ["windows-1252", "Caf=E9 for =8050", "Café for €50"],
    ["koi8-r", "=EF=D4=DE=A3=D4", "Отчёт"],
    ["iso-2022-jp", "=1B$B2q5D=1B(B", "会議"],
  ])("decodes %s", async (charset, encoded, expected) => {
    const contentType = `text/plain; charset=${charset}\r\nContent-Transfer-Encoding: quoted-printable`;
    expect(await readItems(buildRawMail(contentType, `Plans: ${encoded}`))).toEqual([`plans: ${expected}`]);
  });
});

describe("headings", () => {
  test.each([
    ["an outline", "<ol><li>✅ Progress<ul><li>[x] One</li></ul></li><li>Plans: Two</li></ol>"],
    ["a numbered outline with plain items", "1. Progress<br><br>One<br><br>2. Plans<br><br>Two"],
    ["a table", "<table><tr><th>Progress</th><td>One</td></tr><tr><th>Plans:</th><td>Two</td></tr></table>"],
    ["lines with a dash", "Progress - One<br>Plans – Two"],
    ["sections divided by two hyphens", "Progress:<br>One<br>--<br>Plans:<br>Two"],
  ])("are found in %s", async (_layout, html) => {
    expect(await readHtml(html)).toEqual(["progress: One", "plans: Two"]);
  });

  test("a bulleted line that starts with a heading's name is an item", async () => {
    expect(await readText("Progress:\n- Plans: agreed with Bob")).toEqual([
      "progress: Plans: agreed with Bob",
    ]);
  });
});

describe("items", () => {
  test.each([
    "Sent from the warehouse all 40 orders",
    "Sent from the mail room all 40 letters",
    "This email campaign reached the intended audience",
    "Thanks to Bob for the review",
    "Best practices guide",
    "On 5 March 2027 we launch",
    "From: 10 to 20 customers",
    "Contact: Bob <bob@example.test>",
    "Ann Lee's onboarding",
    "-5% churn",
    ">50% of users migrated",
    "1.5x faster",
  ])("“%s” is an item and does not end its section", async (line) => {
    expect(await readText(`Progress:\n${line}\nNext`)).toEqual([`progress: ${line}`, "progress: Next"]);
  });

  test.each(["*", "・", "🔹 ", "✅ ", "(1) ", "a) ", "- [ ] "])(
    "the bullet %j is removed",
    async (bullet) => {
      expect(await readText(`Plans:\n${bullet}One`)).toEqual(["plans: One"]);
    },
  );

  test("a paragraph between a list and the next heading is an item", async () => {
    expect(await readText("Progress:\n- One\n\nTwo\n---\nPlans:\n- Three")).toEqual([
      "progress: One",
      "progress: Two",
      "plans: Three",
    ]);
  });

  test("an unmarked signature after the last list is not an item", async () => {
    expect(await readText("Plans:\n- One\n\nAnnie L., PhD\nHead of Product")).toEqual(["plans: One"]);
  });

  test.each([
    "Thanks so much!\nAnnie",
    "See you Monday,\nAnnie",
    "P.S. Lunch is on me",
    "Ann Lee | Product\nAcme",
  ])("the sign-off %j is not an item", async (signOff) => {
    expect(await readText(`Plans:\nOne\n\n${signOff}`)).toEqual(["plans: One"]);
  });

  test.each([
    "Feladó: Quarterbeat <okr@example.test>\nDátum: 2027. február 12. 15:00\nCímzett: Ann Lee",
    "-------- Välitetty viesti --------\nAihe: Report\nPäiväys: 12.2.2027\nLähettäjä: <okr@example.test>",
    "----- Message transmis ----- De : Quarterbeat <okr@example.test>À : Ann Lee",
    "12.02.2027, 15:00 пользователь Quarterbeat <\nokr@example.test> написал:",
  ])("unmarked history below %j is not read", async (historyStart) => {
    expect(await readText(`Plans: One\n${historyStart}\n\nPlans:\nOld`)).toEqual(["plans: One"]);
  });
});

describe("limits", () => {
  const LONG_TEXT = `${"word ".repeat(100)}\r\n`.repeat(3000);
  const isTruncated = async (raw) => (await parseMail(raw)).body.isTruncated;

  test("text over the size limit is marked as truncated", async () => {
    expect(await isTruncated(buildRawMail("text/plain", LONG_TEXT))).toBe(true);
  });

  test("HTML over the depth limit is marked as truncated", async () => {
    expect(await isTruncated(buildRawMail("text/html", `Plans: One${"<div>".repeat(600)}Two`))).toBe(true);
  });

  test("an oversized alternative that is not read does not mark the mail as truncated", async () => {
    const raw = buildMultipartMail("alternative", { "text/plain": LONG_TEXT, "text/html": "Plans: One" });
    expect(await isTruncated(raw)).toBe(false);
  });
});
