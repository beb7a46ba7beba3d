import type { PersonsWeek, Shortlist } from "@quarterbeat/contract/weeklyReport";
import type { UserId } from "@quarterbeat/domain/ids";
import { toReport } from "@quarterbeat/domain/report/report";
import type { Instant } from "@quarterbeat/domain/time/instant";
import { addWeeks, weekAt } from "@quarterbeat/domain/time/week";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { items } from "@quarterbeat/drizzle/itemSchema";
import { awayWeeks, reportingSpans } from "@quarterbeat/drizzle/organisationSchema";
import { categories } from "@quarterbeat/drizzle/reportFormSchema";
import { itemTallies, personTallies } from "@quarterbeat/drizzle/tallySchema";
import { submissions } from "@quarterbeat/drizzle/weekSchema";
import { and, eq, inArray, not } from "drizzle-orm";
import { groupBy } from "es-toolkit";

import { isAnyOf } from "../../infra/database/conditions";
import type { Database } from "../../infra/database/database";
import { byName } from "../../query/byName";
import { whereShownBetween } from "../../query/itemQuery";
import { personColumns } from "../../query/personColumns";
import { isSameWeek, reportFactColumns, whereNotOrphaned, whereSpanCovers } from "../../query/reportFacts";
import { whereTallyOf } from "../tally/recountWeek";
import { type ReportedItem, toLists } from "./itemLists";
import { type ReportScope, toShortlist, whereTeamIn, whereWrittenIn } from "./reportScope";

/** With more people than this, a report sums up teams instead. */
export const MOST_PEOPLE = 50;

export function makePersonsWeekRepository(db: Database) {
  /** Those who wrote in the scope or submitted in it. The rest are only missing. */
  function listPeople(scope: ReportScope) {
    const week = { companyId: scope.reader.companyId, weekStart: scope.week };
    const theirWeek = { ...week, userId: users.id };
    const submitters = db
      .select({ id: personTallies.userId })
      .from(personTallies)
      .where(
        and(
          whereTallyOf(personTallies, week),
          whereTeamIn(scope, personTallies.teamId),
          personTallies.submitted,
        ),
      );
    const authors = db
      .select({ id: itemTallies.userId })
      .from(itemTallies)
      .where(and(whereTallyOf(itemTallies, week), whereWrittenIn(scope, itemTallies)));
    return db
      .select({ person: personColumns, timezone: users.timezone, ...reportFactColumns })
      .from(users)
      .leftJoin(
        reportingSpans,
        and(
          eq(reportingSpans.companyId, week.companyId),
          eq(reportingSpans.userId, users.id),
          whereSpanCovers(scope.week),
          whereTeamIn(scope, reportingSpans.teamId),
        ),
      )
      .leftJoin(submissions, isSameWeek(submissions, theirWeek))
      .leftJoin(awayWeeks, isSameWeek(awayWeeks, theirWeek))
      .where(inArray(users.id, submitters.union(authors)))
      .orderBy(byName)
      .limit(MOST_PEOPLE + 1);
  }

  function listItems(scope: ReportScope, userIds: UserId[]): Promise<(ReportedItem & { userId: UserId })[]> {
    const { id, userId, text, kind, status, weekStart, lastWeek } = items;
    return db
      .select({ id, userId, text, kind, status, weekStart, lastWeek, categoryName: categories.name })
      .from(items)
      .innerJoin(categories, eq(categories.id, items.categoryId))
      .where(
        and(
          isAnyOf(userId, userIds),
          whereShownBetween(scope.week, addWeeks(scope.week, 1)),
          not(items.unassigned),
          whereNotOrphaned(scope.reader.companyId, scope.week),
          whereWrittenIn(scope, items),
        ),
      )
      .orderBy(categories.order, items.createdAt, id);
  }

  return {
    async list(scope: ReportScope, now: Instant): Promise<Shortlist<PersonsWeek>> {
      const people = await listPeople(scope);
      const written = await listItems(
        scope,
        people.map(({ person }) => person.id),
      );
      const itemsOf = groupBy(written, (item) => item.userId);
      const weeks = people.map(({ person, timezone, ...facts }) => ({
        person,
        report: facts.reporting ? toReport({ ...facts, weekStart: scope.week }, weekAt(now, timezone)) : null,
        lists: toLists(itemsOf[person.id] ?? [], scope.week),
      }));
      return toShortlist(weeks, MOST_PEOPLE);
    },
  };
}
