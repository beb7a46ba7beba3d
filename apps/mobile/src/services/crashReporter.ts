import { describeCrash } from "./describeCrash";
import type { CrashReporter } from "./services";

let send: ((error: Error, during: string) => void) | undefined;

function withoutWords(error: unknown): Error {
  const { name, frames } = describeCrash(error);
  return Object.assign(new Error(name), { name, stack: [name, ...frames].join("\n    ") });
}

/** Firebase Crashlytics, in a build that has it. */
export const crashReporter: CrashReporter = {
  start() {
    try {
      // The import itself throws in a build without Firebase, and the app carries on.
      const firebase: typeof import("@react-native-firebase/crashlytics") = require("@react-native-firebase/crashlytics");
      const crashlytics = firebase.getCrashlytics();
      send = (error, during) => firebase.recordError(crashlytics, error, during);
    } catch {
      return;
    }
    // Crashlytics has just put in its own handler, which would send an uncaught error's message.
    const reportUncaught = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaught(withoutWords(error), isFatal));
  },

  record(error, during) {
    try {
      send?.(withoutWords(error), during);
    } catch {
      // There is nobody left to tell.
    }
  },
};
