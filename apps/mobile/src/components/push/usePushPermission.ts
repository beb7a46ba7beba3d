import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { type PushPermission, useServices } from "../../services/services";

const queryKey = ["push-permission"];

/** It is read again on each return to the app, since it can be changed in the device's settings. */
export function usePushPermission(): { permission: PushPermission | undefined; ask(): Promise<void> } {
  const { push } = useServices();
  const client = useQueryClient();
  const { data } = useQuery({ queryKey, queryFn: () => push.permission(), networkMode: "always" });
  const ask = useCallback(async () => {
    client.setQueryData(queryKey, await push.askPermission());
  }, [client, push]);
  return { permission: data, ask };
}
