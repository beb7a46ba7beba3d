import { expect, test } from "vitest";

import { parseQuarters } from "../import/parseQuarters";

test.each([
  "2027-Q2",
  "2027 q2",
  "Q2 2027",
  "Q2/27",
  "2Q27",
  "Quarter 2, 2027",
  "2027-05-17",
  "2027-05-17T09:30:00Z",
  "17/05/2027",
  "5/17/27",
  "04/05/2027",
  "01.04.2027",
  "17-MAY-2027",
  "April 1st, 2027",
  "April 2027",
  "46524",
])("%j is the second quarter of 2027", (input) => {
  expect(parseQuarters(input, 1)).toEqual(["2027-Q2"]);
});

test("a date follows the company's start month", () => {
  expect(parseQuarters("15 February 2027", 4)).toEqual(["2026-Q4"]);
});

test("a date whose day and month can be swapped gives both quarters", () => {
  expect(parseQuarters("01/04/2027", 1)).toEqual(["2027-Q2", "2027-Q1"]);
});

test.each(["Q2", "2027", "Q5 2027", "31/02/2027", "soon"])("%j is no quarter", (input) => {
  expect(parseQuarters(input, 1)).toEqual([]);
});
