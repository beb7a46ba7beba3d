import { weekTopic } from "@quarterbeat/contract/week";
import type { UserId } from "@quarterbeat/domain/ids";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  type PersistQueryClientProviderProps,
  removeOldestQuery,
} from "@tanstack/react-query-persist-client";

import { personalKey, useSessionStore } from "../session/sessionStore";
import { KEEP_READS_FOR, readsToStore } from "./readsToStore";

const keyOf = (userId: UserId): string => personalKey(userId, "reads");

/** Keeps the reads marked `keepOffline` on the device. */
export function storeReadsOf(
  userId: UserId,
  version: string,
): PersistQueryClientProviderProps["persistOptions"] {
  const persister = createAsyncStoragePersister({
    key: keyOf(userId),
    retry: removeOldestQuery,
    serialize({ clientState, ...stamp }) {
      const queries = readsToStore(clientState.queries, weekTopic(userId));
      return JSON.stringify({ ...stamp, clientState: { queries, mutations: [] } });
    },
    storage: {
      ...AsyncStorage,
      // Saving is throttled, and a late save must not bring back what signing out has cleared.
      setItem: async (key, value) =>
        useSessionStore.getState().session?.user.id === userId && AsyncStorage.setItem(key, value),
    },
  });
  return {
    persister,
    buster: version,
    maxAge: KEEP_READS_FOR,
    hydrateOptions: { defaultOptions: { queries: { gcTime: KEEP_READS_FOR } } },
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.keepOffline === true && state.data !== undefined,
    },
  };
}

export function forgetStoredReads(userId: UserId): Promise<void> {
  return AsyncStorage.removeItem(keyOf(userId));
}
