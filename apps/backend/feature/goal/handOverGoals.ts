import { quarterOf } from "@quarterbeat/domain/time/quarter";
import { weekAt } from "@quarterbeat/domain/time/week";
import { keyResults, objectives } from "@quarterbeat/drizzle/goalSchema";
import { kpis } from "@quarterbeat/drizzle/kpiSchema";
import { projects } from "@quarterbeat/drizzle/projectSchema";
import { and, eq, gte, inArray, isNull, ne } from "drizzle-orm";

import { placeIn } from "../../access/audience";
import type { Activities } from "../../activity";
import type { Dependencies } from "../../dependencies";

/** A leaver's successor takes over what is still running. What is closed, done or past stays theirs. */
export function makeHandOverGoals({
  db,
  clock,
  actors,
  record,
}: Dependencies): (leaving: Activities["memberDeactivated"]) => Promise<void> {
  return async ({ actor, userId, successorId }) => {
    const { companyId } = actor;
    const homeTeamId = (await actors.find(companyId, userId))?.homeTeamId;
    // A personal goal follows its new owner's team, which must not bring a private one into the open.
    const wasOpen = homeTeamId && !placeIn(actor, homeTeamId).writtenInPrivate;
    const toSuccessor = { userId: successorId, ...(!wasOpen && { writtenInPrivate: true }) };

    const quarter = quarterOf(weekAt(clock.now(), actor.timezone), actor.quarterStartMonth);
    const running = and(
      eq(objectives.companyId, companyId),
      gte(objectives.quarter, quarter),
      isNull(objectives.closedAt),
    );
    await db
      .update(objectives)
      .set(toSuccessor)
      .where(and(running, eq(objectives.userId, userId)));
    const ofRunning = inArray(
      keyResults.objectiveId,
      db.select({ id: objectives.id }).from(objectives).where(running),
    );
    await db
      .update(keyResults)
      .set({ ownerId: successorId })
      .where(and(ofRunning, eq(keyResults.ownerId, userId)));
    await record("objectivesChanged", { companyId, quarter });

    for (const { table, unfinished } of [
      { table: kpis },
      { table: projects, unfinished: ne(projects.status, "done") },
    ]) {
      const kept = and(eq(table.companyId, companyId), unfinished);
      await db
        .update(table)
        .set(toSuccessor)
        .where(and(kept, eq(table.userId, userId)));
      await db
        .update(table)
        .set({ leadId: successorId })
        .where(and(kept, eq(table.leadId, userId)));
    }
  };
}
