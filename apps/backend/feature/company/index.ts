import type { Dependencies, Feature } from "../../dependencies";
import { makeFoundingRoute } from "./foundingRoute";
import { makeFoundingUsecase } from "./foundingUsecase";

export function companyFeature(dependencies: Dependencies): Feature {
  return { accountRoutes: [makeFoundingRoute(makeFoundingUsecase(dependencies))] };
}
