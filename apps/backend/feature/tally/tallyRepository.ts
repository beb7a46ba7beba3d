import type { CompanyId, UserId } from "@quarterbeat/domain/ids";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { items } from "@quarterbeat/drizzle/itemSchema";
import { companies, members, reportingSpans } from "@quarterbeat/drizzle/organisationSchema";
import {
  itemTallies,
  personTallies,
  pulseTallies,
  staleTallies,
  talliedCompanies,
  teamTallies,
} from "@quarterbeat/drizzle/tallySchema";
import { and, eq, type SQL, sql } from "drizzle-orm";

import { isAnyOf } from "../../infra/database/conditions";
import type { Database } from "../../infra/database/database";

export type StaleWeeks = typeof staleTallies.$inferInsert;

const firstReportingWeek = sql`(select min(${reportingSpans.firstWeek}) from ${reportingSpans}
  where ${reportingSpans.companyId} = ${members.companyId} and ${reportingSpans.userId} = ${members.userId})`;

export function makeTallyRepository(db: Database) {
  const companyId = sql.placeholder("companyId");
  const selectBehind = (where?: SQL) =>
    db
      .select({ id: companies.id })
      .from(companies)
      .leftJoin(talliedCompanies, eq(talliedCompanies.companyId, companies.id))
      .where(
        and(
          where,
          sql`(coalesce(${talliedCompanies.lastWeek}, '-infinity') < ${sql.placeholder("week")}
            or exists (select from ${staleTallies} where ${staleTallies.companyId} = ${companies.id}))`,
        ),
      );
  const selectIfBehind = selectBehind(eq(companies.id, companyId)).prepare("tallies_behind");
  const selectTimezones = db
    .selectDistinct({ timezone: teamTallies.timezone })
    .from(teamTallies)
    .where(and(eq(teamTallies.companyId, companyId), eq(teamTallies.weekStart, sql.placeholder("week"))))
    .prepare("tallied_timezones");
  const insertStale = db
    .insert(staleTallies)
    .select(
      sql`select * from json_to_recordset(${sql.placeholder("stale")})
        as stale ("companyId" uuid, "userId" uuid, "firstWeek" date, "lastWeek" date)`,
    )
    .prepare("mark_tallies_stale");

  /** A newcomer may answer for the week before they joined, and an import reaches back further. */
  async function markHistory(people: SQL): Promise<void> {
    await db.insert(staleTallies).select(sql`
      select ${members.companyId}, ${members.userId}, least(
        date_trunc('week', ${members.joinedAt} - interval '8 days')::date,
        ${firstReportingWeek},
        (select min(${items.weekStart}) from ${items} where ${items.userId} = ${members.userId})), null
      from ${members} where ${people}`);
  }

  return {
    async markStale(stale: StaleWeeks[]): Promise<void> {
      if (stale.length > 0) await insertStale.execute({ stale: JSON.stringify(stale) });
    },

    markCompanyStale: (id: CompanyId): Promise<void> => markHistory(eq(members.companyId, id)),
    markPersonStale: (id: UserId): Promise<void> => markHistory(eq(members.userId, id)),

    /** What a person wrote for the weeks before they joined counts under their first team, which may just have changed. */
    markNewcomersStale: (id: CompanyId, userIds: UserId[], week: WeekStart): Promise<void> =>
      markHistory(sql`${members.companyId} = ${id} and ${isAnyOf(members.userId, userIds)}
        and coalesce(${firstReportingWeek}, 'infinity') >= ${week}`),

    async markEveryoneStale(id: CompanyId, firstWeek: WeekStart): Promise<void> {
      await db.insert(staleTallies).select(sql`
        select ${members.companyId}, ${members.userId}, ${firstWeek}, null
        from ${members} where ${members.companyId} = ${id}`);
    },

    /** Removes the marks that it gives. One that commits meanwhile stays for the next count. */
    takeStale(id: CompanyId): Promise<StaleWeeks[]> {
      const taken = db
        .$with("taken")
        .as(db.delete(staleTallies).where(eq(staleTallies.companyId, id)).returning());
      return db.with(taken).selectDistinct().from(taken);
    },

    async clear(id: CompanyId): Promise<void> {
      for (const table of [talliedCompanies, itemTallies, personTallies, teamTallies, pulseTallies])
        await db.delete(table).where(eq(table.companyId, id));
    },

    /** Whether something is stale, or `week` has not been counted. */
    async isBehind(id: CompanyId, week: WeekStart): Promise<boolean> {
      return (await selectIfBehind.execute({ companyId: id, week })).length > 0;
    },

    async listBehind(week: WeekStart): Promise<CompanyId[]> {
      return (await selectBehind().execute({ week })).map(({ id }) => id);
    },

    /** Waits for its turn to count the company, and gives the last week counted so far. */
    async lock(id: CompanyId): Promise<WeekStart | undefined> {
      await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`tallies:${id}`}, 0))`);
      const [tallied] = await db.select().from(talliedCompanies).where(eq(talliedCompanies.companyId, id));
      return tallied?.lastWeek;
    },

    async saveLastWeek(id: CompanyId, lastWeek: WeekStart): Promise<void> {
      await db
        .insert(talliedCompanies)
        .values({ companyId: id, lastWeek })
        .onConflictDoUpdate({ target: talliedCompanies.companyId, set: { lastWeek } });
    },

    async listTimezones(id: CompanyId, week: WeekStart): Promise<string[]> {
      return (await selectTimezones.execute({ companyId: id, week })).map(({ timezone }) => timezone);
    },
  };
}
