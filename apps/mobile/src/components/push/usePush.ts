import AsyncStorage from "@react-native-async-storage/async-storage";
import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { Platform } from "react-native";

import { refreshReads } from "../../api/cache";
import { useWrites } from "../../outbox/useWrites";
import { useServices } from "../../services/services";
import { submitWrite } from "../week/weekWrites";
import { usePushPermission } from "./usePushPermission";

const ASKED_KEY = "asked-for-push";

async function askOnce(ask: () => Promise<void>): Promise<void> {
  if (await AsyncStorage.getItem(ASKED_KEY)) return;
  await AsyncStorage.setItem(ASKED_KEY, "yes");
  await ask();
}

/** Keeps this device registered for the signed-in person's pushes. */
export function usePush(): void {
  const { push } = useServices();
  const client = useQueryClient();
  const { permission, ask } = usePushPermission();
  const [token, setToken] = useState<string>();
  const hasSubmitted = useWrites().some(({ kind }) => kind === submitWrite.name);

  // With a report just sent, there is an answer to wait for. A browser may ask only on a click, in Settings.
  useEffect(() => {
    if (hasSubmitted && permission === "undetermined" && Platform.OS !== "web") askOnce(ask);
  }, [hasSubmitted, permission, ask]);

  useEffect(() => (permission === "granted" ? push.onToken(setToken) : undefined), [permission, push]);

  // As a query, the registration waits for a network and retries with back-off until it succeeds.
  useQuery({
    queryKey: ["push-device", token],
    queryFn: token ? () => push.register(token).then(() => token) : skipToken,
    staleTime: "static",
    retry: true,
  });

  // A push can get through where the live connection cannot.
  useEffect(() => push.onReceive(() => refreshReads(client, () => true)), [push, client]);
}
