import type { Dependencies, Feature } from "../../dependencies";
import { makeReportFormRoute } from "./reportFormRoute";
import { makeReportFormUsecase } from "./reportFormUsecase";

export function reportFormFeature(dependencies: Dependencies): Feature {
  return { companyRoutes: [makeReportFormRoute(makeReportFormUsecase(dependencies))] };
}
