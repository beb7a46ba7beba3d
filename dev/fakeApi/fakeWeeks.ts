import { orNotFound, Refusal } from "@quarterbeat/backend/error";
import type { User } from "@quarterbeat/contract/account";
import type { Item } from "@quarterbeat/contract/item";
import {
  answerParamSchema,
  answerPulseSchema,
  type PulseAnswer,
  type PulseEntry,
} from "@quarterbeat/contract/pulse";
import {
  type PersonWeek,
  personWeekParamSchema,
  submitWeekSchema,
  weekParamSchema,
} from "@quarterbeat/contract/week";
import type { UserId } from "@quarterbeat/domain/ids";
import { isNextWeeksPlan, showsIn } from "@quarterbeat/domain/item/item";
import { measureWeek } from "@quarterbeat/domain/item/measures";
import { pulseAverage } from "@quarterbeat/domain/pulse/pulse";
import { type Report, toReport } from "@quarterbeat/domain/report/report";
import { type Instant, timeOfTap } from "@quarterbeat/domain/time/instant";
import { quarterOf, weeksOfQuarter } from "@quarterbeat/domain/time/quarter";
import { addWeeks, type WeekStart, weekAt } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";
import { Hono } from "hono";

import { CATEGORIES, COMPANY, QUESTION_ID, TEAM } from "./company";
import { type Caller, type FakeEnv, valid } from "./request";

export type FakePerson = {
  user: User;
  password: string;
  joinedIn: WeekStart;
  submissions: Map<WeekStart, Instant>;
  answers: Map<WeekStart, { stars: number; at: Instant }>;
};

function reportOf({ user, joinedIn, submissions }: FakePerson, weekStart: WeekStart, now: Instant): Report {
  const submittedAt = submissions.get(weekStart) ?? null;
  const submittedLate = submittedAt !== null && weekAt(submittedAt, user.timezone) > weekStart;
  const facts = { weekStart, submittedAt, submittedLate, reporting: weekStart >= joinedIn, away: false };
  return toReport(facts, weekAt(now, user.timezone));
}

export function makeFakeWeeks(
  people: FakePerson[],
  itemsAsOf: (week: WeekStart, caller: Caller) => Item[],
): Hono<FakeEnv> {
  const find = (id: UserId): FakePerson => orNotFound(people.find(({ user }) => user.id === id));

  function pulseOf(person: FakePerson, week: WeekStart): PulseEntry {
    const given = people.flatMap(({ answers }) => answers.get(week)?.stars ?? []);
    return {
      questionId: QUESTION_ID,
      text: t("pulse.builtInQuestion"),
      kind: "stars",
      isHappiness: true,
      active: true,
      stars: person.answers.get(week)?.stars ?? null,
      answer: null,
      team: pulseAverage(
        { answers: given.length, stars: given.reduce((sum, stars) => sum + stars, 0) },
        false,
      ),
    };
  }

  function weekOf(person: FakePerson, week: WeekStart, caller: Caller): PersonWeek {
    const { id, name, timezone } = person.user;
    const { quarterStartMonth } = COMPANY;
    const report = (weekStart: WeekStart): Report => reportOf(person, weekStart, caller.now);
    const items = itemsAsOf(week, caller).filter(
      (item) => item.userId === id && (showsIn(item, week) || isNextWeeksPlan(item, week)),
    );
    const isOwn = id === caller.user.id;
    return {
      weekStart: week,
      person: { id, name, timezone, teamId: TEAM.id },
      report: report(week),
      quarterReports: weeksOfQuarter(quarterOf(week, quarterStartMonth), quarterStartMonth).map(report),
      lastWeekReport: report(addWeeks(caller.currentWeek, -1)),
      categories: CATEGORIES,
      items,
      pulse: isOwn ? [pulseOf(person, week)] : [],
      measures: isOwn ? measureWeek(items, week, caller.today) : null,
    };
  }

  return new Hono<FakeEnv>()
    .get("/weeks/:weekStart/people/:userId", (c) => {
      const { userId, weekStart } = valid(personWeekParamSchema, c.req.param());
      return c.json(weekOf(find(userId), weekStart, c.var.caller));
    })
    .post("/weeks/:weekStart/submit", async (c) => {
      const { user, now } = c.var.caller;
      const { weekStart } = valid(weekParamSchema, c.req.param());
      const at = timeOfTap(valid(submitWeekSchema, await c.req.json()).at, now);
      if (weekAt(at, user.timezone) < weekStart) throw new Refusal("week_locked", t("week.errors.notBegun"));
      const person = find(user.id);
      if (!person.submissions.has(weekStart)) person.submissions.set(weekStart, at);
      return c.json(reportOf(person, weekStart, now));
    })
    .put("/weeks/:weekStart/pulse/:questionId", async (c) => {
      const { user, now } = c.var.caller;
      const { weekStart, questionId } = valid(answerParamSchema, c.req.param());
      const { stars, at: tappedAt } = valid(answerPulseSchema.required({ stars: true }), await c.req.json());
      const at = timeOfTap(tappedAt, now);
      orNotFound(questionId === QUESTION_ID);
      if (weekAt(at, user.timezone) !== weekStart) throw new Refusal("week_locked", t("pulse.errors.closed"));
      const { answers } = find(user.id);
      if (at >= (answers.get(weekStart)?.at ?? at)) answers.set(weekStart, { stars, at });
      return c.json({ weekStart, questionId, stars, answer: null } satisfies PulseAnswer);
    });
}
