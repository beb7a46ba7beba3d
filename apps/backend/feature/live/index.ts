import { HEARTBEAT } from "@quarterbeat/contract/live";
import { MINUTE } from "@quarterbeat/domain/time/instant";

import type { Dependencies, Feature } from "../../dependencies";
import { listenForSignals } from "../../infra/live/listen";
import { makeLiveHub } from "./liveHub";
import { makeLiveRoute, makeLiveTicketRoute } from "./liveRoute";
import { makeLiveTickets } from "./liveTickets";

export function liveFeature(dependencies: Dependencies): Feature {
  const { settings, logger } = dependencies;
  const tickets = makeLiveTickets(dependencies);
  const hub = makeLiveHub(dependencies);

  return {
    publicRoutes: [makeLiveRoute(tickets, hub)],
    companyRoutes: [makeLiveTicketRoute(tickets)],
    async start() {
      const stopListening = await listenForSignals(settings.DATABASE_URL, hub.listener, logger);
      const timers = [setInterval(hub.ping, HEARTBEAT), setInterval(hub.checkEveryone, 5 * MINUTE)];
      return async () => {
        timers.forEach(clearInterval);
        await stopListening();
        await hub.settled();
      };
    },
  };
}
