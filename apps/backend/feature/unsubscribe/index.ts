import type { Dependencies, Feature } from "../../dependencies";
import { makeUnsubscribeRoute } from "./unsubscribeRoute";
import { makeUnsubscribeUsecase } from "./unsubscribeUsecase";

export function unsubscribeFeature(dependencies: Dependencies): Feature {
  return {
    publicRoutes: [makeUnsubscribeRoute(makeUnsubscribeUsecase(dependencies), dependencies.settings)],
  };
}
