import type { CompanyId, TeamId, UserId } from "@quarterbeat/domain/ids";
import { addWeeks, type WeekStart } from "@quarterbeat/domain/time/week";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { items } from "@quarterbeat/drizzle/itemSchema";
import { awayWeeks, reportingSpans } from "@quarterbeat/drizzle/organisationSchema";
import { itemTallies, personTallies, pulseTallies, teamTallies } from "@quarterbeat/drizzle/tallySchema";
import { answers, submissions } from "@quarterbeat/drizzle/weekSchema";
import { getTableColumns, type SQL, type SQLWrapper, sql } from "drizzle-orm";

import { isAnyOf } from "../../infra/database/conditions";
import type { Database } from "../../infra/database/database";
import { selectHappinessQuestionId } from "../../query/happinessQuestion";
import { asShownIn, countItems, countOf, shown, sumItemCounts, total } from "../../query/itemCounts";
import { whereShownBetween } from "../../query/itemQuery";
import { isSameWeek, whereNotOrphaned, whereSpanCovers } from "../../query/reportFacts";

type Tally = typeof itemTallies | typeof personTallies | typeof teamTallies | typeof pulseTallies;
export type CompanyWeek = { companyId: CompanyId; weekStart: WeekStart };
type Values<Table extends Tally> = Record<
  Exclude<keyof Table["$inferSelect"], keyof CompanyWeek>,
  SQLWrapper
>;

export function whereTallyOf(table: Tally, { companyId, weekStart }: CompanyWeek): SQL {
  return sql`${table.companyId} = ${companyId} and ${table.weekStart} = ${weekStart}`;
}

/** Counts these people's week from their rows, and then the teams that they are or were counted in. */
export async function recountWeek(db: Database, week: CompanyWeek, userIds: UserId[]): Promise<void> {
  const { companyId, weekStart } = week;

  /** Gives the teams of the rows that went and came. */
  async function replace<Table extends Tally>(
    table: Table,
    which: SQL,
    values: Values<Table>,
    source: SQL,
  ): Promise<TeamId[]> {
    const tally: Tally = table;
    const row = new Map(Object.entries({ ...week, ...values }));
    const columns = Object.keys(getTableColumns(tally)).map((name) => sql`${row.get(name)}`);
    const team = { id: tally.teamId };
    const gone = await db
      .delete(tally)
      .where(sql`${whereTallyOf(tally, week)} and ${which}`)
      .returning(team);
    const come = await db
      .insert(tally)
      .select(sql`select ${sql.join(columns, sql`, `)} ${source}`)
      .returning(team);
    return [...new Set([...gone, ...come].map(({ id }) => id))];
  }

  await replace(
    itemTallies,
    isAnyOf(itemTallies.userId, userIds),
    {
      userId: items.userId,
      teamId: items.teamId,
      writtenInPrivate: items.writtenInPrivate,
      ...countItems,
      problemSince: sql`min(${items.weekStart}) filter (where ${shown.problems})`,
    },
    sql`from ${items}, lateral ${asShownIn(weekStart)}
      where ${items.companyId} = ${companyId} and ${isAnyOf(items.userId, userIds)}
        and ${whereShownBetween(weekStart, weekStart)} and not ${items.unassigned}
        and ${whereNotOrphaned(companyId, weekStart)}
      group by ${items.userId}, ${items.teamId}, ${items.writtenInPrivate}`,
  );

  // Subqueries, not joins: the planner takes a new week for empty, and would join it row against row.
  const { userId, teamId, firstWeek } = reportingSpans;
  const rowsIn = (table: typeof answers | typeof awayWeeks | typeof submissions, inWeek = weekStart): SQL =>
    sql`from ${table} where ${isSameWeek(table, { companyId, userId, weekStart: inWeek })}`;
  const happinessIn = (inWeek: WeekStart): SQL =>
    sql`(select ${answers.stars} ${rowsIn(answers, inWeek)} and ${answers.questionId} = ${selectHappinessQuestionId(companyId)})`;
  const expected = sql`${whereSpanCovers(weekStart)} and not exists (select ${rowsIn(awayWeeks)})`;
  const joinedLater = sql`${firstWeek} > ${weekStart} and ${firstWeek} = (
    select min(span.first_week) from ${reportingSpans} span
    where span.company_id = ${companyId} and span.user_id = ${userId})`;
  const teamIds = await replace(
    personTallies,
    isAnyOf(personTallies.userId, userIds),
    {
      userId,
      teamId,
      timezone: sql`(select ${users.timezone} from ${users} where ${users.id} = ${userId})`,
      expected,
      submitted: sql`${expected} and exists (select ${rowsIn(submissions)})`,
      happiness: happinessIn(weekStart),
      happinessLastWeek: happinessIn(addWeeks(weekStart, -1)),
      seenWithTeam: sql`${countOf(sql`${itemTallies.teamId} <> ${teamId} or ${itemTallies.writtenInPrivate}`)} = 0`,
      ...sumItemCounts(itemTallies),
    },
    sql`from ${reportingSpans}
      left join lateral (
        select * from ${itemTallies} where ${isSameWeek(itemTallies, { ...week, userId })} offset 0
      ) ${itemTallies} on true
      where ${reportingSpans.companyId} = ${companyId} and ${isAnyOf(userId, userIds)}
        and (${whereSpanCovers(weekStart)}
          or ${joinedLater} and (${itemTallies.userId} is not null or exists (select ${rowsIn(answers)})))
      group by ${reportingSpans.companyId}, ${userId}, ${firstWeek}`,
  );

  const inTeams = sql`${whereTallyOf(personTallies, week)} and ${isAnyOf(personTallies.teamId, teamIds)}`;
  await replace(
    teamTallies,
    isAnyOf(teamTallies.teamId, teamIds),
    {
      teamId: personTallies.teamId,
      timezone: personTallies.timezone,
      expected: countOf(personTallies.expected),
      submitted: countOf(personTallies.submitted),
      ...sumItemCounts(personTallies),
    },
    sql`from ${personTallies} where ${inTeams} group by ${personTallies.teamId}, ${personTallies.timezone}`,
  );
  await replace(
    pulseTallies,
    isAnyOf(pulseTallies.teamId, teamIds),
    {
      teamId: personTallies.teamId,
      questionId: answers.questionId,
      answers: sql`count(${answers.stars})`,
      stars: total(answers.stars),
    },
    sql`from ${personTallies},
        lateral (select * from ${answers} where ${isSameWeek(answers, personTallies)} offset 0) ${answers}
      where ${inTeams} group by ${personTallies.teamId}, ${answers.questionId}`,
  );
}
