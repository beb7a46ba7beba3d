import fc from "fast-check";
import { expect, test } from "vitest";

import { computeAxisTicks } from "../axisTicks";

test.each([
  { values: [0.1, 0.4], expected: ["0.1", "0.2", "0.3", "0.4"] },
  { values: [0, 0], expected: ["0", "0.5", "1"] },
  { values: [-8, 12], expected: ["-10", "-5", "0", "5", "10", "15"] },
  { values: [400_000, 1_400_000], expected: ["0", "500k", "1M", "1.5M"] },
])("$values gets the axis labels $expected", ({ values, expected }) => {
  expect(computeAxisTicks(values).map(({ label }) => label)).toEqual(expected);
});

test("the axis covers every value", () => {
  fc.assert(
    fc.property(fc.array(fc.integer(), { minLength: 1 }), (values) => {
      const tickValues = computeAxisTicks(values).map(({ value }) => value);
      expect(Math.min(...tickValues)).toBeLessThanOrEqual(Math.min(...values));
      expect(Math.max(...tickValues)).toBeGreaterThanOrEqual(Math.max(...values));
    }),
  );
});
