import type {
  IntegrationId,
  ItemId,
  KpiId,
  ObjectiveId,
  ProjectId,
  QuestionId,
  TeamId,
  ThreadId,
  UserId,
} from "@quarterbeat/domain/ids";

type TeamAndWeek = { teamId?: TeamId; week?: string };

/** Every screen, with what its address holds. The app navigates by these; mail and push link to them. */
export type ScreenParams = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: undefined;
  Join: { code?: string } | undefined;
  MyWeek: { week?: string } | undefined;
  Inbox: undefined;
  Okrs: { quarter?: string; filter?: string; teamId?: TeamId } | undefined;
  Kpis: { filter?: string; teamId?: TeamId } | undefined;
  Projects: { filter?: string; teamId?: TeamId } | undefined;
  TeamReport: TeamAndWeek | undefined;
  WeeklyReport: TeamAndWeek | undefined;
  OneOnOnes: undefined;
  Dashboard: (TeamAndWeek & { sort?: string }) | undefined;
  Feed: { teamId?: TeamId; tag?: string } | undefined;
  Settings: undefined;
  More: undefined;
  Search: { q?: string } | undefined;
  Item: { id: ItemId };
  Unsent: undefined;
  Person: { userId: UserId; period?: string };
  MemberWeek: { userId: UserId; week: string; teamId?: TeamId };
  Objective: { id: ObjectiveId };
  Kpi: { id: KpiId };
  Project: { id: ProjectId };
  Tag: { tag: string };
  OneOnOne: { id: ThreadId };
  PulseResults: (TeamAndWeek & { userId?: UserId; questionId?: QuestionId }) | undefined;
  Profile: undefined;
  Security: undefined;
  Away: { userId?: UserId } | undefined;
  Companies: undefined;
  NotificationSettings: undefined;
  ReminderSettings: undefined;
  MailIn: undefined;
  ApiTokens: undefined;
  CompanySettings: undefined;
  Teams: undefined;
  People: undefined;
  PersonSettings: { userId: UserId };
  Invites: undefined;
  ReportForm: { teamId?: TeamId } | undefined;
  HealthWeights: undefined;
  CompanyMail: undefined;
  Integrations: undefined;
  Integration: { id: IntegrationId };
  Import: { kind?: string } | undefined;
  Export: undefined;
  AuditLog: undefined;
};

export type ScreenName = keyof ScreenParams;

export const SCREEN_PATHS: Record<ScreenName, string> = {
  SignIn: "sign-in",
  SignUp: "sign-up",
  ForgotPassword: "forgot-password",
  Join: "join",
  MyWeek: "week",
  Inbox: "inbox",
  Okrs: "okrs",
  Kpis: "kpis",
  Projects: "projects",
  TeamReport: "team",
  WeeklyReport: "report",
  OneOnOnes: "one-on-ones",
  Dashboard: "dashboard",
  Feed: "feed",
  Settings: "settings",
  More: "more",
  Search: "search",
  Item: "items/:id",
  Unsent: "unsent",
  Person: "people/:userId",
  MemberWeek: "people/:userId/weeks/:week",
  Objective: "okrs/:id",
  Kpi: "kpis/:id",
  Project: "projects/:id",
  Tag: "tags/:tag",
  OneOnOne: "one-on-ones/:id",
  PulseResults: "pulse",
  Profile: "settings/profile",
  Security: "settings/security",
  Away: "settings/away",
  Companies: "settings/companies",
  NotificationSettings: "settings/notifications",
  ReminderSettings: "settings/reminders",
  MailIn: "settings/report-by-email",
  ApiTokens: "settings/api-tokens",
  CompanySettings: "settings/company",
  Teams: "settings/teams",
  People: "settings/people",
  PersonSettings: "settings/people/:userId",
  Invites: "settings/invites",
  ReportForm: "settings/report-form",
  HealthWeights: "settings/health-score",
  CompanyMail: "settings/company-mail",
  Integrations: "settings/integrations",
  Integration: "settings/integrations/:id",
  Import: "settings/import",
  Export: "settings/export",
  AuditLog: "settings/audit-log",
};

/** A screen's name, followed by its parameters where it has any. */
export type Destination = {
  [Name in ScreenName]: undefined extends ScreenParams[Name]
    ? [screen: Name, params?: ScreenParams[Name]]
    : [screen: Name, params: ScreenParams[Name]];
}[ScreenName];

/** The address of a screen, from the root of the site. */
export function pathTo(...[screen, params]: Destination): string {
  let path = `/${SCREEN_PATHS[screen]}`;
  const query: string[] = [];
  for (const [name, value] of Object.entries<string | undefined>(params ?? {})) {
    if (value === undefined) continue;
    if (path.includes(`:${name}`)) path = path.replace(`:${name}`, encodeURIComponent(value));
    else query.push(`${name}=${encodeURIComponent(value)}`);
  }
  return query.length > 0 ? `${path}?${query.join("&")}` : path;
}
