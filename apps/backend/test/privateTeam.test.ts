import { expect, test } from "vitest";

import { comment, upvote } from "../feature/comment/test/feedback";
import {
  addKeyResult,
  addKpi,
  addObjective,
  addProject,
  checkIn,
  ofCompany,
  ofTeam,
  QUARTER,
} from "../feature/goal/test/goals";
import { clientFor, ok } from "./support/client";
import { createCompany } from "./support/people";
import { serverForTests } from "./support/serverForTests";
import { THIS_WEEK } from "./support/testServer";

const MARKER = "confidential";
const COMPANY_PREFIX = "/api/v1/companies/{companyId}";
const server = serverForTests();

/** Creates a team with two people, and one viewer of each kind who loses it when it is private. */
async function createTeamWithViewers(visibility) {
  const company = await createCompany(server);
  const division = await company.addTeam("Division");
  const team = await company.addTeam("Legal", { visibility, parentTeamId: division.id });
  return {
    company,
    team,
    manager: await company.addPerson("Lena", { role: "manager", teamId: team.id }),
    author: await company.addPerson("Mina", { teamId: team.id }),
    viewers: {
      member: await company.addPerson("Omar"),
      managerAbove: await company.addPerson("Grace", { role: "manager", teamId: division.id }),
      observer: await company.addPerson("Victor", { role: "observer", observerTeamIds: [division.id] }),
    },
  };
}

/** Writes one record of each kind with `MARKER` in its text. Returns their ids by first path segment. */
async function writeMarkedRecords({ company, team, manager, author }) {
  const parent = await addObjective(company.admin, ofCompany(company));
  const sharedKeyResult = await addKeyResult(company.admin, parent);
  const sharedProject = await addProject(company.admin, { ...ofCompany(company), tag: "launch" });

  const objective = await addObjective(manager, { ...ofTeam(team.id), title: MARKER, parentId: parent.id });
  const personal = await addObjective(author, { title: MARKER, parentId: parent.id });
  const keyResult = await addKeyResult(manager, objective, { title: MARKER, ownerId: author.id });
  await checkIn(author, keyResult, 1, { note: MARKER });
  const kpi = await addKpi(manager, { ...ofTeam(team.id), name: MARKER });
  await ok(manager.put(`/kpis/${kpi.id}/values/${THIS_WEEK}`, { value: 1 }));
  const project = await addProject(manager, { ...ofTeam(team.id), name: MARKER, tag: MARKER });
  const item = await author.addItem("problems", `#${MARKER} #launch`, {
    dueDate: THIS_WEEK,
    keyResultId: sharedKeyResult.id,
  });
  await comment(manager, item, `@Omar @Grace ${MARKER}`);
  await ok(upvote(manager, author, { note: MARKER }));
  await author.submit();

  return {
    objectives: [parent.id, objective.id, personal.id],
    "key-results": [sharedKeyResult.id, keyResult.id],
    projects: [sharedProject.id, project.id],
    kpis: [kpi.id],
    items: [item.id],
  };
}

/** Builds URLs for every GET route of a company: with its required query, and with each optional filter. */
async function buildReadUrls({ team, author }, recordIds) {
  const { paths } = await ok(clientFor(server).get("/openapi.json"));
  const values = {
    teamId: team.id,
    userId: author.id,
    week: THIS_WEEK,
    weekStart: THIS_WEEK,
    quarter: QUARTER,
    tag: "launch",
    q: MARKER.slice(0, -1),
    parentId: recordIds.objectives[0],
  };
  const urls = [];
  for (const [template, { get }] of Object.entries(paths)) {
    if (!get || !template.startsWith(COMPANY_PREFIX)) continue;
    const route = template.slice(COMPANY_PREFIX.length);
    const filters = get.parameters.filter((parameter) => parameter.in === "query" && values[parameter.name]);
    const required = filters.filter((filter) => filter.required);
    for (const id of recordIds[route.split("/")[1]] ?? [team.id]) {
      const path = route.replace(/{(\w+)}/g, (_match, name) => values[name] ?? id);
      for (const query of [required, ...filters.map((filter) => [...required, filter])]) {
        const search = new URLSearchParams(Object.fromEntries(query.map(({ name }) => [name, values[name]])));
        urls.push(`${path}?${search}`);
      }
    }
  }
  return [...new Set(urls)];
}

/** Returns "viewer url" for each response that contains `MARKER`. */
async function findMarkedResponses(viewers, urls) {
  const matches = [];
  for (const [name, viewer] of Object.entries(viewers)) {
    for (const url of urls) {
      if (JSON.stringify((await viewer.get(url)).body).includes(MARKER)) matches.push(`${name} ${url}`);
    }
  }
  return matches;
}

async function setVisibility({ company: { admin }, team }, visibility) {
  await ok(admin.patch(`/teams/${team.id}`, { visibility }));
}

async function assignObserver({ company: { admin }, team, viewers }) {
  await ok(admin.patch(`/members/${viewers.observer.id}`, { observerTeamIds: [team.id] }));
}

test("no read route returns a team's records to outsiders after it turns private", async () => {
  const fixture = await createTeamWithViewers("company");
  await assignObserver(fixture);
  const urls = await buildReadUrls(fixture, await writeMarkedRecords(fixture));
  // Proves that the URLs reach the records, and fills any cache.
  expect((await findMarkedResponses(fixture.viewers, urls)).length).toBeGreaterThan(50);

  await setVisibility(fixture, "private");
  expect(await findMarkedResponses(fixture.viewers, urls)).toEqual([]);
});

test("no read route returns the name of a private team to outsiders", async () => {
  const fixture = await createTeamWithViewers("private");
  await ok(fixture.company.admin.patch(`/teams/${fixture.team.id}`, { name: MARKER }));
  const urls = await buildReadUrls(fixture, await writeMarkedRecords(fixture));
  expect(await findMarkedResponses(fixture.viewers, urls)).toEqual([]);
});

test("no read route returns records written in private to outsiders after the team opens up", async () => {
  const fixture = await createTeamWithViewers("private");
  const urls = await buildReadUrls(fixture, await writeMarkedRecords(fixture));

  await setVisibility(fixture, "company");
  await assignObserver(fixture);
  expect(await findMarkedResponses(fixture.viewers, urls)).toEqual([]);
});
