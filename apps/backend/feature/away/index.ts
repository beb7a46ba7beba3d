import type { Dependencies, Feature } from "../../dependencies";
import { makeAwayRoute } from "./awayRoute";
import { makeAwayUsecase } from "./awayUsecase";

export function awayFeature(dependencies: Dependencies): Feature {
  return { companyRoutes: [makeAwayRoute(makeAwayUsecase(dependencies))] };
}
