import type { Dependencies, Feature } from "../../dependencies";
import { makeObjectiveReader } from "./objectiveReader";
import { makeObjectiveRoute } from "./objectiveRoute";
import { makeObjectiveUsecase } from "./objectiveUsecase";
import { makeQuarterEndRoute } from "./quarterEndRoute";
import { makeQuarterEndUsecase } from "./quarterEndUsecase";

export function objectiveFeature(dependencies: Dependencies): Feature {
  return {
    companyRoutes: [
      makeObjectiveRoute(makeObjectiveUsecase(dependencies), makeObjectiveReader(dependencies)),
      makeQuarterEndRoute(makeQuarterEndUsecase(dependencies)),
    ],
  };
}
