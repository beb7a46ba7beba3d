import type { Dependencies, Feature } from "../../dependencies";
import { makeUnsubscribeRoute } from "./unsubscribeRoute";

export function unsubscribeFeature(dependencies: Dependencies): Feature {
  return { publicRoutes: [makeUnsubscribeRoute(dependencies)] };
}
