import type { CrashRoute } from "@quarterbeat/backend/feature/crash/crashRoute";

import { accountApi } from "../api/client";
import { describeCrash } from "./describeCrash";
import type { CrashReporter } from "./services";

const reported = new Set<string>();

/** Crashlytics has no web SDK, so a browser's errors go to its own server's log, each once. */
export const crashReporter: CrashReporter = {
  start() {
    addEventListener("error", ({ error }) => error && crashReporter.record(error, "uncaught"));
    addEventListener("unhandledrejection", ({ reason }) => crashReporter.record(reason, "uncaught"));
  },

  record(error, during) {
    const json = { ...describeCrash(error), during };
    const identity = JSON.stringify(json);
    if (reported.has(identity)) return;
    reported.add(identity);
    const api = accountApi<CrashRoute>();
    api["crash-reports"].$post({ json }).catch(() => undefined);
  },
};
