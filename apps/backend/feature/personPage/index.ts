import type { Dependencies, Feature } from "../../dependencies";
import { makePersonPageRoute } from "./personPageRoute";
import { makePersonPageUsecase } from "./personPageUsecase";

export function personPageFeature(dependencies: Dependencies): Feature {
  return { companyRoutes: [makePersonPageRoute(makePersonPageUsecase(dependencies))] };
}
