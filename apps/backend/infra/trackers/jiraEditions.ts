import type { TrackerProject } from "@quarterbeat/contract/integration";
import { z } from "zod";

import { JIRA_FIELDS, type JiraIssue, jiraIssueSchema } from "./jiraIssue";
import { allOf, nameField, pages } from "./replies";
import { TrackerError } from "./tracker";
import { contentOf, type Reply, type TrackerHttp } from "./trackerHttp";

/** What Jira Cloud and Jira Data Center do differently. */
export type JiraEdition = {
  root: string;
  listProjects(http: TrackerHttp): Promise<TrackerProject[]>;
  search(http: TrackerHttp, jql: string): AsyncIterable<JiraIssue[]>;
};

const projects = z.array(z.object({ key: nameField, name: nameField }));
const issues = z.array(jiraIssueSchema);

const projectPage = z.object({ values: projects, isLast: z.boolean().default(true) });
const tokenPage = z.object({ issues, nextPageToken: z.string().nullish(), isLast: z.boolean().nullish() });
const offsetPage = z.object({ issues, total: z.number() });

async function search(http: TrackerHttp, path: string, query: Record<string, string>): Promise<Reply> {
  const reply = await http.get(path, { ...query, fields: JIRA_FIELDS, maxResults: "100" });
  // The project is the only part of our query that a site can find fault with.
  if (reply.status === 400) throw new TrackerError("noProject");
  return reply;
}

export const CLOUD: JiraEdition = {
  root: "/rest/api/3",
  listProjects: (http) =>
    allOf(
      pages(async (startAt = "0") => {
        const reply = await http.get(`${CLOUD.root}/project/search`, { startAt, maxResults: "100" });
        const { values, isLast } = contentOf(reply, projectPage);
        return { rows: values, next: isLast ? undefined : String(Number(startAt) + values.length) };
      }),
    ),
  search: (http, jql) =>
    pages(async (nextPageToken) => {
      const reply = await search(http, `${CLOUD.root}/search/jql`, {
        jql,
        ...(nextPageToken && { nextPageToken }),
      });
      const page = contentOf(reply, tokenPage);
      return { rows: page.issues, next: page.isLast ? undefined : (page.nextPageToken ?? undefined) };
    }),
};

export const DATA_CENTER: JiraEdition = {
  root: "/rest/api/2",
  listProjects: async (http) => contentOf(await http.get(`${DATA_CENTER.root}/project`), projects),
  search: (http, jql) =>
    pages(async (startAt = "0") => {
      const page = contentOf(await search(http, `${DATA_CENTER.root}/search`, { jql, startAt }), offsetPage);
      const read = Number(startAt) + page.issues.length;
      return {
        rows: page.issues,
        next: page.issues.length > 0 && read < page.total ? String(read) : undefined,
      };
    }),
};
