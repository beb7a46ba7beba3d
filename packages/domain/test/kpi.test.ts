import { expect, test } from "vitest";

import { isKpiStale } from "../goal/kpi";

test.each([
  ["2027-02-15", false],
  ["2027-02-08", false],
  ["2027-02-01", true],
  [undefined, false],
])("in the week of 2027-02-15, a latest value from %s gives stale = %s", (latestWeek, expected) => {
  expect(isKpiStale(latestWeek, "2027-02-15")).toBe(expected);
});
