import { useEffect, useState } from "react";

import { watchConnection } from "./api/connection";
import { http } from "./api/http";
import { openLaunchLink, openLink, watchLinks } from "./navigation/links";
import { type Services, stopAll } from "./services/services";
import { finishSignOuts } from "./session/revoke";
import { restoreServerAddress } from "./session/serverAddress";
import { followOtherTabs, restoreSession } from "./session/sessionStore";

/** Reads what the device holds, which needs no network, and gives true once the first screen can show. */
export function useLaunch({ network, serverUrl, push, crashes }: Services): boolean {
  const [isLaunched, setIsLaunched] = useState(false);

  useEffect(() => {
    http.defaults.adapter = network.request;
    restoreServerAddress(serverUrl)
      .then(restoreSession)
      .then(openLaunchLink)
      .catch((error: unknown) => crashes.record(error, "storage"))
      .then(() => setIsLaunched(true));
    return stopAll([
      watchConnection(),
      followOtherTabs(),
      finishSignOuts(),
      watchLinks(),
      push.onOpen(openLink),
    ]);
  }, [network, serverUrl, push, crashes]);

  return isLaunched;
}
