import { DAY } from "@quarterbeat/domain/time/instant";
import { addWeeks } from "@quarterbeat/domain/time/week";
import { expect, test } from "vitest";

import { ok, outcome } from "../../../test/support/client";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { THIS_WEEK } from "../../../test/support/testServer";

const server = serverForTests();
const weeks = (first, last) => ({
  firstWeek: addWeeks(THIS_WEEK, first),
  lastWeek: addWeeks(THIS_WEEK, last),
});
const mark = (person, period, away = true) => person.patch(`/people/${person.id}/away`, { ...period, away });

test("an away week is never late, and a run of them can be split", async () => {
  const { admin } = await createCompany(server);
  await ok(mark(admin, weeks(0, 3)));
  expect((await ok(mark(admin, weeks(1, 1), false))).periods).toEqual([weeks(0, 0), weeks(2, 3)]);
  server.clock.advance(14 * DAY);
  expect((await admin.week()).quarterReports.slice(6, 8)).toMatchObject([
    { state: "draft", away: true, expected: false },
    { state: "late", away: false },
  ]);
});

test("a locked week can be neither marked nor unmarked, and a run has an order and an end", async () => {
  const { admin } = await createCompany(server);
  expect(await outcome(mark(admin, weeks(-1, 0)))).toBe("200");
  for (const away of [true, false])
    expect(await outcome(mark(admin, weeks(-2, 0), away))).toBe("409 week_locked");
  for (const period of [weeks(2, 1), weeks(0, 500)])
    expect(await outcome(mark(admin, period))).toBe("400 invalid_input");
});
