import type { Dependencies, Feature } from "../../dependencies";
import { makeDeliveryRoute } from "./deliveryRoute";
import { makeDeliveryUsecase } from "./deliveryUsecase";
import { makeMailQueue } from "./mailQueue";
import { makeScheduledMailJobs } from "./scheduledMailJobs";

export function scheduledMailFeature(dependencies: Dependencies): Feature {
  const queue = makeMailQueue(dependencies.db);
  return {
    companyRoutes: [makeDeliveryRoute(makeDeliveryUsecase(dependencies))],
    jobs: makeScheduledMailJobs(dependencies),
    listeners: { accountDeleted: ({ userId }) => queue.erase(userId) },
  };
}
