import type { Dependencies, Feature } from "../../dependencies";
import { makeCompileReport } from "./compileReport";
import { makePreviewJobs } from "./previewJobs";
import { makePreviewUsecase } from "./previewUsecase";
import { makeWeeklyReportRoute } from "./weeklyReportRoute";

export function weeklyReportFeature(dependencies: Dependencies): Feature {
  return {
    companyRoutes: [makeWeeklyReportRoute(makeCompileReport(dependencies), makePreviewUsecase(dependencies))],
    jobs: makePreviewJobs(dependencies),
  };
}
