import { ORGANISATION_TOPIC, type Topic } from "@quarterbeat/contract/topic";
import type { UserId } from "@quarterbeat/domain/ids";
import { DAY } from "@quarterbeat/domain/time/instant";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import {
  type PersistQueryClientProviderProps,
  removeOldestQuery,
} from "@tanstack/react-query-persist-client";

import { personalKey, useSessionStore } from "../session/sessionStore";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { topics: Topic[]; keepOffline: boolean };
  }
}

const KEEP_FOR = 21 * DAY;

export function makeCache(
  userId: UserId,
): Pick<PersistQueryClientProviderProps, "client" | "persistOptions"> {
  const client = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: KEEP_FOR }, mutations: { networkMode: "always" } },
  });
  const persister = createAsyncStoragePersister({
    key: personalKey(userId, "reads"),
    retry: removeOldestQuery,
    storage: {
      ...AsyncStorage,
      // Saving is throttled, and a late save must not bring back what signing out has cleared.
      setItem: async (key, value) =>
        useSessionStore.getState().session?.user.id === userId && AsyncStorage.setItem(key, value),
    },
  });
  return {
    client,
    persistOptions: {
      persister,
      maxAge: KEEP_FOR,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ meta, state }) => meta?.keepOffline === true && state.data !== undefined,
      },
    },
  };
}

/** Reads on screen that depend on these topics load again now, and the rest when they are next shown. */
export function refreshTopics(client: QueryClient, topics: readonly Topic[]): Promise<void> {
  if (topics.includes(ORGANISATION_TOPIC)) return client.invalidateQueries();
  return client.invalidateQueries({
    predicate: ({ meta }) => meta?.topics.some((topic) => topics.includes(topic)) ?? false,
  });
}
