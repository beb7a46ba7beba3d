import type { ScreenName } from "@quarterbeat/contract/links";
import type { ComponentType } from "react";

import { CompaniesScreen } from "../components/account/CompaniesScreen";
import { ProfileScreen } from "../components/account/ProfileScreen";
import { SecurityScreen } from "../components/account/SecurityScreen";
import { ApiTokensScreen } from "../components/apiToken/ApiTokensScreen";
import { ForgotPasswordScreen } from "../components/auth/ForgotPasswordScreen";
import { SignInScreen } from "../components/auth/SignInScreen";
import { SignUpScreen } from "../components/auth/SignUpScreen";
import { AwayScreen } from "../components/away/AwayScreen";
import { DashboardScreen } from "../components/dashboard/DashboardScreen";
import { HealthWeightsScreen } from "../components/dashboard/HealthWeightsScreen";
import { ExportScreen } from "../components/export/ExportScreen";
import { FeedScreen } from "../components/feed/FeedScreen";
import { ImportScreen } from "../components/import/ImportScreen";
import { InboxScreen } from "../components/inbox/InboxScreen";
import { NotificationSettingsScreen } from "../components/inbox/NotificationSettingsScreen";
import { IntegrationScreen } from "../components/integration/IntegrationScreen";
import { IntegrationsScreen } from "../components/integration/IntegrationsScreen";
import { InvitesScreen } from "../components/invite/InvitesScreen";
import { ItemScreen } from "../components/item/ItemScreen";
import { JoinScreen } from "../components/join/JoinScreen";
import { KpiScreen } from "../components/kpi/KpiScreen";
import { KpisScreen } from "../components/kpi/KpisScreen";
import { MailInScreen } from "../components/mailIn/MailInScreen";
import { PeopleScreen } from "../components/member/PeopleScreen";
import { PersonSettingsScreen } from "../components/member/PersonSettingsScreen";
import { ObjectiveScreen } from "../components/objective/ObjectiveScreen";
import { OkrsScreen } from "../components/objective/OkrsScreen";
import { OneOnOneScreen } from "../components/oneOnOne/OneOnOneScreen";
import { OneOnOnesScreen } from "../components/oneOnOne/OneOnOnesScreen";
import { AuditLogScreen } from "../components/organisation/AuditLogScreen";
import { CompanySettingsScreen } from "../components/organisation/CompanySettingsScreen";
import { UnsentScreen } from "../components/outbox/UnsentScreen";
import { PersonScreen } from "../components/person/PersonScreen";
import { ProjectScreen } from "../components/project/ProjectScreen";
import { ProjectsScreen } from "../components/project/ProjectsScreen";
import { TagScreen } from "../components/project/TagScreen";
import { PulseResultsScreen } from "../components/pulseResults/PulseResultsScreen";
import { CompanyMailScreen } from "../components/reminder/CompanyMailScreen";
import { ReminderSettingsScreen } from "../components/reminder/ReminderSettingsScreen";
import { ReportFormScreen } from "../components/reportForm/ReportFormScreen";
import { SearchScreen } from "../components/search/SearchScreen";
import { MoreScreen } from "../components/settings/MoreScreen";
import { SettingsScreen } from "../components/settings/SettingsScreen";
import { TeamsScreen } from "../components/team/TeamsScreen";
import { MemberWeekScreen } from "../components/teamReport/MemberWeekScreen";
import { TeamReportScreen } from "../components/teamReport/TeamReportScreen";
import { MyWeekScreen } from "../components/week/MyWeekScreen";
import { WeeklyReportScreen } from "../components/weeklyReport/WeeklyReportScreen";

export const SCREENS: Record<ScreenName, ComponentType> = {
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
  Profile: ProfileScreen,
  Security: SecurityScreen,
  Away: AwayScreen,
  Companies: CompaniesScreen,
  NotificationSettings: NotificationSettingsScreen,
  ReminderSettings: ReminderSettingsScreen,
  MailIn: MailInScreen,
  ApiTokens: ApiTokensScreen,
  CompanySettings: CompanySettingsScreen,
  Teams: TeamsScreen,
  People: PeopleScreen,
  PersonSettings: PersonSettingsScreen,
  Invites: InvitesScreen,
  ReportForm: ReportFormScreen,
  HealthWeights: HealthWeightsScreen,
  CompanyMail: CompanyMailScreen,
  Integrations: IntegrationsScreen,
  Integration: IntegrationScreen,
  Import: ImportScreen,
  Export: ExportScreen,
  AuditLog: AuditLogScreen,
};
