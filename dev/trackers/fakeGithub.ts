import { type Context, Hono } from "hono";

import type { FakeIssue, SiteEnv } from "./fakeSite";

const NOT_FOUND = { message: "Not Found" };

const githubTime = (instant: string | null): string | null => instant?.replace(/\.\d+/, "") ?? null;
const repositoryOf = (c: Context): string => `${c.req.param("owner")}/${c.req.param("name")}`;

function present(c: Context, issue: FakeIssue): object {
  const reason = issue.isAbandoned ? "not_planned" : "completed";
  return {
    id: issue.id,
    number: issue.number,
    title: issue.title,
    state: issue.closedAt ? "closed" : "open",
    state_reason: issue.closedAt && reason,
    html_url: c.req.url.replace(/\/repos\/.*/, `/browse/${issue.number}`),
    assignees: issue.assignees.map(({ id, login }) => ({ id, login, type: "User" })),
    milestone: issue.dueDate && { due_on: `${issue.dueDate}T08:00:00Z` },
    closed_at: githubTime(issue.closedAt),
    updated_at: githubTime(issue.updatedAt),
    ...(issue.isPullRequest && { pull_request: { merged_at: null } }),
  };
}

/** Pages by a cursor in the Link header, and refuses page numbers as a large repository does. */
function page<Row>(c: Context, rows: Row[], show: (row: Row) => object): Response {
  if (c.req.query("page")) return c.json({ message: "Use cursor based pagination" }, 422);
  const start = Number(atob(c.req.query("after") ?? ""));
  const end = start + Math.min(Number(c.req.query("per_page") ?? 30), 100);
  const next = new URL(c.req.url);
  next.searchParams.set("after", btoa(String(end)));
  if (end < rows.length) c.header("Link", `<${next}>; rel="next"`);
  return c.json(rows.slice(start, end).map(show));
}

export const fakeGithub = new Hono<SiteEnv>()
  .on("GET", ["/user/*", "/repos/*"], async (c, next) => {
    if (!c.req.header("User-Agent")) return c.json({ message: "Send a User-Agent" }, 403);
    if (c.req.header("Authorization") !== `Bearer ${c.var.site.token}`)
      return c.json({ message: "Bad credentials" }, 401);
    return next();
  })
  .use("/repos/:owner/:name/*", async (c, next) =>
    c.var.site.projects.has(repositoryOf(c)) ? next() : c.json(NOT_FOUND, 404),
  )
  .get("/user", (c) => c.json({ id: 1, login: "import-bot" }))
  .get("/user/repos", (c) =>
    page(c, [...c.var.site.projects], ([full_name, description]) => ({ full_name, description })),
  )
  .get("/repos/:owner/:name/issues", (c) => {
    const { state = "open", since = "1970-01-01T00:00:00Z" } = c.req.query();
    const repository = repositoryOf(c);
    const found = c.var.site
      .list()
      .filter((issue) => issue.project === repository && Date.parse(issue.updatedAt) >= Date.parse(since))
      .filter((issue) => state === "all" || state === (issue.closedAt ? "closed" : "open"));
    return page(c, found, (issue) => present(c, issue));
  })
  .get("/repos/:owner/:name/issues/:number", (c) => {
    const issue = c.var.site.list().find(({ number }) => String(number) === c.req.param("number"));
    if (!issue) return c.json({ message: "This issue was deleted" }, 410);
    if (issue.project === repositoryOf(c)) return c.json(present(c, issue));
    return c.redirect(c.req.url.replace(repositoryOf(c), issue.project), 301);
  });
