import type { CalendarDate } from "../time/calendar";
import type { Instant } from "../time/instant";

export const PROVIDERS = ["jira", "github"] as const;
/** An issue is gone once it is deleted, out of the token's sight, or in no chosen project. */
export const ISSUE_STATES = ["open", "resolved", "abandoned", "gone"] as const;

export type Provider = (typeof PROVIDERS)[number];
export type IssueState = (typeof ISSUE_STATES)[number];

export type Assignee = { id: string; name: string; email: string | null };

export type Issue = {
  /** Stays when the issue moves within its site, where the key may not. */
  id: string;
  key: string;
  url: string | null;
  title: string;
  state: IssueState;
  dueDate: CalendarDate | null;
  assignees: Assignee[];
  closedAt: Instant | null;
  changedAt: Instant;
};

const PROJECT_KEYS: Record<Provider, RegExp> = {
  jira: /^\w+$/,
  github: /^[\w-]+\/(?!\.\.?$)[\w.-]+$/,
};

export function isProjectKey(provider: Provider, key: string): boolean {
  return PROJECT_KEYS[provider].test(key);
}
