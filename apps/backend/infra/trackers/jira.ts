import type { Connection } from "@quarterbeat/contract/integration";
import type { Instant } from "@quarterbeat/domain/time/instant";
import { z } from "zod";

import { CLOUD, DATA_CENTER } from "./jiraEditions";
import { JIRA_FIELDS, jiraIssueSchema, toIssue } from "./jiraIssue";
import { nameField } from "./replies";
import { type Tracker, TrackerError } from "./tracker";
import { contentOf, type TrackerHttp } from "./trackerHttp";

const isSameKey = (one: string, other: string): boolean => one.toUpperCase() === other.toUpperCase();

/** The id of the Done status category. A translated site rejects its English name in JQL. */
const DONE_CATEGORY_ID = 3;

/** The only function that implements Jira authentication. */
export function buildJiraHeaders({ accountEmail, token }: Connection): Record<string, string> {
  const basicCredentials = Buffer.from(`${accountEmail}:${token}`).toString("base64");
  return {
    authorization: accountEmail ? `Basic ${basicCredentials}` : `Bearer ${token}`,
    accept: "application/json",
    // Abandoned issues are detected by resolution name, which Jira otherwise translates for the account.
    "accept-language": "en",
    "x-force-accept-language": "true",
  };
}

function buildJql(projectKey: string, since: Instant, includeAllOpen: boolean): string {
  // Jira interprets a quoted time in the account's time zone, and an unquoted number as epoch milliseconds.
  const updatedSince = `updated >= ${Date.parse(since)}`;
  const filter = includeAllOpen ? `(statusCategory != ${DONE_CATEGORY_ID} OR ${updatedSince})` : updatedSince;
  return `project = ${JSON.stringify(projectKey)} AND ${filter} ORDER BY created ASC`;
}

// A scoped token calls Atlassian's gateway, which is not where people open issues.
async function findSite(http: TrackerHttp, baseUrl: string): Promise<string> {
  if (!baseUrl.includes("/ex/jira/")) return baseUrl;
  const serverInfo = z.object({ baseUrl: z.url({ protocol: /^https?$/, normalize: true }) });
  return contentOf(await http.get(`${CLOUD.root}/serverInfo`), serverInfo).baseUrl.replace(/\/$/, "");
}

export async function openJira(http: TrackerHttp, { baseUrl, accountEmail }: Connection): Promise<Tracker> {
  const edition = accountEmail ? CLOUD : DATA_CENTER;
  const myself = contentOf(
    await http.get(`${edition.root}/myself`),
    z.object({ displayName: nameField.nullish() }),
  );
  const site = await findSite(http, baseUrl);

  return {
    accountName: myself.displayName ?? "",
    site,
    listProjects: () => edition.listProjects(http),

    async *readIssues(projectKey, since, includeAllOpen) {
      let issueCount = 0;
      for await (const rows of edition.search(http, buildJql(projectKey, since, includeAllOpen))) {
        issueCount += rows.length;
        yield rows.map((row) => toIssue(site, row));
      }
      if (!includeAllOpen || issueCount > 0) return;
      // An inaccessible project also returns no issues, and its items must not be dropped.
      const projects = await edition.listProjects(http);
      if (!projects.some(({ key }) => isSameKey(key, projectKey))) throw new TrackerError("noProject");
    },

    async findIssue(projectKey, { id }) {
      const reply = await http.get(`${edition.root}/issue/${encodeURIComponent(id)}`, {
        fields: JIRA_FIELDS,
      });
      if (reply.status === 404) return undefined;
      const issue = contentOf(reply, jiraIssueSchema);
      return isSameKey(issue.fields.project?.key ?? projectKey, projectKey)
        ? toIssue(site, issue)
        : undefined;
    },
  };
}
