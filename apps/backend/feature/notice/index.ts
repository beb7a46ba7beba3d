import type { Dependencies, Feature } from "../../dependencies";
import { makePreferenceRoute } from "./preferenceRoute";
import { makePreferenceUsecase } from "./preferenceUsecase";

export function noticeFeature(dependencies: Dependencies): Feature {
  return { companyRoutes: [makePreferenceRoute(makePreferenceUsecase(dependencies))] };
}
