import type { Dependencies, Feature } from "../../dependencies";
import { makePushJobs } from "./pushJobs";
import { makePushRoute, makeTestPushRoute } from "./pushRoute";
import { makePushUsecase } from "./pushUsecase";

export function pushFeature(dependencies: Dependencies): Feature {
  const push = makePushUsecase(dependencies);
  return {
    accountRoutes: [makePushRoute(push)],
    companyRoutes: [makeTestPushRoute(push)],
    jobs: makePushJobs(dependencies),
  };
}
