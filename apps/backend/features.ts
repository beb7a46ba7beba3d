import type { Dependencies, Feature } from "./dependencies";
import { accountFeature } from "./feature/account";
import { authFeature } from "./feature/auth";
import { companyFeature } from "./feature/company";
import { directoryFeature } from "./feature/directory";
import { housekeepingFeature } from "./feature/housekeeping";
import { inviteFeature } from "./feature/invite";
import { itemFeature } from "./feature/item";
import { noticeFeature } from "./feature/notice";
import { pulseFeature } from "./feature/pulse";
import { pushFeature } from "./feature/push";
import { teamFeature } from "./feature/team";
import { teamReportFeature } from "./feature/teamReport";
import { unsubscribeFeature } from "./feature/unsubscribe";
import { weekFeature } from "./feature/week";

export const FEATURES: ((dependencies: Dependencies) => Feature)[] = [
  accountFeature,
  authFeature,
  companyFeature,
  directoryFeature,
  housekeepingFeature,
  inviteFeature,
  itemFeature,
  noticeFeature,
  pulseFeature,
  pushFeature,
  teamFeature,
  teamReportFeature,
  unsubscribeFeature,
  weekFeature,
];
