import { ORGANISATION_TOPIC, type Topic } from "@quarterbeat/contract/topic";
import { type Query, QueryCache, QueryClient } from "@tanstack/react-query";

import { toApiError } from "./apiError";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { topics: Topic[]; keepOffline: boolean };
  }
}

export function makeCache(): QueryClient {
  const queryCache = new QueryCache({
    // What was read stays through a bad connection, but not once the server has said no.
    onError(error, query) {
      const { code } = toApiError(error);
      if (code === "not_found" || code === "forbidden") query.setState({ data: undefined });
    },
  });
  return new QueryClient({
    queryCache,
    defaultOptions: { queries: { retry: false }, mutations: { networkMode: "always" } },
  });
}

/** The reads on screen load again now, and the rest when they are next shown. */
export async function refreshReads(client: QueryClient, isOutdated: (read: Query) => boolean): Promise<void> {
  async function refresh(read: Query): Promise<void> {
    // A request under way may be older than the change. However many changes come meanwhile, one follows it.
    if (read.state.fetchStatus === "fetching") await read.promise?.catch(() => undefined);
    await client.invalidateQueries({ predicate: (other) => other === read }, { cancelRefetch: false });
  }
  await Promise.all(client.getQueryCache().findAll({ predicate: isOutdated }).map(refresh));
}

export function refreshTopics(client: QueryClient, topics: readonly Topic[]): Promise<void> {
  const isEverything = topics.includes(ORGANISATION_TOPIC);
  return refreshReads(
    client,
    ({ meta }) => isEverything || (meta?.topics ?? []).some((topic) => topics.includes(topic)),
  );
}

export function readsOnScreen(client: QueryClient): Query[] {
  return client.getQueryCache().findAll({ type: "active", predicate: ({ meta }) => meta !== undefined });
}

/** What was read in any other company leaves the device, as the person has left that company. */
export function keepReadsOf(client: QueryClient, companyIds: unknown[]): void {
  client.removeQueries({
    predicate: ({ meta, queryKey: [companyId] }) => meta !== undefined && !companyIds.includes(companyId),
  });
}
