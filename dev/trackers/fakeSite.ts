import type { Clock } from "@quarterbeat/backend/infra/clock";
import type { Instant } from "@quarterbeat/domain/time/instant";
import type { Context } from "hono";

export type FakeAccount = { id: number; name: string; login: string; email?: string };

export type FakeIssue = {
  id: number;
  number: number;
  project: string;
  title: string;
  assignees: FakeAccount[];
  dueDate: string | null;
  /** It is open until then. */
  closedAt: Instant | null;
  isAbandoned: boolean;
  isPullRequest: boolean;
  updatedAt: Instant;
};

export type NewIssue = Pick<FakeIssue, "project" | "title"> & Partial<FakeIssue>;

/** One tracker's content. It answers as Jira Cloud, Jira Data Center or GitHub, by the path that is asked for. */
export type FakeSite = {
  token: string;
  /** Each project's name, by its key. */
  projects: Map<string, string>;
  issues: Set<FakeIssue>;
  /** Sees every request first, and may answer it or hold it up. */
  intercept?(c: Context): Promise<Response | undefined> | Response | undefined;
  add(issue: NewIssue): FakeIssue;
  change(issue: FakeIssue, changes: Partial<FakeIssue>): void;
  /** The issues as they stand at the clock's time. */
  list(): FakeIssue[];
};

export type SiteEnv = { Variables: { site: FakeSite } };

export function makeFakeSite(clock: Clock, token: string, projects: Record<string, string>): FakeSite {
  const issues = new Set<FakeIssue>();
  let count = 0;

  function asItStands(issue: FakeIssue, now: Instant): FakeIssue {
    const closedAt = issue.closedAt && issue.closedAt <= now ? issue.closedAt : null;
    return {
      ...issue,
      closedAt,
      updatedAt: closedAt && closedAt > issue.updatedAt ? closedAt : issue.updatedAt,
    };
  }

  return {
    token,
    projects: new Map(Object.entries(projects)),
    issues,
    add(given) {
      count += 1;
      const issue: FakeIssue = {
        // GitHub's ids no longer fit in 32 bits.
        id: 5_000_000_000 + count,
        number: count,
        assignees: [],
        dueDate: null,
        closedAt: null,
        isAbandoned: false,
        isPullRequest: false,
        updatedAt: clock.now(),
        ...given,
      };
      issues.add(issue);
      return issue;
    },
    change(issue, changes) {
      Object.assign(issue, { updatedAt: clock.now() }, changes);
    },
    list() {
      const now = clock.now();
      return [...issues].map((issue) => asItStands(issue, now));
    },
  };
}
