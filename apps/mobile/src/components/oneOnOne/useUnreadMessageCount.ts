import type { OneOnOneRoute } from "@quarterbeat/backend/feature/oneOnOne/oneOnOneRoute";
import { ONE_ON_ONES_TOPIC } from "@quarterbeat/contract/oneOnOne";

import { useRead } from "../../api/useRead";
import { useMember } from "../../session/useSession";

export function useUnreadMessageCount(): number {
  const { data } = useRead({
    key: ["unread-messages"],
    topics: [ONE_ON_ONES_TOPIC],
    keepOffline: true,
    enabled: useMember().can.write,
    fetch: (api) => api<OneOnOneRoute>()["one-on-ones"].unread.$get(),
  });
  return data?.count ?? 0;
}
