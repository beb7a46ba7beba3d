import type { Dependencies, Feature } from "../../dependencies";
import { makeHealthWeightsRoute } from "./healthWeightsRoute";
import { makeHealthWeightsUsecase } from "./healthWeightsUsecase";

export function healthWeightsFeature(dependencies: Dependencies): Feature {
  return { companyRoutes: [makeHealthWeightsRoute(makeHealthWeightsUsecase(dependencies))] };
}
