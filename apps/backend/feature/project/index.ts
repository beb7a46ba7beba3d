import type { Dependencies, Feature } from "../../dependencies";
import { makeProjectReader } from "./projectReader";
import { makeProjectRoute } from "./projectRoute";
import { makeProjectUsecase } from "./projectUsecase";
import { makeTagReader } from "./tagReader";
import { makeTagRoute } from "./tagRoute";

export function projectFeature(dependencies: Dependencies): Feature {
  return {
    companyRoutes: [
      makeProjectRoute(makeProjectUsecase(dependencies), makeProjectReader(dependencies)),
      makeTagRoute(makeTagReader(dependencies)),
    ],
  };
}
