import type { Dependencies, Feature } from "../../dependencies";
import { makeKpiReader } from "./kpiReader";
import { makeKpiRoute } from "./kpiRoute";
import { makeKpiUsecase } from "./kpiUsecase";

export function kpiFeature(dependencies: Dependencies): Feature {
  return { companyRoutes: [makeKpiRoute(makeKpiUsecase(dependencies), makeKpiReader(dependencies))] };
}
