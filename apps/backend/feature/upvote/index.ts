import type { Dependencies, Feature } from "../../dependencies";
import { makeUpvoteRoute } from "./upvoteRoute";
import { makeUpvoteUsecase } from "./upvoteUsecase";

export function upvoteFeature(dependencies: Dependencies): Feature {
  return { companyRoutes: [makeUpvoteRoute(makeUpvoteUsecase(dependencies))] };
}
