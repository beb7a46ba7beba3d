import account from "./account.json" with { type: "json" };
import apiToken from "./apiToken.json" with { type: "json" };
import audit from "./audit.json" with { type: "json" };
import auth from "./auth.json" with { type: "json" };
import away from "./away.json" with { type: "json" };
import checkIn from "./checkIn.json" with { type: "json" };
import common from "./common.json" with { type: "json" };
import company from "./company.json" with { type: "json" };
import dashboard from "./dashboard.json" with { type: "json" };
import device from "./device.json" with { type: "json" };
import errors from "./errors.json" with { type: "json" };
import exportStrings from "./export.json" with { type: "json" };
import feed from "./feed.json" with { type: "json" };
import feedback from "./feedback.json" with { type: "json" };
import goal from "./goal.json" with { type: "json" };
import health from "./health.json" with { type: "json" };
import importStrings from "./import.json" with { type: "json" };
import inbox from "./inbox.json" with { type: "json" };
import integration from "./integration.json" with { type: "json" };
import invite from "./invite.json" with { type: "json" };
import item from "./item.json" with { type: "json" };
import join from "./join.json" with { type: "json" };
import keyResult from "./keyResult.json" with { type: "json" };
import kpi from "./kpi.json" with { type: "json" };
import mailIn from "./mailIn.json" with { type: "json" };
import member from "./member.json" with { type: "json" };
import navigation from "./navigation.json" with { type: "json" };
import objective from "./objective.json" with { type: "json" };
import oneOnOne from "./oneOnOne.json" with { type: "json" };
import outbox from "./outbox.json" with { type: "json" };
import person from "./person.json" with { type: "json" };
import preferences from "./preferences.json" with { type: "json" };
import project from "./project.json" with { type: "json" };
import pulse from "./pulse.json" with { type: "json" };
import pulseResults from "./pulseResults.json" with { type: "json" };
import push from "./push.json" with { type: "json" };
import reminder from "./reminder.json" with { type: "json" };
import reportForm from "./reportForm.json" with { type: "json" };
import search from "./search.json" with { type: "json" };
import settings from "./settings.json" with { type: "json" };
import team from "./team.json" with { type: "json" };
import teamReport from "./teamReport.json" with { type: "json" };
import unsubscribe from "./unsubscribe.json" with { type: "json" };
import week from "./week.json" with { type: "json" };
import weeklyReport from "./weeklyReport.json" with { type: "json" };

export const en = {
  account,
  apiToken,
  audit,
  auth,
  away,
  checkIn,
  common,
  company,
  dashboard,
  device,
  errors,
  export: exportStrings,
  feed,
  feedback,
  goal,
  health,
  import: importStrings,
  inbox,
  integration,
  invite,
  item,
  join,
  keyResult,
  kpi,
  mailIn,
  member,
  navigation,
  objective,
  oneOnOne,
  outbox,
  person,
  preferences,
  project,
  pulse,
  pulseResults,
  push,
  reminder,
  reportForm,
  search,
  settings,
  team,
  teamReport,
  unsubscribe,
  week,
  weeklyReport,
};
