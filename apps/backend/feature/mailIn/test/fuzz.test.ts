import { LIMITS } from "@quarterbeat/domain/limits";
import fc from "fast-check";
import { expect, test } from "vitest";

import { importUnderMemoryCap } from "../../../test/support/memoryCap";
import { HTML_SAMPLES, TEXT_SAMPLES } from "./clientSamples";
import { buildMultipartMail, buildRawMail } from "./readItems";

const STORABLE_ITEM = /^\w+: [^\p{Cc}\p{Cs}]+$/u;

const importReader = () => importUnderMemoryCap(new URL("./readItems.ts", import.meta.url), "readItems");

const sampleFragments = [...Object.values(HTML_SAMPLES), ...Object.values(TEXT_SAMPLES)].flatMap((sample) =>
  sample.split(/(?=[<\n])/),
);
const bodyFragment = fc.oneof(
  fc.constantFrom(...sampleFragments),
  fc.constantFrom("\nPlans:\n", "<p>Plans:</p>", "&#0;", "&#xd800;", "\0"),
  fc.string({ unit: "binary" }),
);
const body = fc.array(bodyFragment, { size: "large" }).map((fragments) => fragments.join(""));
const textType = fc.constantFrom(
  "text/html",
  "text/plain",
  "text/plain; format=flowed",
  "text/plain; charset=utf-16",
  "text/html; charset=none",
);

test("any mix of body fragments gives items that PostgreSQL can store", async () => {
  const readItems = importReader();
  await fc.assert(
    fc.asyncProperty(textType, body, async (contentType, content) => {
      for (const item of await readItems(buildRawMail(contentType, content)))
        expect(item).toMatch(STORABLE_ITEM);
    }),
    { numRuns: 300 },
  );
});

const mimeLine = fc.oneof(
  fc.constantFrom(
    "",
    "--b",
    "--b--",
    "--b\r\nContent-Type: text/html\r\n\r\nPlans: One",
    "Content-Type: multipart/mixed; boundary=b",
    "Content-Type: multipart/alternative",
    "Content-Type: message/rfc822",
    "Content-Type: text/plain; charset=iso-2022-jp; format=flowed; delsp=yes",
    "Content-Transfer-Encoding: base64",
    "Content-Transfer-Encoding: quoted-printable",
    "Content-Disposition: attachment; filename*0*=utf-8''%E2%",
    "From: =?utf-16?B?2AA=?= <a@b>, group: (c;",
    "References: <report-0000-99-99.a@b>",
    "Date: 31 Feb 275761",
    "Plans: =00=FF=",
  ),
  fc.string({ unit: "binary" }),
);

test("any mix of MIME headers and boundaries gives items that PostgreSQL can store", async () => {
  const readItems = importReader();
  await fc.assert(
    fc.asyncProperty(fc.array(mimeLine, { size: "large" }), async (lines) => {
      const raw = Buffer.from(["Content-Type: multipart/mixed; boundary=b", ...lines].join("\r\n"));
      for (const item of await readItems(raw)) expect(item).toMatch(STORABLE_ITEM);
    }),
    { numRuns: 300 },
  );
});

const REPEATED_FRAGMENTS = [
  ...[" ", "-", "*", "_", "a", "@", ":", "<", "&#", "<div>", "<b>", "</p>", "<td>", "<a b=", "a<http:"],
  ...["on 2027 wrote ", "from: ", "a: 2027 1:00 <a@b>\n", `--- ${"<@".repeat(140)}\n`],
  `on ${"@".repeat(290)}\n${`${"wrote ".repeat(49)}\n`.repeat(2)}`,
];

// A pattern with quadratic backtracking takes minutes on these inputs, which exceeds the test timeout.
test.each([
  ["text/plain", "Plans: One\n\n"],
  ["text/html", "<p>Plans: One</p>"],
])("%s that repeats one fragment up to the text limit is parsed", async (contentType, report) => {
  const readItems = importReader();
  for (const fragment of REPEATED_FRAGMENTS) {
    const repeated = fragment.repeat((0.9 * LIMITS.mailTextBytes) / fragment.length);
    const items = await readItems(buildRawMail(contentType, `${report}${repeated}!x`));
    expect(items[0], fragment).toBe("plans: One");
  }
});

test.each(["application/pdf", "text/plain"])(
  "a part of type %s and the maximum size is parsed",
  async (type) => {
    const readItems = importReader();
    const line = `${"A".repeat(998)}\r\n`;
    const largeBody = line.repeat(LIMITS.mailBytes / line.length);
    const raw = buildMultipartMail("alternative", { "text/html": "Plans: One", [type]: largeBody });
    expect(await readItems(raw)).toEqual(["plans: One"]);
  },
);
