import type { Dependencies, Feature } from "../../dependencies";
import { makeReviewRoute } from "./reviewRoute";
import { makeReviewUsecase } from "./reviewUsecase";

export function reviewFeature(dependencies: Dependencies): Feature {
  const reviews = makeReviewUsecase(dependencies);
  return {
    companyRoutes: [makeReviewRoute(reviews)],
    listeners: { weekSubmitted: ({ actor, week }) => reviews.request(actor, week) },
  };
}
