import type { Dependencies, Feature } from "../../dependencies";
import { makePulseResultsRoute } from "./pulseResultsRoute";
import { makePulseResultsUsecase } from "./pulseResultsUsecase";

export function pulseResultsFeature(dependencies: Dependencies): Feature {
  return { companyRoutes: [makePulseResultsRoute(makePulseResultsUsecase(dependencies))] };
}
