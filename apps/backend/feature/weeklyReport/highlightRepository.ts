import type { Person } from "@quarterbeat/contract/fields";
import type { WeeklyReport } from "@quarterbeat/contract/weeklyReport";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { upvotes } from "@quarterbeat/drizzle/feedbackSchema";
import { items } from "@quarterbeat/drizzle/itemSchema";
import { kpis } from "@quarterbeat/drizzle/kpiSchema";
import { personTallies } from "@quarterbeat/drizzle/tallySchema";
import { and, desc, eq, isNotNull, not, type SQL, type SQLWrapper, sql } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { byName } from "../../query/byName";
import { byLevel } from "../../query/goalOrder";
import { whereGoalOfTeams, whereGoalVisible } from "../../query/goalOwner";
import { selectKpis, toKpiView, whereUnderperforming } from "../../query/kpiQuery";
import { isTalliedUser } from "../../query/overseenPeople";
import { personColumns } from "../../query/personColumns";
import { whereNotOrphaned } from "../../query/reportFacts";
import { whereTallyOf } from "../tally/recountWeek";
import { type ReportScope, toShortlist, whereTeamIn, whereWrittenIn } from "./reportScope";

const MOST = { problems: 20, kpis: 12, upvotes: 12, missing: 20 };

// A subquery, unlike a join, runs only for the rows that the limit lets through.
function personBy(id: SQLWrapper): SQL<Person> {
  return sql<Person>`(${sql`select json_build_object('id', person.id, 'name', person.name)
    from ${users} person where person.id = ${id}`})`;
}

export function makeHighlightRepository(db: Database) {
  return {
    /** Those still open at the week's end, the oldest first. */
    async listProblems(scope: ReportScope): Promise<WeeklyReport["problems"]["shown"]> {
      const { id, text, weekStart, teamId } = items;
      const rows = await db
        .select({ id, text, weekStart, teamId, author: personBy(items.userId) })
        .from(items)
        .where(
          sql`${items.kind} = 'problems' and coalesce(${items.lastWeek}, 'infinity') > ${scope.week}
            and ${weekStart} <= ${scope.week} and ${items.deletedAt} is null and ${whereWrittenIn(scope, items)}
            and not ${items.unassigned} and ${whereNotOrphaned(scope.reader.companyId, scope.week)}`,
        )
        .orderBy(weekStart, items.createdAt, id)
        .limit(MOST.problems);
      return rows.map(({ teamId: writtenIn, ...problem }) => ({
        ...problem,
        state: "open",
        teamName: scope.reader.tree.get(writtenIn)?.name ?? "",
      }));
    },

    /** Those that had a value by then: the company's first, and then the red ones. */
    async listKpis({ reader, teamIds, week }: ReportScope): Promise<WeeklyReport["kpis"]> {
      const isRed = whereUnderperforming(week);
      const rows = await selectKpis(db, week)
        .where(and(whereGoalOfTeams(kpis, teamIds, week), whereGoalVisible(reader, kpis), isNotNull(isRed)))
        .orderBy(desc(eq(kpis.level, "company")), desc(isRed), byLevel(kpis).columns)
        .limit(MOST.kpis + 1);
      return toShortlist(
        rows.map((row) => toKpiView(reader, row)),
        MOST.kpis,
      );
    },

    async listUpvotes(scope: ReportScope): Promise<WeeklyReport["upvotes"]> {
      const { id, note, fromId, toId } = upvotes;
      const rows = await db
        .select({ id, note, from: personBy(fromId), to: personBy(toId) })
        .from(upvotes)
        .where(and(eq(upvotes.weekStart, scope.week), whereWrittenIn(scope, { ...upvotes, userId: toId })))
        .orderBy(desc(upvotes.createdAt), id)
        .limit(MOST.upvotes + 1);
      return toShortlist(rows, MOST.upvotes);
    },

    listMissing(scope: ReportScope): Promise<Person[]> {
      return db
        .select(personColumns)
        .from(personTallies)
        .innerJoin(users, isTalliedUser)
        .where(
          and(
            whereTallyOf(personTallies, { companyId: scope.reader.companyId, weekStart: scope.week }),
            whereTeamIn(scope, personTallies.teamId),
            personTallies.expected,
            not(personTallies.submitted),
          ),
        )
        .orderBy(byName)
        .limit(MOST.missing);
    },
  };
}
