/** The headings that each column accepts, in order of priority. Templates and exports write the first. */
export type ColumnHeadings<Column extends string> = Record<Column, readonly [string, ...string[]]>;

export const PEOPLE_HEADINGS = {
  email: ["Email", "Work email", "Email address", "Work email address", "Mail"],
  name: ["Name", "Full name", "Display name", "Employee name", "Employee", "Person"],
  firstName: ["First name", "Given name"],
  lastName: ["Last name", "Family name", "Surname"],
  team: ["Team", "Teams", "Team name", "Department", "Group"],
  parentTeam: ["Parent team", "Department", "Division"],
  visibility: ["Visibility", "Team visibility"],
  role: ["Role", "Roles", "Access"],
} as const satisfies ColumnHeadings<string>;
export type PeopleSheetColumn = keyof typeof PEOPLE_HEADINGS;

export const OKR_HEADINGS = {
  quarter: ["Quarter", "Period", "Timeframe", "Cycle"],
  level: ["Level", "Objective level"],
  team: ["Team", "Team name", "Department", "Group"],
  visibility: ["Visibility", "Team visibility"],
  owner: ["Owner", "Owner email", "Objective owner"],
  objective: ["Objective", "Objectives", "Objective title", "Objective name", "Goal"],
  parent: ["Parent objective", "Parent", "Aligned to", "Supports"],
  keyResult: ["Key result", "Key results", "Key result title", "Key result name", "KR"],
  keyResultOwner: ["Key result owner", "KR owner"],
  start: ["Start", "Start value", "Starting value", "Baseline", "Initial value"],
  target: ["Target", "Target value"],
  current: ["Current", "Current value", "Actual"],
  unit: ["Unit", "Units"],
  direction: ["Direction"],
  call: ["Pace override"],
  closed: ["Closed"],
  closingNote: ["Closing note"],
  reference: ["Objective ID"],
  parentReference: ["Parent ID"],
} as const satisfies ColumnHeadings<string>;
export type OkrSheetColumn = keyof typeof OKR_HEADINGS;
