import type { Dependencies, Feature } from "../../dependencies";
import { makeTeamReportRoute } from "./teamReportRoute";
import { makeTeamReportUsecase } from "./teamReportUsecase";

export function teamReportFeature(dependencies: Dependencies): Feature {
  return { companyRoutes: [makeTeamReportRoute(makeTeamReportUsecase(dependencies))] };
}
