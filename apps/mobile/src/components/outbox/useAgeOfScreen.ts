import { MINUTE, toInstant } from "@quarterbeat/domain/time/instant";
import { formatAgo } from "@quarterbeat/i18n/format";
import { notifyManager, useQueryClient } from "@tanstack/react-query";
import { useCallback, useSyncExternalStore } from "react";

import { readsOnScreen } from "../../api/cache";
import { stopAll } from "../../services/services";
import { useSession } from "../../session/useSession";

/** How long ago the oldest thing on screen was read, in words. Undefined if nothing was. */
export function useAgeOfScreen(): string | undefined {
  const client = useQueryClient();
  const { timezone } = useSession().user;
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, MINUTE / 2);
      // Batched, because the cache also changes while other components render.
      const unsubscribe = client.getQueryCache().subscribe(notifyManager.batchCalls(onChange));
      return stopAll([unsubscribe, () => clearInterval(timer)]);
    },
    [client],
  );
  return useSyncExternalStore(subscribe, () => {
    const times = readsOnScreen(client).flatMap(({ state }) => (state.data ? state.dataUpdatedAt : []));
    if (times.length === 0) return undefined;
    return formatAgo(toInstant(Math.min(...times)), toInstant(Date.now()), timezone);
  });
}
