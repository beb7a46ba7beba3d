import type { Dependencies, Feature } from "../../dependencies";
import { makeConnectionRoute } from "./connectionRoute";
import { makeConnectionUsecase } from "./connectionUsecase";
import { makeIntegrationJobs } from "./integrationJobs";
import { makeIntegrationRepository } from "./integrationRepository";
import { makeIntegrationRoute } from "./integrationRoute";
import { makeIntegrationUsecase } from "./integrationUsecase";
import { makeMatchRoute } from "./matchRoute";
import { makeMatchUsecase } from "./matchUsecase";

export function integrationFeature(dependencies: Dependencies): Feature {
  const integrations = makeIntegrationRepository(dependencies.db);
  const matches = makeMatchUsecase(dependencies);
  return {
    companyRoutes: [
      makeIntegrationRoute(makeIntegrationUsecase(dependencies)),
      makeConnectionRoute(makeConnectionUsecase(dependencies)),
      makeMatchRoute(matches),
    ],
    jobs: makeIntegrationJobs(dependencies),
    listeners: {
      writeAccessLost: ({ before, successor }) =>
        matches.handOver(before.companyId, before.userId, successor.userId),
      companyClosed: ({ companyId }) => integrations.removeAll(companyId),
    },
  };
}
