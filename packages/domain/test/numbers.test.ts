import fc from "fast-check";
import { expect, test } from "vitest";

import { formatUnambiguousNumber, parseQuantity, readNumber } from "../goal/numbers";

const listValues = (input) => [
  ...new Set(Object.values(parseQuantity(input).values).filter((value) => value !== null)),
];

test.each([
  ["45%", 45, "%"],
  ["99,5 %", 99.5, "%"],
  ["$1,200.50", 1200.5, "$"],
  ["-$5", -5, "$"],
  ["$-5", -5, "$"],
  ["($1,200.50)", -1200.5, "$"],
  ["1 200,5", 1200.5, ""],
  ["1\u202f200,5 €", 1200.5, "€"],
  ["CHF 1’200.50", 1200.5, "CHF"],
  ["12,34,567", 1_234_567, ""],
  ["€1.1M", 1_100_000, "€"],
  ["50k users", 50_000, "users"],
  ["5km", 5, "km"],
  ["25 min", 25, "min"],
  ["1.2E+06", 1_200_000, ""],
])("%j has the single value %d and the unit %j", (input, value, unit) => {
  expect(listValues(input)).toEqual([value]);
  expect(parseQuantity(input).unit).toBe(unit);
});

test.each(["1,250", "1.250"])("%j has two values", (input) => {
  expect(listValues(input).sort()).toEqual([1.25, 1250]);
});

test.each(["10-20", "3/4", "Q1", "<5", "5-", "--5", "1 2", "$5m", "2027-01-01", "#REF!"])(
  "%j is not a quantity",
  (input) => {
    expect(parseQuantity(input)).toBeNull();
  },
);

test("the decimal separator settles an ambiguous number in a field", () => {
  expect([readNumber("99,995", ","), readNumber("99,995", ".")]).toEqual([99.995, 99_995]);
});

test("a formatted number parses to exactly its own value", () => {
  const thousandths = fc.integer({ min: -2e6, max: 2e6 }).map((integer) => integer / 1000);
  const doubles = fc.double({ min: -1e15, max: 1e15, noNaN: true }).filter((value) => value !== 0);
  fc.assert(
    fc.property(fc.oneof(thousandths, doubles), (value) => {
      expect(listValues(formatUnambiguousNumber(value))).toEqual([value]);
    }),
  );
});
