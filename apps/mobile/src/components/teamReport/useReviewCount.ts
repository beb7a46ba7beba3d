import { useReviewQueue } from "./useReviewQueue";

export function useReviewCount(): number {
  return useReviewQueue().count;
}
