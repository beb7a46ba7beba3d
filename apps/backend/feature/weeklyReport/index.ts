import type { Dependencies, Feature } from "../../dependencies";
import { makeCompileReport } from "./compileReport";
import { makePreviewUsecase } from "./previewUsecase";
import { makeWeeklyReportRoute } from "./weeklyReportRoute";

export function weeklyReportFeature(dependencies: Dependencies): Feature {
  const preview = makePreviewUsecase(dependencies);
  return {
    companyRoutes: [makeWeeklyReportRoute(makeCompileReport(dependencies), preview)],
    jobs: [preview.job],
  };
}
