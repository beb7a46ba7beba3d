import type { Dependencies, Feature } from "../../dependencies";
import { makeLikeRoute } from "./likeRoute";
import { makeLikeUsecase } from "./likeUsecase";

export function likeFeature(dependencies: Dependencies): Feature {
  return { companyRoutes: [makeLikeRoute(makeLikeUsecase(dependencies))] };
}
