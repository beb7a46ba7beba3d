import type { Dependencies, Feature } from "../../dependencies";
import { makeArchiveUsecase } from "./archiveUsecase";
import { makeTeamRoute } from "./teamRoute";
import { makeTeamUsecase } from "./teamUsecase";

export function teamFeature(dependencies: Dependencies): Feature {
  return { companyRoutes: [makeTeamRoute(makeTeamUsecase(dependencies), makeArchiveUsecase(dependencies))] };
}
