import dayjs from "dayjs";
import timezone from "dayjs/plugin/timezone.js";
import fc from "fast-check";
import { expect, test } from "vitest";

import { addDays, dateAt, isTimezone } from "../time/calendar";
import { addTime, DAY, timeOfTap } from "../time/instant";
import { addQuarters, quarterDates, quarterOf, weeksOfQuarter } from "../time/quarter";
import { addWeeks, isWeekLocked, isWeekWritable, sundayOf, weekAt, weekOf, weeksBetween } from "../time/week";

dayjs.extend(timezone);

const dates = fc.integer({ min: 0, max: 20 * 365 }).map((days) => addDays("2020-01-01", days));
const zones = fc.constantFrom(
  ...["UTC", "Pacific/Auckland", "Pacific/Kiritimati", "Pacific/Pago_Pago", "Asia/Kolkata", "Asia/Kathmandu"],
  ...["America/Los_Angeles", "America/Santiago", "Europe/Berlin", "Australia/Lord_Howe", "Africa/Casablanca"],
);
const months = fc.integer({ min: 1, max: 12 });

test("every date lies in the week of the Monday on or before it", () => {
  fc.assert(
    fc.property(dates, (date) => {
      const week = weekOf(date);
      expect(new Date(week).getUTCDay()).toBe(1);
      expect(week <= date && date <= sundayOf(week)).toBe(true);
    }),
  );
});

test("a week turns exactly at Monday 00:00 in the person's zone, through clock changes and year ends", () => {
  fc.assert(
    fc.property(dates.map(weekOf), zones, (week, zone) => {
      const midnight = dayjs.tz(week, zone).toISOString();
      expect(weekAt(midnight, zone)).toBe(week);
      expect(weekAt(addTime(midnight, -1), zone)).toBe(addWeeks(week, -1));
    }),
    {
      numRuns: 1500,
      examples: [
        ["2027-03-15", "America/Los_Angeles"],
        ["2027-04-05", "Pacific/Auckland"],
        ["2029-01-01", "Pacific/Kiritimati"],
      ],
    },
  );
});

test("counting weeks undoes adding them", () => {
  fc.assert(
    fc.property(dates.map(weekOf), fc.integer({ min: -300, max: 300 }), (week, count) => {
      expect(weeksBetween(week, addWeeks(week, count))).toBe(count);
    }),
  );
});

test("one instant is on different days in different zones", () => {
  expect(dateAt("2026-12-31T12:00:00.000Z", "Pacific/Auckland")).toBe("2027-01-01");
  expect(dateAt("2027-01-01T05:00:00.000Z", "America/Los_Angeles")).toBe("2026-12-31");
});

test("only named zones are time zones", () => {
  expect(["Europe/Berlin", "UTC", "Mars/Olympus", "+01:00", ""].map(isTimezone)).toEqual([
    true,
    true,
    false,
    false,
    false,
  ]);
});

test("last week, this week and next week are writable, and older ones are locked", () => {
  const around = [-2, -1, 0, 1, 2].map((offset) => addWeeks("2027-01-04", offset));
  expect(around.map((week) => isWeekWritable(week, "2027-01-04"))).toEqual([false, true, true, true, false]);
  expect(around.map((week) => isWeekLocked(week, "2027-01-04"))).toEqual([true, false, false, false, false]);
});

test("a tap counts for 7 days, and never from the future", () => {
  const now = "2027-02-17T10:00:00.000Z";
  expect(timeOfTap(addTime(now, -7 * DAY), now)).toBe("2027-02-10T10:00:00.000Z");
  for (const claimed of [addTime(now, -7 * DAY - 1), addTime(now, 1), undefined])
    expect(timeOfTap(claimed, now)).toBe(now);
});

test("a quarter takes the year in which its business year began", () => {
  expect(quarterOf("2027-02-15", 4)).toBe("2026-Q4");
  expect(quarterOf("2027-02-15", 1)).toBe("2027-Q1");
  expect(quarterDates("2027-Q1", 12)).toEqual({ first: "2027-12-01", last: "2028-02-29" });
});

test("quarters have 12 to 14 weeks, and share all weeks out between them", () => {
  fc.assert(
    fc.property(dates.map(weekOf), months, (week, month) => {
      const quarter = quarterOf(week, month);
      const weeks = weeksOfQuarter(quarter, month);
      expect(weeks).toContain(week);
      expect([12, 13, 14]).toContain(weeks.length);
      expect(weeksOfQuarter(addQuarters(quarter, 1), month)[0]).toBe(addWeeks(weeks.at(-1), 1));
    }),
  );
});
