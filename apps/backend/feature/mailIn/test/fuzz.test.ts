import fc from "fast-check";
import { expect, test } from "vitest";

import { importUnderMemoryCap } from "../../../test/support/memoryCap";
import { HTML_SAMPLES, TEXT_SAMPLES } from "./clientSamples";
import { buildRawMail } from "./readItems";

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
