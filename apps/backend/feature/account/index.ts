import type { Dependencies, Feature } from "../../dependencies";
import { makeAccountRoute } from "./accountRoute";
import { makeAccountUsecase } from "./accountUsecase";

export function accountFeature(dependencies: Dependencies): Feature {
  return { accountRoutes: [makeAccountRoute(makeAccountUsecase(dependencies))] };
}
