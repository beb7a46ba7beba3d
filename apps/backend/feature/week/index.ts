import type { Dependencies, Feature } from "../../dependencies";
import { makeSubmitUsecase } from "./submitUsecase";
import { makeWeekRoute } from "./weekRoute";
import { makeWeekUsecase } from "./weekUsecase";

export function weekFeature(dependencies: Dependencies): Feature {
  return { companyRoutes: [makeWeekRoute(makeWeekUsecase(dependencies), makeSubmitUsecase(dependencies))] };
}
