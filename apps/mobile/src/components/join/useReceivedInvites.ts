import type { JoinRoute } from "@quarterbeat/backend/feature/invite/joinRoute";
import type { ReceivedInvite } from "@quarterbeat/contract/invite";
import { useQuery } from "@tanstack/react-query";

import { accountApi, bodyOf } from "../../api/client";

/** Returns `undefined` while loading. A failure gives an empty list, since a code can still be typed. */
export function useReceivedInvites(code: string | undefined): ReceivedInvite[] | undefined {
  const { data, isLoading } = useQuery({
    queryKey: ["receivedInvites", code],
    queryFn: () => bodyOf(accountApi<JoinRoute>().invites.received.$get({ query: { code } })),
    // The server rate-limits lookups by code.
    refetchOnWindowFocus: !code,
    gcTime: 0,
  });
  return isLoading ? undefined : (data?.invites ?? []);
}
