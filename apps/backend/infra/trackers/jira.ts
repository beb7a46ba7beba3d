import type { Connection } from "@quarterbeat/contract/integration";
import { z } from "zod";

import { CLOUD, DATA_CENTER } from "./jiraEditions";
import { JIRA_FIELDS, jiraIssueSchema, toIssue } from "./jiraIssue";
import { nameField } from "./replies";
import { type Tracker, TrackerError } from "./tracker";
import { contentOf, type TrackerHttp } from "./trackerHttp";

const isSameKey = (one: string, other: string): boolean => one.toUpperCase() === other.toUpperCase();

/** The one place that knows how we sign in to Jira. */
export function jiraHeaders({ accountEmail, token }: Connection): Record<string, string> {
  const basic = Buffer.from(`${accountEmail}:${token}`).toString("base64");
  return { authorization: accountEmail ? `Basic ${basic}` : `Bearer ${token}`, accept: "application/json" };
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

    async *readIssues(projectKey, since, allOpen) {
      // Jira reads a quoted time in its user's time zone, and a bare number as milliseconds since 1970.
      const changed = `updated >= ${Date.parse(since)}`;
      const wanted = allOpen ? `(statusCategory != Done OR ${changed})` : changed;
      const jql = `project = ${JSON.stringify(projectKey)} AND ${wanted} ORDER BY created ASC`;
      let count = 0;
      for await (const rows of edition.search(http, jql)) {
        count += rows.length;
        yield rows.map((row) => toIssue(site, row));
      }
      // A project that the token can no longer see looks empty, and must not lose its items for that.
      if (
        allOpen &&
        count === 0 &&
        !(await edition.listProjects(http)).some(({ key }) => isSameKey(key, projectKey))
      )
        throw new TrackerError("noProject");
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
