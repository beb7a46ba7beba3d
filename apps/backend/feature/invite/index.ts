import type { Dependencies, Feature } from "../../dependencies";
import { makeInviteJobs } from "./inviteJobs";
import { makeInviteRoute, makeJoinRoute } from "./inviteRoute";
import { makeInviteUsecase } from "./inviteUsecase";
import { makeJoinUsecase } from "./joinUsecase";

export function inviteFeature(dependencies: Dependencies): Feature {
  return {
    accountRoutes: [makeJoinRoute(makeJoinUsecase(dependencies))],
    companyRoutes: [makeInviteRoute(makeInviteUsecase(dependencies))],
    jobs: makeInviteJobs(dependencies),
  };
}
