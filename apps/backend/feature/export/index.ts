import type { Dependencies, Feature } from "../../dependencies";
import { makeExportRoute } from "./exportRoute";
import { makeExportUsecase } from "./exportUsecase";

export function exportFeature(dependencies: Dependencies): Feature {
  return { companyRoutes: [makeExportRoute(makeExportUsecase(dependencies))] };
}
