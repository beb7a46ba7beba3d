import type { ScreenName } from "@quarterbeat/contract/links";
import type { ComponentType } from "react";

import { ForgotPasswordScreen } from "../components/auth/ForgotPasswordScreen";
import { SignInScreen } from "../components/auth/SignInScreen";
import { SignUpScreen } from "../components/auth/SignUpScreen";
import { DashboardScreen } from "../components/dashboard/DashboardScreen";
import { HealthWeightsScreen } from "../components/dashboard/HealthWeightsScreen";
import { FeedScreen } from "../components/feed/FeedScreen";
import { InboxScreen } from "../components/inbox/InboxScreen";
import { NotificationSettingsScreen } from "../components/inbox/NotificationSettingsScreen";
import { ItemScreen } from "../components/item/ItemScreen";
import { JoinScreen } from "../components/join/JoinScreen";
import { KpiScreen } from "../components/kpi/KpiScreen";
import { KpisScreen } from "../components/kpi/KpisScreen";
import { MailInScreen } from "../components/mailIn/MailInScreen";
import { ObjectiveScreen } from "../components/objective/ObjectiveScreen";
import { OkrsScreen } from "../components/objective/OkrsScreen";
import { OneOnOneScreen } from "../components/oneOnOne/OneOnOneScreen";
import { OneOnOnesScreen } from "../components/oneOnOne/OneOnOnesScreen";
import { UnsentScreen } from "../components/outbox/UnsentScreen";
import { PersonScreen } from "../components/person/PersonScreen";
import { ProjectScreen } from "../components/project/ProjectScreen";
import { ProjectsScreen } from "../components/project/ProjectsScreen";
import { TagScreen } from "../components/project/TagScreen";
import { PulseResultsScreen } from "../components/pulseResults/PulseResultsScreen";
import { CompanyMailScreen } from "../components/reminder/CompanyMailScreen";
import { ReminderSettingsScreen } from "../components/reminder/ReminderSettingsScreen";
import { SearchScreen } from "../components/search/SearchScreen";
import { MoreScreen } from "../components/settings/MoreScreen";
import { SettingsScreen } from "../components/settings/SettingsScreen";
import { MemberWeekScreen } from "../components/teamReport/MemberWeekScreen";
import { TeamReportScreen } from "../components/teamReport/TeamReportScreen";
import { MyWeekScreen } from "../components/week/MyWeekScreen";
import { WeeklyReportScreen } from "../components/weeklyReport/WeeklyReportScreen";

export const SCREENS: Partial<Record<ScreenName, ComponentType>> = {
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  ForgotPassword: ForgotPasswordScreen,
  Join: JoinScreen,
  MyWeek: MyWeekScreen,
  Inbox: InboxScreen,
  Okrs: OkrsScreen,
  Kpis: KpisScreen,
  Projects: ProjectsScreen,
  TeamReport: TeamReportScreen,
  WeeklyReport: WeeklyReportScreen,
  OneOnOnes: OneOnOnesScreen,
  Dashboard: DashboardScreen,
  Feed: FeedScreen,
  Settings: SettingsScreen,
  More: MoreScreen,
  Search: SearchScreen,
  Item: ItemScreen,
  Unsent: UnsentScreen,
  Person: PersonScreen,
  MemberWeek: MemberWeekScreen,
  Objective: ObjectiveScreen,
  Kpi: KpiScreen,
  Project: ProjectScreen,
  Tag: TagScreen,
  OneOnOne: OneOnOneScreen,
  PulseResults: PulseResultsScreen,
  NotificationSettings: NotificationSettingsScreen,
  ReminderSettings: ReminderSettingsScreen,
  MailIn: MailInScreen,
  HealthWeights: HealthWeightsScreen,
  CompanyMail: CompanyMailScreen,
};
