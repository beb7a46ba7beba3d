import { isMissingFrom, isWaiting, type NewWrite, type Write } from "@quarterbeat/outbox/write";
import { useMemo, useSyncExternalStore } from "react";
import type { z } from "zod";
import { useShallow } from "zustand/react/shallow";

import { useMember, useSession } from "../session/useSession";

/** A kind of write that works offline. Its input is what screens need to show it before the server has it. */
export type WriteKind<Input> = { name: string; input: z.ZodType<Input> };
export type PendingWrite<Input> = { input: Input; isUnsent: boolean };

type QueueWrite = <Input>(
  kind: WriteKind<Input>,
  write: Omit<NewWrite, "kind" | "companyId"> & { input: NoInfer<Input> },
) => void;

export function useQueueWrite(): QueueWrite {
  const { outbox } = useSession();
  const { companyId } = useMember();
  return (kind, write) => outbox.add({ ...write, kind: kind.name, companyId });
}

export function useWrites(): readonly Write[] {
  const { outbox } = useSession();
  return useSyncExternalStore(outbox.subscribe, outbox.writes);
}

/**
 * Returns the writes of `kind` to apply to a read that began at `readAt`, oldest first. The read may
 * already include some. Writes of other kinds cause no re-render.
 */
export function usePendingWrites<Input>(kind: WriteKind<Input>, readAt: number): PendingWrite<Input>[] {
  const { outbox } = useSession();
  const { companyId } = useMember();
  const selectPending = useShallow((writes: readonly Write[]) =>
    writes.filter(
      (write) => write.kind === kind.name && write.companyId === companyId && isMissingFrom(write, readAt),
    ),
  );
  const pendingWrites = useSyncExternalStore(outbox.subscribe, () => selectPending(outbox.writes()));
  return useMemo(
    () =>
      pendingWrites.flatMap((write) => {
        const { success, data } = kind.input.safeParse(write.input);
        return success ? [{ input: data, isUnsent: isWaiting(write) }] : [];
      }),
    [pendingWrites, kind],
  );
}
