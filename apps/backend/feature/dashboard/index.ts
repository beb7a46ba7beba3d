import type { Dependencies, Feature } from "../../dependencies";
import { makeAttentionUsecase } from "./attentionUsecase";
import { makeDashboardRoute } from "./dashboardRoute";
import { makeDashboardUsecase } from "./dashboardUsecase";
import { makePeopleUsecase } from "./peopleUsecase";

export function dashboardFeature(dependencies: Dependencies): Feature {
  const route = makeDashboardRoute(
    makeDashboardUsecase(dependencies),
    makeAttentionUsecase(dependencies),
    makePeopleUsecase(dependencies),
  );
  return { companyRoutes: [route] };
}
