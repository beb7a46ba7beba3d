import type { Dependencies, Feature } from "../../dependencies";
import { makeFeedListeners } from "./feedListeners";
import { makeFeedRoute } from "./feedRoute";
import { makeFeedUsecase } from "./feedUsecase";

export function feedFeature(dependencies: Dependencies): Feature {
  return {
    companyRoutes: [makeFeedRoute(makeFeedUsecase(dependencies))],
    listeners: makeFeedListeners(dependencies),
  };
}
