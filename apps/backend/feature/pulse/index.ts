import type { Dependencies, Feature } from "../../dependencies";
import { makePulseReader } from "./pulseReader";
import { makePulseRoute } from "./pulseRoute";
import { makePulseUsecase } from "./pulseUsecase";

export function pulseFeature(dependencies: Dependencies): Feature {
  return { companyRoutes: [makePulseRoute(makePulseUsecase(dependencies), makePulseReader(dependencies))] };
}
