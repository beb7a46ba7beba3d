import type { Connection } from "@quarterbeat/contract/integration";

import type { Surroundings } from "../../dependencies";
import { buildGithubHeaders, openGithub } from "./github";
import { buildJiraHeaders, openJira } from "./jira";
import type { Tracker } from "./tracker";
import { openTrackerHttp } from "./trackerHttp";

const ADAPTERS = {
  jira: { buildHeaders: buildJiraHeaders, open: openJira },
  github: { buildHeaders: buildGithubHeaders, open: openGithub },
};

/** Signs in to a tracker for as long as `work` takes. Its faults are thrown as `TrackerError`. */
export async function withTracker<Result>(
  connection: Connection,
  surroundings: Surroundings,
  work: (tracker: Tracker) => Promise<Result>,
): Promise<Result> {
  const { buildHeaders, open } = ADAPTERS[connection.provider];
  const http = await openTrackerHttp(connection.baseUrl, buildHeaders(connection), surroundings);
  try {
    return await work(await open(http, connection));
  } finally {
    await http.close();
  }
}
