import type { Dependencies, Feature } from "../../dependencies";
import { makeCheckInReader } from "./checkInReader";
import { makeCheckInRoute } from "./checkInRoute";
import { makeCheckInUsecase } from "./checkInUsecase";
import { makeKeyResultReader } from "./keyResultReader";
import { makeKeyResultRoute } from "./keyResultRoute";
import { makeKeyResultUsecase } from "./keyResultUsecase";

export function keyResultFeature(dependencies: Dependencies): Feature {
  return {
    companyRoutes: [
      makeKeyResultRoute(makeKeyResultUsecase(dependencies), makeKeyResultReader(dependencies)),
      makeCheckInRoute(makeCheckInUsecase(dependencies), makeCheckInReader(dependencies)),
    ],
  };
}
