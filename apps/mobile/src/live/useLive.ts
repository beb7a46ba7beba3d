import type { LiveTicketRoute } from "@quarterbeat/backend/feature/live/liveRoute";
import { type LiveEvent, MOST_WATCHED_TOPICS } from "@quarterbeat/contract/live";
import type { Topic } from "@quarterbeat/contract/topic";
import type { CompanyId } from "@quarterbeat/domain/ids";
import { onlineManager, type QueryClient, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { toApiError } from "../api/apiError";
import { readsOnScreen, refreshReads, refreshTopics } from "../api/cache";
import { bodyOf, companyApi } from "../api/client";
import { onChanceToConnect } from "../api/connection";
import { showPush } from "../components/push/showPush";
import { type Services, type Stop, stopAll, useServices } from "../services/services";
import { refreshAccount } from "../session/refreshAccount";
import { getAbsoluteApiUrl } from "../session/serverAddress";
import { currentMembership, useSession } from "../session/useSession";
import { openLiveConnection } from "./liveConnection";

/** Long enough for a screen's reads to be listed together. */
const WATCH_AFTER = 50;

async function fetchLiveUrl(serverUrl: string, companyId: CompanyId): Promise<string> {
  try {
    const { ticket } = await bodyOf(companyApi(companyId)<LiveTicketRoute>()["live-tickets"].$post());
    return `${getAbsoluteApiUrl(serverUrl).replace(/^http/, "ws")}/live?ticket=${ticket}`;
  } catch (error) {
    // This is how an open app learns that its person has been deactivated.
    if (toApiError(error).code === "not_found") await refreshAccount();
    throw error;
  }
}

function followCompany(address: () => Promise<string>, client: QueryClient, services: Services): Stop {
  const connection = openLiveConnection({ address, openSocket: services.network.openSocket, onEvent });
  const planned = new Map<string, ReturnType<typeof setTimeout>>();
  let watched: Topic[] = [];

  function planOnce(name: string, delay: number, step: () => void): void {
    const run = (): unknown => planned.delete(name) && step();
    if (!planned.has(name)) planned.set(name, setTimeout(run, delay));
  }

  function watchScreen(): void {
    const onScreen = new Set(readsOnScreen(client).flatMap(({ meta }) => meta?.topics ?? []));
    const topics = [...onScreen].slice(0, MOST_WATCHED_TOPICS);
    if (topics.join() !== watched.join()) connection.send({ type: "watch", topics });
    watched = topics;
  }

  function catchUp(remembers: number): void {
    watched = [];
    watchScreen();
    const since = Date.now() - remembers;
    refreshReads(
      client,
      ({ state }) =>
        state.fetchStatus === "idle" && (state.status === "error" || state.dataUpdatedAt < since),
    );
  }

  function onEvent(event: LiveEvent): void {
    if (event.type === "ready") catchUp(event.remembers);
    if (event.type === "pushed") showPush(services, event.id);
    if (event.type === "changed")
      planOnce(`refresh ${event.topic}`, Math.random() * event.within, () =>
        refreshTopics(client, [event.topic]),
      );
  }

  return stopAll([
    client.getQueryCache().subscribe(() => planOnce("watch", WATCH_AFTER, watchScreen)),
    onlineManager.subscribe((isOnline) => isOnline || connection.drop()),
    onChanceToConnect(connection.retryNow),
    connection.close,
    () => planned.forEach(clearTimeout),
  ]);
}

/** Loads the reads on screen again when the server says that their topics have changed. */
export function useLive(): void {
  const session = useSession();
  const client = useQueryClient();
  const services = useServices();
  const { serverUrl } = session;
  const companyId = currentMembership(session)?.companyId;
  useEffect(
    () => companyId && followCompany(() => fetchLiveUrl(serverUrl, companyId), client, services),
    [serverUrl, companyId, client, services],
  );
}
