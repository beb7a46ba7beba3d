import type { Dependencies, Feature } from "../../dependencies";
import { makeSubmitUsecase } from "./submitUsecase";
import { makeWeekReader } from "./weekReader";
import { makeWeekRoute } from "./weekRoute";

export function weekFeature(dependencies: Dependencies): Feature {
  return { companyRoutes: [makeWeekRoute(makeSubmitUsecase(dependencies), makeWeekReader(dependencies))] };
}
