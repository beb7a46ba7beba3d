import type { Dependencies, Feature } from "../../dependencies";
import { makeApiTokenRoute } from "./apiTokenRoute";
import { makeApiTokenUsecase } from "./apiTokenUsecase";

export function apiTokenFeature(dependencies: Dependencies): Feature {
  const apiTokens = makeApiTokenUsecase(dependencies);
  return {
    accountRoutes: [makeApiTokenRoute(apiTokens)],
    listeners: {
      accountDeleted: ({ userId }) => apiTokens.revokeAll(userId),
      passwordReset: ({ userId }) => apiTokens.revokeAll(userId),
    },
  };
}
