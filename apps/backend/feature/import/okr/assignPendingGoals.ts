import { keyResults, objectives } from "@quarterbeat/drizzle/goalSchema";
import { and, eq } from "drizzle-orm";
import { uniq } from "es-toolkit";

import { placeIn } from "../../../access/audience";
import type { Activities } from "../../../activity";
import type { Dependencies } from "../../../dependencies";
import { orNotFound } from "../../../error";
import { canBeLead } from "../../goal/goalChoices";
import { makeKeyResultRepository } from "../../keyResult/keyResultRepository";
import { makeSpreadNews } from "../../objective/objectiveNews";
import { makeObjectiveRepository } from "../../objective/objectiveRepository";

/**
 * Gives a new member the goals that were imported for their address. A goal that their role or
 * teams do not let them own stays with its current owner, and is no longer pending.
 */
export function makeAssignPendingGoals(
  dependencies: Dependencies,
): (activity: Activities["memberJoined"]) => Promise<void> {
  const { db } = dependencies;
  const objectiveRepository = makeObjectiveRepository(db);
  const keyResultRepository = makeKeyResultRepository(db);
  const spreadNews = makeSpreadNews(dependencies);

  return async ({ actor: member }) => {
    const { companyId, userId, email, homeTeamId } = member;
    if (!email) return;

    const ownership = homeTeamId && {
      userId,
      teamId: null,
      ...(placeIn(member, homeTeamId).writtenInPrivate && { writtenInPrivate: true }),
    };
    const personalObjectives = await db
      .update(objectives)
      .set({ ...ownership, pendingOwnerEmail: null })
      .where(and(eq(objectives.companyId, companyId), eq(objectives.pendingOwnerEmail, email)))
      .returning({ objectiveId: objectives.id });
    const pendingKeyResults = await db
      .update(keyResults)
      .set({ pendingOwnerEmail: null })
      .where(and(eq(keyResults.companyId, companyId), eq(keyResults.pendingOwnerEmail, email)))
      .returning({ id: keyResults.id, objectiveId: keyResults.objectiveId, ownerId: keyResults.ownerId });

    for (const objectiveId of uniq(
      [...personalObjectives, ...pendingKeyResults].map((row) => row.objectiveId),
    )) {
      const objective = orNotFound(await objectiveRepository.find(objectiveId));
      const objectiveKeyResults = pendingKeyResults.filter(
        (keyResult) => keyResult.objectiveId === objectiveId,
      );
      if (canBeLead(member, objective.goal))
        for (const { id } of objectiveKeyResults) await keyResultRepository.update(id, { ownerId: userId });
      await spreadNews(objective, [userId, ...objectiveKeyResults.map((keyResult) => keyResult.ownerId)]);
    }
  };
}
