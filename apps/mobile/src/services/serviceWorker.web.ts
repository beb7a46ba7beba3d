import { HOUR } from "@quarterbeat/domain/time/instant";
import { focusManager } from "@tanstack/react-query";
import { Workbox } from "workbox-window";

import { useNewRelease } from "./newRelease";

/** Keeps the app's files on the device, so that it opens without a network, and looks for new releases. */
export function registerServiceWorker(): void {
  if (!("serviceWorker" in navigator)) return;
  const worker = new Workbox("/serviceWorker.js");
  const reload = (): void => location.reload();
  const lookForRelease = (): unknown => worker.update().catch(() => undefined);

  function open(): void {
    worker.addEventListener("controlling", reload);
    worker.messageSkipWaiting();
  }

  // A release that arrives mid-visit waits to be asked for, as a reload could take a half-filled form with it.
  worker.addEventListener("waiting", ({ wasWaitingBeforeRegister }) =>
    wasWaitingBeforeRegister ? open() : useNewRelease.setState({ open }),
  );
  // Another tab has opened it.
  worker.addEventListener("controlling", () => {
    if (useNewRelease.getState().open) useNewRelease.setState({ open: reload });
  });

  worker.register().then(
    () => {
      focusManager.subscribe((isFocused) => isFocused && lookForRelease());
      setInterval(lookForRelease, HOUR);
    },
    // Some private windows allow none. The app then needs a network to open.
    () => undefined,
  );
}
