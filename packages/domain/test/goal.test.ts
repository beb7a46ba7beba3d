import fc from "fast-check";
import { expect, test } from "vitest";

import { difference, readNumber } from "../goal/numbers";
import { forecastOf, paceOf, quarterTime } from "../goal/pace";
import { keyResultProgress } from "../goal/progress";

test.each([
  [0, 200, "up", 50, 0.25],
  [200, 0, "up", 100, 0.5],
  [-10, 10, "up", 0, 0.5],
  [0, 10, "up", 25, 1],
  [0, 10, "up", -5, 0],
  [200, 0, "up", 200, 0],
  [5, 5, "up", 5, 1],
  [5, 5, "up", 4, 0],
  [0, 0, "down", 0, 1],
  [0, 0, "down", 1, 0],
])("from %d to %d (%s), %d is a progress of %d", (startValue, targetValue, direction, value, progress) => {
  expect(keyResultProgress({ startValue, targetValue, direction }, value)).toBe(progress);
});

test("progress is always between 0 and 1", () => {
  const value = fc.double({ min: -1e15, max: 1e15, noNaN: true });
  fc.assert(
    fc.property(value, value, value, (startValue, targetValue, current) => {
      const progress = keyResultProgress({ startValue, targetValue, direction: "up" }, current);
      expect(progress >= 0 && progress <= 1).toBe(true);
    }),
  );
});

test.each([
  [0.61, "on_track"],
  [0.6, "at_risk"],
  [0.45, "at_risk"],
  [0.44, "off_track"],
])("with 70 points of the quarter gone, %d is %s", (progress, pace) => {
  expect(paceOf(progress, 0.7)).toBe(pace);
});

test("one hopeful call does not cover for an objective's other key results", () => {
  expect(paceOf(0, 0.7, ["on_track"])).toBe("on_track");
  expect(paceOf(0, 0.7, ["on_track", null])).toBe("off_track");
  expect(paceOf(1, 0.7, ["at_risk", null])).toBe("at_risk");
});

test("the forecast starts in week 3, and stops at 100%", () => {
  const on = (date) => quarterTime("2027-Q1", 1, `${date}T12:00:00.000Z`, "UTC");
  expect(forecastOf(0.1, on("2027-01-17"))).toBeNull();
  expect(forecastOf(0.1, on("2027-01-18"))).toBe(0.5);
  expect(forecastOf(0.3, on("2027-01-18"))).toBe(1);
  expect([on("2026-12-01").shareGone, on("2027-05-01").shareGone]).toEqual([0, 1]);
});

test.each([
  ["99.75", 99.75],
  ["99,75", 99.75],
  ["0,125", 0.125],
  [",5", 0.5],
  [" −3 ", -3],
  ["1,250", 1250],
  ["1.250", 1.25],
  ["1,234,567.5", 1_234_567.5],
  ["1.234.567,5", 1_234_567.5],
  ["12 000", 12_000],
  ...["", "-", "abc", "1,2,3", "12abc", "0x10", "Infinity"].map((typed) => [typed, null]),
])("%j is read as %d", (typed, value) => {
  expect(readNumber(typed)).toBe(value);
});

test("a difference has no binary noise", () => {
  expect([difference(99.8, 99.9), difference(0.3, 0.1), difference(184_300.1, 184_300.3)]).toEqual([
    0.1, -0.2, 0.2,
  ]);
});
