import type { Dependencies, Feature } from "../../dependencies";
import { makeTeamRoute } from "./teamRoute";
import { makeTeamUsecase } from "./teamUsecase";

export function teamFeature(dependencies: Dependencies): Feature {
  return { companyRoutes: [makeTeamRoute(makeTeamUsecase(dependencies))] };
}
