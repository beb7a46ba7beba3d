import type { UserId } from "@quarterbeat/domain/ids";
import { getQuarterAt, type Quarter } from "@quarterbeat/domain/time/quarter";
import { keyResults, objectives } from "@quarterbeat/drizzle/goalSchema";
import { kpis } from "@quarterbeat/drizzle/kpiSchema";
import { projects } from "@quarterbeat/drizzle/projectSchema";
import { and, eq, gte, inArray, isNull, ne, type SQL, sql } from "drizzle-orm";
import { sortBy } from "es-toolkit";

import type { Actor } from "../../access/actor";
import { makeManagerLookup } from "../../access/managerLookup";
import type { Activities } from "../../activity";
import type { Dependencies } from "../../dependencies";
import { whereGoalVisible } from "../../query/goalOwner";

const whereProjectActive = ne(projects.status, "done");

function whereObjectiveActive(currentQuarter: Quarter): SQL | undefined {
  return and(gte(objectives.quarter, currentQuarter), isNull(objectives.closedAt));
}

/** Reassigns the active goals of a member who loses write access. Closed, done and past goals keep their owner. */
export function makeHandOverGoals({
  db,
  clock,
  actors,
  record,
}: Dependencies): (activity: Activities["writeAccessLost"]) => Promise<void> {
  const managers = makeManagerLookup(db, actors);

  /** A goal with a restricted audience stores the leaver's team, so the successor's team does not gain access. */
  async function reassignPersonalGoals(leaver: Actor, successor: Actor, quarter: Quarter): Promise<void> {
    const { companyId, userId, homeTeamId, tree } = leaver;
    const isRestricted = homeTeamId !== null && tree.get(homeTeamId)?.visibility !== "company";
    const storedTeamId = homeTeamId === successor.homeTeamId ? null : homeTeamId;
    const targets = [
      { table: objectives, whereActive: whereObjectiveActive(quarter) },
      { table: kpis },
      { table: projects, whereActive: whereProjectActive },
    ];
    for (const { table, whereActive } of targets) {
      await db
        .update(table)
        .set({
          userId: successor.userId,
          teamId: sql`coalesce(${table.teamId},
            case when ${isRestricted} or ${table.writtenInPrivate} then ${storedTeamId}::uuid end)`,
        })
        .where(and(eq(table.companyId, companyId), eq(table.userId, userId), whereActive));
    }
  }

  /** Makes `assignee` the owner or lead of the leaver's key results, KPIs and projects that they can see. */
  async function reassignLeads(leaverId: UserId, assignee: Actor, quarter: Quarter): Promise<void> {
    const visibleObjectiveIds = db
      .select({ id: objectives.id })
      .from(objectives)
      .where(and(whereObjectiveActive(quarter), whereGoalVisible(assignee, objectives)));
    await db
      .update(keyResults)
      .set({ ownerId: assignee.userId })
      .where(and(eq(keyResults.ownerId, leaverId), inArray(keyResults.objectiveId, visibleObjectiveIds)));
    for (const { table, whereActive } of [
      { table: kpis },
      { table: projects, whereActive: whereProjectActive },
    ]) {
      await db
        .update(table)
        .set({ leadId: assignee.userId })
        .where(and(eq(table.leadId, leaverId), whereActive, whereGoalVisible(assignee, table)));
    }
  }

  /** An observer has no home team for their remaining personal goals to follow, so those store the last one. */
  async function storeLastHomeTeam({ companyId, userId, homeTeamId }: Actor): Promise<void> {
    for (const table of [objectives, projects]) {
      await db
        .update(table)
        .set({ teamId: homeTeamId })
        .where(and(eq(table.companyId, companyId), eq(table.userId, userId), isNull(table.teamId)));
    }
  }

  return async ({ before: leaver, after, successor }) => {
    const { companyId, userId } = leaver;
    const quarter = getQuarterAt(clock.now(), leaver);
    await reassignPersonalGoals(leaver, successor, quarter);
    if (after.role === "observer") await storeLastHomeTeam(leaver);

    // Goals hidden from the successor fall back to the leaver's managers, then to an admin, who sees all.
    const fallbacks = sortBy(await managers.listOverseers(leaver), [({ role }) => role === "admin"]);
    for (const assignee of [successor, ...fallbacks]) {
      await reassignLeads(userId, assignee, quarter);
      if (assignee.role === "admin") break;
    }
    await record("objectivesChanged", { companyId, quarter });
  };
}
