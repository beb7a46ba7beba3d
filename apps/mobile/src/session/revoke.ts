import { readJson } from "@quarterbeat/contract/json";
import { Platform } from "react-native";

import { toApiError } from "../api/apiError";
import { onChanceToConnect } from "../api/connection";
import { asBearer, http } from "../api/http";
import { secureStorage } from "../services/secureStorage";
import type { Stop } from "../services/services";
import { type Bearer, bearerSchema } from "./sessionStore";

const KEY = "unfinished-sign-outs";
/** The keychain takes about 2 KB in one entry. */
const MOST_KEPT = 8;

async function listUnfinished(): Promise<Bearer[]> {
  return readJson(bearerSchema.array(), await secureStorage.getItem(KEY)) ?? [];
}

async function changeUnfinished(change: (bearers: Bearer[]) => Bearer[]): Promise<void> {
  await secureStorage.setItem(KEY, JSON.stringify(change(await listUnfinished()).slice(-MOST_KEPT)));
}

function endOnServer(bearer: Bearer): Promise<boolean> {
  return http.post("/auth/sign-out", undefined, { ...asBearer(bearer), timeout: 4000 }).then(
    () => true,
    (error: unknown) => toApiError(error).code === "unauthenticated",
  );
}

/**
 * Ends a session on its server. A phone that cannot get through tries again later, or the person's pushes
 * would keep coming to it. A browser gets none, and has no keychain to hold the token meanwhile.
 */
export async function revoke({ token, serverUrl }: Bearer): Promise<void> {
  const bearer = { token, serverUrl };
  if ((await endOnServer(bearer)) || Platform.OS === "web") return;
  await changeUnfinished((others) => [...others, bearer]);
}

export function finishSignOuts(): Stop {
  async function finish(): Promise<void> {
    for (const bearer of await listUnfinished())
      if (await endOnServer(bearer))
        await changeUnfinished((all) => all.filter(({ token }) => token !== bearer.token));
  }
  finish();
  return onChanceToConnect(finish);
}
