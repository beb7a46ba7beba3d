import type { Page } from "@quarterbeat/contract/page";
import type { Topic } from "@quarterbeat/contract/topic";
import { HOUR } from "@quarterbeat/domain/time/instant";
import { t } from "@quarterbeat/i18n";
import { keepPreviousData, type UseQueryResult, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { createContext, use, useMemo } from "react";

import { useMember } from "../session/useSession";
import { type ApiError, toApiError } from "./apiError";
import { type Api, bodyOf, companyApi, type Reply } from "./client";
import { KEEP_READS_FOR } from "./readsToStore";

/** False inside a screen that is mounted but not shown. Its reads rest, and load again when it is. */
export const IsShownContext = createContext(true);

type ReadOptions = {
  /** Names the read within the company. It holds every value that `fetch` uses. */
  key: readonly unknown[];
  topics: Topic[];
  /** Stores the result, so that it opens without a network. */
  keepOffline?: boolean;
  /** Shows the last result while another key loads, as a search box should. */
  keepPrevious?: boolean;
  enabled?: boolean;
};

export type Read<Data> = {
  data: Data | undefined;
  /** When the request for `data` began, by the device's clock. */
  readAt: number;
  /** Why there is no data. */
  error: ApiError | undefined;
  reload(): Promise<unknown>;
};

export type PagedRead<Row> = Read<Row[]> & { hasMore: boolean; isLoadingMore: boolean; loadMore(): void };

function useSharedOptions({ key, topics, keepOffline = false, keepPrevious, enabled }: ReadOptions) {
  const { companyId } = useMember();
  return {
    api: companyApi(companyId),
    queryKey: [companyId, ...key],
    meta: { topics, keepOffline },
    gcTime: keepOffline ? KEEP_READS_FOR : HOUR,
    subscribed: use(IsShownContext),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    enabled,
  };
}

async function timed<Body>(fetch: () => Reply<Body>): Promise<{ readAt: number; body: Body }> {
  return { readAt: Date.now(), body: await bodyOf(fetch()) };
}

function toRead<Data>(
  query: Pick<UseQueryResult, "error" | "isPaused" | "isPlaceholderData" | "refetch">,
  queryData: Data | undefined,
  readAt = 0,
): Read<Data> {
  // Offline, the previous key's data would be shown indefinitely as this key's.
  const data = query.isPaused && query.isPlaceholderData ? undefined : queryData;
  const offline: ApiError | undefined = query.isPaused
    ? { code: "offline", message: t("errors.code.offline") }
    : undefined;
  const error = query.error ? toApiError(query.error) : offline;
  return { data, readAt, error: data === undefined ? error : undefined, reload: () => query.refetch() };
}

export function useRead<Data>(options: ReadOptions & { fetch(api: Api): Reply<Data> }): Read<Data> {
  const { api, ...shared } = useSharedOptions(options);
  const query = useQuery({ ...shared, queryFn: () => timed(() => options.fetch(api)) });
  return toRead(query, query.data?.body, query.data?.readAt);
}

export function usePagedRead<Row>(
  options: ReadOptions & { fetch(api: Api, cursor: string | undefined): Reply<Page<Row>> },
): PagedRead<Row> {
  const { api, ...shared } = useSharedOptions(options);
  const query = useInfiniteQuery({
    ...shared,
    initialPageParam: "",
    queryFn: ({ pageParam }) => timed(() => options.fetch(api, pageParam || undefined)),
    getNextPageParam: (page) => page.body.nextCursor,
  });
  const pages = query.data?.pages;
  const rows = useMemo(() => pages?.flatMap((page) => page.body.data), [pages]);
  return {
    ...toRead(query, rows, pages?.[0]?.readAt),
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }),
  };
}
