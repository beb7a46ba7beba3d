import { useInboxCount } from "../components/inbox/useInboxCount";
import { useUnreadMessageCount } from "../components/oneOnOne/useUnreadMessageCount";
import { useReviewQueue } from "../components/teamReport/useReviewQueue";
import type { Section } from "./sections";

/** How much is waiting for the person in each section. */
export function useSectionCounts(): Partial<Record<Section["name"], number>> {
  return { Inbox: useInboxCount(), TeamReport: useReviewQueue().count, OneOnOnes: useUnreadMessageCount() };
}
