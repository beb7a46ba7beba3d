import type { Dependencies, Feature } from "./dependencies";
import { accountFeature } from "./feature/account";
import { apiTokenFeature } from "./feature/apiToken";
import { auditFeature } from "./feature/audit";
import { authFeature } from "./feature/auth";
import { awayFeature } from "./feature/away";
import { commentFeature } from "./feature/comment";
import { companyFeature } from "./feature/company";
import { crashFeature } from "./feature/crash";
import { dashboardFeature } from "./feature/dashboard";
import { directoryFeature } from "./feature/directory";
import { exportFeature } from "./feature/export";
import { feedFeature } from "./feature/feed";
import { goalFeature } from "./feature/goal";
import { healthWeightsFeature } from "./feature/healthWeights";
import { housekeepingFeature } from "./feature/housekeeping";
import { importFeature } from "./feature/import";
import { integrationFeature } from "./feature/integration";
import { inviteFeature } from "./feature/invite";
import { itemFeature } from "./feature/item";
import { keyResultFeature } from "./feature/keyResult";
import { kpiFeature } from "./feature/kpi";
import { likeFeature } from "./feature/like";
import { liveFeature } from "./feature/live";
import { mailInFeature } from "./feature/mailIn";
import { memberFeature } from "./feature/member";
import { noticeFeature } from "./feature/notice";
import { objectiveFeature } from "./feature/objective";
import { oneOnOneFeature } from "./feature/oneOnOne";
import { personPageFeature } from "./feature/personPage";
import { projectFeature } from "./feature/project";
import { pulseFeature } from "./feature/pulse";
import { pulseResultsFeature } from "./feature/pulseResults";
import { pushFeature } from "./feature/push";
import { reminderFeature } from "./feature/reminder";
import { reportFormFeature } from "./feature/reportForm";
import { reviewFeature } from "./feature/review";
import { scheduledMailFeature } from "./feature/scheduledMail";
import { searchFeature } from "./feature/search";
import { tallyFeature } from "./feature/tally";
import { teamFeature } from "./feature/team";
import { teamReportFeature } from "./feature/teamReport";
import { unsubscribeFeature } from "./feature/unsubscribe";
import { upvoteFeature } from "./feature/upvote";
import { weekFeature } from "./feature/week";
import { weeklyReportFeature } from "./feature/weeklyReport";

export const FEATURES: ((dependencies: Dependencies) => Feature)[] = [
  accountFeature,
  apiTokenFeature,
  auditFeature,
  authFeature,
  awayFeature,
  commentFeature,
  companyFeature,
  crashFeature,
  dashboardFeature,
  directoryFeature,
  exportFeature,
  feedFeature,
  goalFeature,
  healthWeightsFeature,
  housekeepingFeature,
  importFeature,
  integrationFeature,
  inviteFeature,
  itemFeature,
  keyResultFeature,
  kpiFeature,
  likeFeature,
  liveFeature,
  mailInFeature,
  memberFeature,
  noticeFeature,
  objectiveFeature,
  oneOnOneFeature,
  personPageFeature,
  projectFeature,
  pulseFeature,
  pulseResultsFeature,
  pushFeature,
  reminderFeature,
  reportFormFeature,
  reviewFeature,
  scheduledMailFeature,
  searchFeature,
  tallyFeature,
  teamFeature,
  teamReportFeature,
  unsubscribeFeature,
  upvoteFeature,
  weekFeature,
  weeklyReportFeature,
];
