import { readReport } from "@quarterbeat/domain/mail/readReport";
import { expect, test } from "vitest";

import { parseMail } from "../parseMail";
import { EXPECTED, FLOWED_SAMPLE, HTML_SAMPLES, TEXT_SAMPLES } from "./clientSamples";

const HEADINGS = ["progress", "plans", "problems"].map((name) => ({ name, section: name }));

const mailOf = (type, body) =>
  Buffer.concat([Buffer.from(`From: ann@example.test\r\nContent-Type: ${type}\r\n\r\n`), Buffer.from(body)]);

async function read(type, content) {
  const { body } = await parseMail(mailOf(type, content));
  return readReport(body, HEADINGS, "Ann Lee").lines.map(({ section, text }) => `${section}: ${text}`);
}

test.each(Object.entries(HTML_SAMPLES))("HTML from %s is read", async (_client, html) => {
  expect(await read("text/html; charset=utf-8", html)).toEqual(EXPECTED);
});

test.each(Object.entries(TEXT_SAMPLES))("plain text from %s is read", async (_client, text) => {
  expect(await read("text/plain; charset=utf-8", text.replaceAll("\n", "\r\n"))).toEqual(EXPECTED);
});

test("flowed text from Thunderbird is read", async () => {
  expect(await read("text/plain; charset=utf-8; format=flowed", FLOWED_SAMPLE)).toEqual(EXPECTED);
});

test("HTML is read in place of its plain twin, and also alone beside a picture", async () => {
  const parts = (...each) => `${each.map((part) => `--b\r\nContent-Type: ${part}\r\n`).join("")}--b--`;
  const html = `text/html\r\n\r\n${HTML_SAMPLES.Gmail}`;
  expect(
    await read("multipart/alternative; boundary=b", parts("text/plain\r\n\r\nPlans: twin", html)),
  ).toEqual(EXPECTED);
  expect(await read("multipart/related; boundary=b", parts(html, "image/png\r\n\r\nPlans: pixels"))).toEqual(
    EXPECTED,
  );
});

test.each([
  ["windows-1252", "Caf=E9 for =8050", "Café for €50"],
  ["koi8-r", "=EF=D4=DE=A3=D4", "Отчёт"],
  ["iso-2022-jp", "=1B$B2q5D=1B(B", "会議"],
])("text in %s is read", async (charset, encoded, text) => {
  const type = `text/plain; charset=${charset}\r\nContent-Transfer-Encoding: quoted-printable`;
  expect(await read(type, `Plans: ${encoded}`)).toEqual([`plans: ${text}`]);
});

test.each([
  "Sent from the warehouse all 40 orders",
  "Sent from the mail room all 40 letters",
  "Thanks to Bob for the review",
  "Best practices guide",
  "On 5 March 2027 we launch",
  "From: 10 to 20 customers",
  "Ann Lee's onboarding",
  "-5% churn",
  "1.5x faster",
  "Budget: approved",
])("“%s” is an item, and so is what follows it", async (line) => {
  expect(
    await read("text/plain", `Progress:\n${line}\nNext\n---\n- Plans: agreed with Bob\nPlans:\nLast`),
  ).toEqual([`progress: ${line}`, "progress: Next", "progress: Plans: agreed with Bob", "plans: Last"]);
});

test("headings can be the first level of an outline", async () => {
  const html = "<ol><li>✅ Progress<ul><li>[x] One</li></ul></li><li>Plans: Two</li></ol>";
  expect(await read("text/html", html)).toEqual(["progress: One", "plans: Two"]);
});

// A pattern that backtracks would take minutes on these, and so run into the test's time limit.
test.each([
  " ",
  "-",
  "*",
  "_",
  "a",
  ":",
  "\n",
  "on 2027 wrote ",
  "on 2027\n",
  `on ${"@".repeat(290)}\n${`${"wrote ".repeat(49)}\n`.repeat(2)}`,
  "from: ",
  "<div>",
  "<b>",
  "</p>",
  "<",
  "&#",
  "<a b=",
])("a mail that repeats one piece (number %#) is read to an end", async (piece) => {
  for (const [type, start] of [
    ["text/plain", "Plans: One\n\n"],
    ["text/html", "<p>Plans: One</p>"],
  ])
    expect((await read(type, `${start}${piece.repeat(900_000 / piece.length)}!x`))[0]).toBe("plans: One");
});

test("a mail that is too long or too deep to read whole says so", async () => {
  const isCut = async (type, content) => (await parseMail(mailOf(type, content))).body.isCut;
  const bulk = `--b\r\nContent-Type: text/plain\r\n\r\n${"word\r\n".repeat(300_000)}`;
  const withBulk = `${bulk}--b\r\nContent-Type: text/html\r\n\r\nPlans: One\r\n--b--`;
  expect(await isCut("multipart/alternative; boundary=b", withBulk)).toBe(false);
  expect(await read("multipart/alternative; boundary=b", withBulk)).toEqual(["plans: One"]);
  expect(await isCut("text/html", `Plans: One${"<div>".repeat(600)}Two`)).toBe(true);
  expect(await isCut("text/plain", "word ".repeat(300_000))).toBe(true);
});
