import type { TrackerProject } from "@quarterbeat/contract/integration";
import type { Instant } from "@quarterbeat/domain/time/instant";
import type { Issue } from "@quarterbeat/domain/tracker/issue";
import { t } from "@quarterbeat/i18n";

/** A tracker that has accepted the token. It only reads. */
export type Tracker = {
  accountName: string;
  /** With an issue's id, names the issue among all trackers. */
  site: string;
  listProjects(): Promise<TrackerProject[]>;
  /** Pages of the issues that changed since an instant, and with `includeAllOpen` of every open one too. */
  readIssues(projectKey: string, since: Instant, includeAllOpen: boolean): AsyncIterable<Issue[]>;
  /** Undefined unless the issue is still in the project. */
  findIssue(projectKey: string, issue: Pick<Issue, "id" | "key">): Promise<Issue | undefined>;
};

type Fault =
  | "plainHttp"
  | "privateAddress"
  | "unknownHost"
  | "unreachable"
  | "certificate"
  | "otherHost"
  | "badToken"
  | "lostToken"
  | "forbidden"
  | "singleSignOn"
  | "noProject"
  | "rateLimited"
  | "down"
  | "unexpected";

/** Its message is written for an admin, and holds nothing that the tracker sent. */
export class TrackerError extends Error {
  readonly fault: Fault;
  readonly retryAfterSeconds: number | undefined;

  constructor(fault: Fault, retryAfterSeconds?: number) {
    super(t(`integration.faults.${fault}`));
    this.fault = fault;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
