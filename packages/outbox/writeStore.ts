import { type Write, writeSchema } from "./write";

/** The part of AsyncStorage that the outbox needs. */
export type KeyValueStorage = {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
};

export type WriteStore = {
  list(): Promise<Write[]>;
  save(write: Write): Promise<void>;
  remove(writes: readonly Write[]): Promise<void>;
};

/** Each write has a key of its own, so two tabs never overwrite each other's. */
export function makeWriteStore(storage: KeyValueStorage, owner: string): WriteStore {
  const prefix = `outbox:${owner}:`;
  return {
    async list() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const pairs = await storage.multiGet(keys);
      return pairs.flatMap(([, json]) => (json ? [writeSchema.parse(JSON.parse(json))] : []));
    },
    save: (write) => storage.setItem(prefix + write.id, JSON.stringify(write)),
    remove: (writes) => storage.multiRemove(writes.map((write) => prefix + write.id)),
  };
}
