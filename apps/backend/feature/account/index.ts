import type { Dependencies, Feature } from "../../dependencies";
import { makeAccountRoute } from "./accountRoute";
import { makeAccountUsecase } from "./accountUsecase";
import { makeDeletionUsecase } from "./deletionUsecase";

export function accountFeature(dependencies: Dependencies): Feature {
  return {
    accountRoutes: [makeAccountRoute(makeAccountUsecase(dependencies), makeDeletionUsecase(dependencies))],
  };
}
