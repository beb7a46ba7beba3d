import type { AddCheckIn, CheckIn, CorrectCheckIn } from "@quarterbeat/contract/keyResult";
import { notAfter } from "@quarterbeat/domain/goal/history";
import type { CheckInId, KeyResultId, ObjectiveId } from "@quarterbeat/domain/ids";
import { weekAt } from "@quarterbeat/domain/time/week";

import type { Actor } from "../../access/actor";
import { isPrivateEdit, type Placement } from "../../access/audience";
import { canReadCheckInNote } from "../../access/goals";
import type { Dependencies } from "../../dependencies";
import { orNotFound } from "../../error";
import { type Creation, createOnce } from "../../lib/createOnce";
import { assertCanUpdate, visibleGoal } from "../goal/goalGuards";
import { assertOpen } from "../objective/objectiveGuards";
import { makeObjectiveRepository, type StoredObjective } from "../objective/objectiveRepository";
import { makeCheckInReader } from "./checkInReader";
import { makeCheckInRepository, type StoredCheckIn } from "./checkInRepository";
import { makeKeyResultRepository, type StoredKeyResult } from "./keyResultRepository";
import { makeKeyResultWriter } from "./keyResultWriter";

type CheckInChange = { before: StoredCheckIn | null; after: StoredCheckIn | null };
type Locked = { objective: StoredObjective; keyResult: StoredKeyResult };

declare module "../../activity" {
  interface Activities {
    /** A new check-in has no `before`, and a removed one no `after`. */
    checkedIn: CheckInChange & { actor: Actor; objectiveId: ObjectiveId; audience: Placement };
  }
}

type NoteColumns = Pick<StoredCheckIn, "note" | "privateTeamId">;

function buildNoteColumns(actor: Actor, goal: Placement, note: AddCheckIn["note"]): NoteColumns {
  return { note: note || null, privateTeamId: note && isPrivateEdit(actor, goal) ? goal.teamId : null };
}

/** Compares with the note as `actor` received it, so that saving a form never erases a hidden note. */
function isNoteEdited(actor: Actor, checkIn: StoredCheckIn, note: CorrectCheckIn["note"]): boolean {
  const visibleNote = canReadCheckInNote(actor, checkIn.authorId, checkIn.privateTeamId)
    ? checkIn.note
    : null;
  return note !== undefined && (note || null) !== visibleNote;
}

export function makeCheckInUsecase(dependencies: Dependencies) {
  const { db, transaction, clock, record } = dependencies;
  const objectives = makeObjectiveRepository(db);
  const keyResults = makeKeyResultRepository(db);
  const checkIns = makeCheckInRepository(db);
  const writer = makeKeyResultWriter(dependencies);
  const reader = makeCheckInReader(dependencies);

  async function lockKeyResult(actor: Actor, id: KeyResultId): Promise<Locked> {
    const objective = visibleGoal(actor, await objectives.lockOf(id));
    return { objective, keyResult: orNotFound(await keyResults.find(id)) };
  }

  /** A check-in is corrected by its author, or by whoever may edit its objective. */
  async function lockCheckIn(actor: Actor, id: CheckInId): Promise<Locked & { before: StoredCheckIn }> {
    const locked = await lockKeyResult(actor, orNotFound(await checkIns.find(id)).keyResultId);
    // Read again, as it may have changed while this waited for the lock.
    const before = orNotFound(await checkIns.find(id));
    assertCanUpdate(actor, locked.objective.goal, before.authorId);
    assertOpen(locked.objective);
    return { ...locked, before };
  }

  async function count(actor: Actor, { objective, keyResult }: Locked, change: CheckInChange): Promise<void> {
    await writer.recount(actor, objective, keyResult);
    await record("checkedIn", { ...change, actor, objectiveId: objective.id, audience: objective.goal });
  }

  async function write(actor: Actor, locked: Locked, input: AddCheckIn): Promise<StoredCheckIn | undefined> {
    assertCanUpdate(actor, locked.objective.goal, locked.keyResult.ownerId);
    assertOpen(locked.objective);
    const at = notAfter(clock.now(), input.at);
    const after = await checkIns.add({
      ...input,
      companyId: actor.companyId,
      keyResultId: locked.keyResult.id,
      authorId: actor.userId,
      ...buildNoteColumns(actor, locked.objective.goal, input.note),
      at,
      weekStart: weekAt(at, actor.timezone),
    });
    if (after) await count(actor, locked, { before: null, after });
    return after;
  }

  return {
    add(actor: Actor, keyResultId: KeyResultId, input: AddCheckIn): Promise<Creation<CheckIn>> {
      return transaction(async () => {
        const locked = await lockKeyResult(actor, keyResultId);
        const { isNew } = await createOnce({
          find: () => checkIns.find(input.id),
          isOwn: (checkIn) => checkIn.authorId === actor.userId && checkIn.keyResultId === keyResultId,
          create: () => write(actor, locked, input),
        });
        return { record: await reader.getUnchecked(actor, input.id), isNew };
      });
    },

    correct(actor: Actor, id: CheckInId, { note, ...edits }: CorrectCheckIn): Promise<CheckIn> {
      return transaction(async () => {
        const { before, ...locked } = await lockCheckIn(actor, id);
        const after = {
          ...before,
          ...edits,
          ...(isNoteEdited(actor, before, note) && buildNoteColumns(actor, locked.objective.goal, note)),
        };
        await checkIns.correct(after);
        await count(actor, locked, { before, after });
        return reader.getUnchecked(actor, id);
      });
    },

    remove(actor: Actor, id: CheckInId): Promise<void> {
      return transaction(async () => {
        const { before, ...locked } = await lockCheckIn(actor, id);
        await checkIns.remove(id);
        await count(actor, locked, { before, after: null });
      });
    },
  };
}

export type CheckInUsecase = ReturnType<typeof makeCheckInUsecase>;
