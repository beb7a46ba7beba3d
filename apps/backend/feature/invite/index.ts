import type { Dependencies, Feature } from "../../dependencies";
import { makeInviteJobs } from "./inviteJobs";
import { makeInviteRoute } from "./inviteRoute";
import { makeInviteUsecase } from "./inviteUsecase";
import { makeJoinRoute } from "./joinRoute";
import { makeJoinUsecase } from "./joinUsecase";

export function inviteFeature(dependencies: Dependencies): Feature {
  return {
    accountRoutes: [makeJoinRoute(makeJoinUsecase(dependencies))],
    companyRoutes: [makeInviteRoute(makeInviteUsecase(dependencies))],
    jobs: makeInviteJobs(dependencies),
  };
}
