import { readJson } from "@quarterbeat/contract/json";

import { type Write, writeSchema } from "./write";

/** The part of AsyncStorage that the outbox needs. */
export type KeyValueStorage = {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export type WriteStore = {
  list(): Promise<Write[]>;
  save(write: Write): Promise<void>;
  remove(id: string): Promise<void>;
};

export const OUTBOX_PREFIX = "outbox:";

/** Each write has a key of its own, so two tabs never overwrite each other's. */
export function makeWriteStore(storage: KeyValueStorage, owner: string): WriteStore {
  const prefix = `${OUTBOX_PREFIX}${owner}:`;
  return {
    async list() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const pairs = await storage.multiGet(keys);
      // One damaged record must not hold back the rest.
      return pairs.flatMap(([, json]) => readJson(writeSchema, json) ?? []);
    },
    save: (write) => storage.setItem(prefix + write.id, JSON.stringify(write)),
    remove: (id) => storage.removeItem(prefix + id),
  };
}
