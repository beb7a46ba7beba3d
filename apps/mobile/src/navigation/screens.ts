import type { ScreenName } from "@quarterbeat/contract/links";
import type { ComponentType } from "react";

import { ForgotPasswordScreen } from "../components/auth/ForgotPasswordScreen";
import { SignInScreen } from "../components/auth/SignInScreen";
import { SignUpScreen } from "../components/auth/SignUpScreen";
import { ItemScreen } from "../components/item/ItemScreen";
import { JoinScreen } from "../components/join/JoinScreen";
import { MailInScreen } from "../components/mailIn/MailInScreen";
import { UnsentScreen } from "../components/outbox/UnsentScreen";
import { CompanyMailScreen } from "../components/reminder/CompanyMailScreen";
import { ReminderSettingsScreen } from "../components/reminder/ReminderSettingsScreen";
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
  TeamReport: TeamReportScreen,
  WeeklyReport: WeeklyReportScreen,
  Settings: SettingsScreen,
  More: MoreScreen,
  Item: ItemScreen,
  Unsent: UnsentScreen,
  MemberWeek: MemberWeekScreen,
  ReminderSettings: ReminderSettingsScreen,
  MailIn: MailInScreen,
  CompanyMail: CompanyMailScreen,
};
