import type { Dependencies, Feature } from "../../dependencies";
import { makeInboxRoute } from "./inboxRoute";
import { makeInboxUsecase } from "./inboxUsecase";
import { makeNoticeJobs } from "./noticeJobs";
import { makeNoticeListeners } from "./noticeListeners";
import { makePreferenceRoute } from "./preferenceRoute";
import { makePreferenceUsecase } from "./preferenceUsecase";

export function noticeFeature(dependencies: Dependencies): Feature {
  return {
    companyRoutes: [
      makeInboxRoute(makeInboxUsecase(dependencies)),
      makePreferenceRoute(makePreferenceUsecase(dependencies)),
    ],
    jobs: makeNoticeJobs(dependencies),
    listeners: makeNoticeListeners(dependencies),
  };
}
