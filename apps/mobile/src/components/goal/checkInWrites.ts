import { instantSchema } from "@quarterbeat/contract/fields";
import { personGoalsTopic } from "@quarterbeat/contract/goal";
import { type AddCheckIn, addCheckInSchema, type KeyResult } from "@quarterbeat/contract/keyResult";
import { OKRS_TOPIC, objectiveTopic } from "@quarterbeat/contract/objective";
import { paceOf } from "@quarterbeat/domain/goal/pace";
import { keyResultProgress } from "@quarterbeat/domain/goal/progress";
import { checkInIdSchema, keyResultIdSchema, newId } from "@quarterbeat/domain/ids";
import { t } from "@quarterbeat/i18n";
import { formatValue } from "@quarterbeat/i18n/formatValue";
import { z } from "zod";

import { type PendingWrite, usePendingWrites, useQueueWrite, type WriteKind } from "../../outbox/useWrites";
import { confirmByTouch } from "../../services/haptics";
import { now } from "../../session/clock";
import { showToast } from "../common/toast";

const queuedSchema = addCheckInSchema.extend({
  keyResultId: keyResultIdSchema,
  at: instantSchema,
  isUndone: z.boolean(),
});
type Queued = z.infer<typeof queuedSchema>;

const checkInWrite: WriteKind<Queued> = { name: "checkIn", input: queuedSchema };

export type ShownKeyResult = KeyResult & { isUnsent?: boolean };
export type CheckInFields = Omit<AddCheckIn, "id" | "at">;

function withCheckIns(keyResult: KeyResult, writes: PendingWrite<Queued>[]): ShownKeyResult {
  const undone = writes.filter(({ input }) => input.isUndone).map(({ input }) => input.id);
  const latest = writes
    .filter(({ input }) => input.keyResultId === keyResult.id && !undone.includes(input.id))
    .at(-1);
  if (!latest) return keyResult;
  const { value, at, call = null } = latest.input;
  const progress = keyResultProgress(keyResult, value);
  const pace = paceOf(progress, keyResult.shareGone, [call]);
  return {
    ...keyResult,
    currentValue: value,
    progress,
    call,
    pace,
    stale: false,
    lastCheckInAt: at,
    isUnsent: latest.isUnsent,
  };
}

/** Key results from a read that began at `readAt`, as they will be once the outbox's check-ins have arrived. */
export function useShownKeyResults(
  keyResults: readonly KeyResult[] | undefined,
  readAt: number,
): ShownKeyResult[] {
  const writes = usePendingWrites(checkInWrite, readAt);
  return (keyResults ?? []).map((keyResult) => withCheckIns(keyResult, writes));
}

export function useCheckIn(keyResult: KeyResult): (fields: CheckInFields) => void {
  const queueWrite = useQueueWrite();
  const { id: keyResultId, title, lastCheckInAt } = keyResult;
  const topics = [OKRS_TOPIC, objectiveTopic(keyResult.objectiveId), personGoalsTopic(keyResult.ownerId)];

  return (fields) => {
    // Never before the check-in on screen, which a clock a few seconds slow would otherwise let win.
    const at = lastCheckInAt && lastCheckInAt > now() ? lastCheckInAt : now();
    const body = { ...fields, id: newId(checkInIdSchema), at };
    const value = formatValue(body.value, keyResult.unit);
    queueWrite(checkInWrite, {
      label: t("checkIn.writes.add", { name: title }),
      typedText: [value, body.note].filter(Boolean).join("\n"),
      input: { ...body, keyResultId, isUndone: false },
      request: { method: "POST", path: `/key-results/${keyResultId}/check-ins`, body },
      topics,
    });
    const undo = (): void =>
      queueWrite(checkInWrite, {
        label: t("checkIn.writes.undo"),
        input: { ...body, keyResultId, isUndone: true },
        request: { method: "DELETE", path: `/check-ins/${body.id}` },
        topics,
      });
    confirmByTouch();
    showToast(t("checkIn.saved", { value }), { label: t("common.undo"), onPress: undo });
  };
}
