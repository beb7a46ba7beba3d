import type { Connection } from "@quarterbeat/contract/integration";
import type { Issue } from "@quarterbeat/domain/tracker/issue";
import { z } from "zod";

import { allOf, dayField, idField, nameField, pages, timeField, titleField } from "./replies";
import { type Tracker, TrackerError } from "./tracker";
import { contentOf, type TrackerHttp } from "./trackerHttp";

const MISSING_STATUSES = [404, 410];

const issueSchema = z.object({
  id: idField,
  number: z.int(),
  title: titleField,
  state: z.string(),
  state_reason: z.string().nullish(),
  // People click this, so it must be a web address.
  html_url: z
    .url({ protocol: /^https?$/, normalize: true })
    .nullable()
    .catch(null),
  assignees: z.array(z.object({ id: idField, login: nameField })).nullish(),
  milestone: z.object({ due_on: dayField }).nullish(),
  closed_at: timeField.nullish(),
  updated_at: timeField,
  pull_request: z.unknown().optional(),
});

function toIssue(repository: string, issue: z.infer<typeof issueSchema>): Issue {
  const isOpen = issue.state === "open";
  const isAbandoned = issue.state_reason === "not_planned" || issue.state_reason === "duplicate";
  return {
    id: issue.id,
    key: `${repository.split("/")[1]}#${issue.number}`,
    url: issue.html_url,
    title: issue.title,
    state: isOpen ? "open" : isAbandoned ? "abandoned" : "resolved",
    dueDate: issue.milestone?.due_on ?? null,
    assignees: (issue.assignees ?? []).map(({ id, login }) => ({ id, name: login, email: null })),
    closedAt: isOpen ? null : (issue.closed_at ?? issue.updated_at),
    changedAt: issue.updated_at,
  };
}

export function buildGithubHeaders({ token }: Connection): Record<string, string> {
  return {
    authorization: `Bearer ${token}`,
    accept: "application/vnd.github+json",
    "x-github-api-version": "2022-11-28",
  };
}

export async function openGithub(http: TrackerHttp, { baseUrl }: Connection): Promise<Tracker> {
  const { login } = contentOf(await http.get("/user"), z.object({ login: nameField }));

  // Large repositories refuse page numbers of our own, so this follows the links as they are given.
  function list<Row>(path: string, query: Record<string, string>, row: z.ZodType<Row>): AsyncIterable<Row[]> {
    return pages(async (next) => {
      const reply = await (next ? http.get(next) : http.get(path, { per_page: "100", ...query }));
      if (MISSING_STATUSES.includes(reply.status)) throw new TrackerError("noProject");
      return {
        rows: contentOf(reply, z.array(row)),
        next: /<([^<>]+)>; ?rel="next"/.exec(reply.header("link"))?.[1],
      };
    });
  }

  return {
    accountName: login,
    site: baseUrl,

    async listProjects() {
      const repository = z.object({ full_name: nameField, description: nameField.nullish() });
      const found = await allOf(list("/user/repos", {}, repository));
      return found.map(({ full_name, description }) => ({ key: full_name, name: description ?? "" }));
    },

    async *readIssues(repository, since, includeAllOpen) {
      const changed = { state: includeAllOpen ? "closed" : "all", since: since.replace(/\.\d+/, "") };
      for (const filter of includeAllOpen ? [{ state: "open" }, changed] : [changed]) {
        for await (const rows of list(
          `/repos/${repository}/issues`,
          { ...filter, direction: "asc" },
          issueSchema,
        ))
          yield rows.filter((row) => !row.pull_request).map((row) => toIssue(repository, row));
      }
    },

    async findIssue(repository, { id, key }) {
      const reply = await http.get(`/repos/${repository}/issues/${key.split("#").at(-1)}`);
      // A transfer is a 301, either without a Location or to an issue with a new id.
      if (MISSING_STATUSES.includes(reply.status) || reply.status === 301) return undefined;
      const issue = contentOf(reply, issueSchema);
      return issue.id === id ? toIssue(repository, issue) : undefined;
    },
  };
}
