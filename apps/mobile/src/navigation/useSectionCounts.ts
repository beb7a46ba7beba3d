import { useInboxCount } from "../components/inbox/useInboxCount";
import { useUnreadMessageCount } from "../components/oneOnOne/useUnreadMessageCount";
import { useReviewCount } from "../components/teamReport/useReviewCount";
import type { Section } from "./sections";

/** How much is waiting for the person in each section. */
export function useSectionCounts(): Partial<Record<Section["name"], number>> {
  return { Inbox: useInboxCount(), TeamReport: useReviewCount(), OneOnOnes: useUnreadMessageCount() };
}
