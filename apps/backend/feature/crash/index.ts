import type { Dependencies, Feature } from "../../dependencies";
import { makeCrashRoute } from "./crashRoute";

export function crashFeature(dependencies: Dependencies): Feature {
  return { publicRoutes: [makeCrashRoute(dependencies)] };
}
