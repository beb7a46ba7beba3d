import type { MemberRoute } from "@quarterbeat/backend/feature/member/memberRoute";
import { type Member, type MemberFilter, PEOPLE_TOPIC } from "@quarterbeat/contract/member";

import { type PagedRead, usePagedRead } from "../../api/useRead";

export function useMembers(filter: MemberFilter): PagedRead<Member> {
  return usePagedRead({
    key: ["members", filter],
    topics: [PEOPLE_TOPIC],
    keepPrevious: true,
    fetch: (api, cursor) => api<MemberRoute>().members.$get({ query: { ...filter, cursor } }),
  });
}
