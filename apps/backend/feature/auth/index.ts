import type { Dependencies, Feature } from "../../dependencies";
import { makeAuthJobs } from "./authJobs";
import { makeSignInRoute, makeSignOutRoute } from "./authRoute";
import { makeAuthUsecase } from "./authUsecase";
import { makeSessionUsecase } from "./sessionUsecase";

export function authFeature(dependencies: Dependencies): Feature {
  return {
    publicRoutes: [makeSignInRoute(makeAuthUsecase(dependencies), dependencies.rateLimit)],
    accountRoutes: [makeSignOutRoute(makeSessionUsecase(dependencies))],
    jobs: makeAuthJobs(dependencies),
  };
}
