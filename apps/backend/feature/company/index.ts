import type { Dependencies, Feature } from "../../dependencies";
import { makeCompanyRoute } from "./companyRoute";
import { makeCompanyUsecase } from "./companyUsecase";
import { makeFoundingRoute } from "./foundingRoute";
import { makeFoundingUsecase } from "./foundingUsecase";

export function companyFeature(dependencies: Dependencies): Feature {
  return {
    accountRoutes: [makeFoundingRoute(makeFoundingUsecase(dependencies))],
    companyRoutes: [makeCompanyRoute(makeCompanyUsecase(dependencies))],
  };
}
