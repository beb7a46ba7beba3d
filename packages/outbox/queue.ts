import { uuidv7 } from "uuidv7";

import type { NewWrite, Write } from "./write";
import type { WriteStore } from "./writeStore";

export type Queue = {
  /** In the order in which they were made. The same array until something changes. */
  writes(): readonly Write[];
  subscribe(listener: () => void): () => void;
  append(write: NewWrite): void;
  update(write: Write): void;
  remove(isUnwanted: (write: Write) => boolean): Promise<void>;
  /** Takes in what is stored: writes from before a restart, and what other tabs have done. */
  refresh(): Promise<void>;
};

/** The writes in memory, where screens see a change at once, backed by the store. */
export function makeQueue(store: WriteStore, onStorageFailure: (error: unknown) => void): Queue {
  let writes: readonly Write[] = [];
  const listeners = new Set<() => void>();
  /** Changes that the store does not have yet. Null is a removal. */
  const unstored = new Map<string, Write | null>();
  let storing = Promise.resolve();

  function show(stored: readonly Write[]): void {
    const merged = new Map([...stored.map((write): [string, Write] => [write.id, write]), ...unstored]);
    const next = [...merged.values()]
      .filter((write) => write !== null)
      .sort((a, b) => a.position - b.position || (a.id < b.id ? -1 : 1));
    if (JSON.stringify(next.map(standing)) === JSON.stringify(writes.map(standing))) return;
    writes = next;
    for (const listener of listeners) listener();
  }

  function inTurn(step: () => Promise<void>): Promise<void> {
    storing = storing.then(step).catch(onStorageFailure);
    return storing;
  }

  // A change that once found the storage full is tried again with the next. Removals make room, so go first.
  async function storeChanges(): Promise<void> {
    for (const [id, write] of [...unstored].sort(([, a], [, b]) => (a?.position ?? 0) - (b?.position ?? 0))) {
      await (write ? store.save(write) : store.remove(id));
      if (unstored.get(id) === write) unstored.delete(id);
    }
  }

  function update(write: Write): void {
    unstored.set(write.id, write);
    show(writes);
    inTurn(storeChanges);
  }

  return {
    writes: () => writes,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    append(write) {
      update({ ...write, id: uuidv7(), position: Math.max(Date.now(), (writes.at(-1)?.position ?? 0) + 1) });
    },
    update,
    remove(isUnwanted) {
      for (const { id } of writes.filter(isUnwanted)) unstored.set(id, null);
      show(writes);
      return inTurn(storeChanges);
    },
    refresh: () => inTurn(async () => show(await store.list())),
  };
}

function standing({ id, sentAt, refusal }: Write): unknown {
  return [id, sentAt, refusal?.code];
}
