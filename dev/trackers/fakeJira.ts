import { type Context, Hono } from "hono";

import type { FakeIssue, SiteEnv } from "./fakeSite";

/** Shorter than a client asks for, as the real pages can be. */
const PAGE_SIZE = 80;
const JQL = /^project = "(\w+)" AND (\(statusCategory != 3 OR )?updated >= (\d+)\)? ORDER BY created ASC$/;

const isCloud = (c: Context): boolean => c.req.path.includes("/rest/api/3/");
const refusal = (message: string): object => ({ errorMessages: [message], errors: {} });
const jiraTime = (instant: string | null): string | null => instant?.replace("Z", "+0000") ?? null;

function isSignedIn(c: Context<SiteEnv>): boolean {
  const [scheme, credential = ""] = c.req.header("Authorization")?.split(" ") ?? [];
  const { token } = c.var.site;
  if (!isCloud(c)) return scheme === "Bearer" && credential === token;
  return scheme === "Basic" && Buffer.from(credential, "base64").toString().endsWith(`:${token}`);
}

/** The Cloud account's language is German, unless the request overrides it. */
function getAbandonedName(c: Context): string {
  const forcesEnglish = c.req.header("X-Force-Accept-Language") && c.req.header("Accept-Language") === "en";
  return isCloud(c) && !forcesEnglish ? "Wird nicht gemacht" : "Won't Do";
}

/** With only the fields that were asked for. */
function present(c: Context, issue: FakeIssue): object {
  const [account] = issue.assignees;
  const identity = isCloud(c)
    ? { accountId: `712020:${account?.id}` }
    : { key: `JIRAUSER${account?.id}`, name: account?.login };
  const fields = {
    summary: issue.title,
    status: issue.closedAt
      ? { name: "Shipped", statusCategory: { key: "done" } }
      : { name: "Building", statusCategory: { key: "indeterminate" } },
    // Like many real workflows, this one sets no resolution on finished work.
    resolution: issue.closedAt && issue.isAbandoned ? { name: getAbandonedName(c) } : null,
    [isCloud(c) ? "statuscategorychangedate" : "resolutiondate"]: jiraTime(issue.closedAt),
    duedate: issue.dueDate,
    assignee: account ? { ...identity, displayName: account.name, emailAddress: account.email } : null,
    updated: jiraTime(issue.updatedAt),
    project: { key: issue.project },
  };
  const asked = c.req.query("fields")?.split(",") ?? [];
  return {
    id: String(issue.id),
    key: `${issue.project}-${issue.number}`,
    fields: Object.fromEntries(Object.entries(fields).filter(([name]) => asked.includes(name))),
  };
}

function visibleIssues(c: Context<SiteEnv>): FakeIssue[] {
  const { list, projects } = c.var.site;
  return isSignedIn(c) ? list().filter((issue) => !issue.isPullRequest && projects.has(issue.project)) : [];
}

function visibleProjects(c: Context<SiteEnv>): object[] {
  return isSignedIn(c) ? [...c.var.site.projects].map(([key, name]) => ({ key, name })) : [];
}

function search(c: Context<SiteEnv>, start: number, paging: (total: number) => object): Response {
  const [, project, allOpen, since] = JQL.exec(c.req.query("jql") ?? "") ?? [];
  if (!project) return c.json(refusal("Error in the JQL Query."), 400);
  if (!isCloud(c) && !c.var.site.projects.has(project))
    return c.json(refusal(`The value '${project}' does not exist for the field 'project'.`), 400);
  const found = visibleIssues(c).filter(
    (issue) =>
      issue.project === project &&
      ((allOpen && !issue.closedAt) || Date.parse(issue.updatedAt) >= Number(since)),
  );
  const issues = found.slice(start, start + PAGE_SIZE).map((issue) => present(c, issue));
  return c.json({ issues, ...paging(found.length) });
}

/** Version 3 is Cloud's, and version 2 Data Center's. A bad token is treated as a stranger, who finds nothing. */
export const fakeJira = new Hono<SiteEnv>()
  .basePath("/rest/api")
  .use((c, next) => {
    c.header("X-Seraph-LoginReason", isSignedIn(c) ? "OK" : "AUTHENTICATED_FAILED");
    return next();
  })
  .get("/:version/myself", (c) =>
    isSignedIn(c) ? c.json({ displayName: "Import Bot" }) : c.json(refusal("Sign in."), 401),
  )
  .get("/3/serverInfo", (c) => c.json({ baseUrl: c.req.url.replace(/\/ex\/jira|\/rest\/.*/g, "") }))
  .get("/2/project", (c) => c.json(visibleProjects(c)))
  .get("/3/project/search", (c) => {
    const all = visibleProjects(c);
    const end = Number(c.req.query("startAt") ?? 0) + PAGE_SIZE;
    return c.json({ values: all.slice(end - PAGE_SIZE, end), total: all.length, isLast: end >= all.length });
  })
  .get("/2/search", (c) => search(c, Number(c.req.query("startAt") ?? 0), (total) => ({ total })))
  .get("/3/search", (c) => c.json(refusal("The requested API has been removed."), 410))
  .get("/3/search/jql", (c) => {
    const end = Number(atob(c.req.query("nextPageToken") ?? "")) + PAGE_SIZE;
    return search(c, end - PAGE_SIZE, (total) => ({ nextPageToken: end < total ? btoa(String(end)) : null }));
  })
  .get("/:version/issue/:id", (c) => {
    const issue = visibleIssues(c).find(({ id }) => String(id) === c.req.param("id"));
    return issue ? c.json(present(c, issue)) : c.json(refusal("Issue does not exist."), 404);
  });
