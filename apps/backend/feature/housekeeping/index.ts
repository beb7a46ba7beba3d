import type { Dependencies, Feature } from "../../dependencies";
import { makeHousekeepingJobs } from "./housekeepingJobs";

export function housekeepingFeature(dependencies: Dependencies): Feature {
  return { jobs: makeHousekeepingJobs(dependencies) };
}
