import type { Dependencies, Feature } from "../../dependencies";
import { makeMemberReader } from "./memberReader";
import { makeMemberRoute } from "./memberRoute";
import { makeMemberUsecase } from "./memberUsecase";

export function memberFeature(dependencies: Dependencies): Feature {
  return {
    companyRoutes: [makeMemberRoute(makeMemberUsecase(dependencies), makeMemberReader(dependencies))],
  };
}
