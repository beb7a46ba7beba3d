import { countOpenQuestions } from "@quarterbeat/contract/notice";

import { useInbox } from "./useInbox";

/** Weeks to review are left out: the Team report has its own count. */
export function useInboxCount(): number {
  const { data } = useInbox();
  return data ? countOpenQuestions(data) + data.unreadCount : 0;
}
