import type { Dependencies, Feature } from "../../dependencies";
import { makeAuthJobs } from "./authJobs";
import { makeSignInRoute } from "./authRoute";
import { makeAuthUsecase } from "./authUsecase";
import { makeCredentialsRoute } from "./credentialsRoute";
import { makeCredentialsUsecase } from "./credentialsUsecase";
import { makeDeviceRoute } from "./deviceRoute";
import { makeSessionUsecase } from "./sessionUsecase";

export function authFeature(dependencies: Dependencies): Feature {
  return {
    publicRoutes: [makeSignInRoute(makeAuthUsecase(dependencies), dependencies.rateLimit)],
    accountRoutes: [
      makeDeviceRoute(makeSessionUsecase(dependencies)),
      makeCredentialsRoute(makeCredentialsUsecase(dependencies)),
    ],
    jobs: makeAuthJobs(dependencies),
  };
}
