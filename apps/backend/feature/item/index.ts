import type { Dependencies, Feature } from "../../dependencies";
import { makeItemReader } from "./itemReader";
import { makeItemRoute } from "./itemRoute";
import { makeItemUsecase } from "./itemUsecase";

export function itemFeature(dependencies: Dependencies): Feature {
  return { companyRoutes: [makeItemRoute(makeItemUsecase(dependencies), makeItemReader(dependencies))] };
}
