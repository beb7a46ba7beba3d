import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import { upvote } from "../feature/comment/test/feedback";
import {
  addKeyResult,
  addObjective,
  ofTeam,
  postCheckIn,
  postKeyResult,
  postKpi,
  postObjective,
  postProject,
} from "../feature/goal/test/goals";
import { openSite } from "../feature/integration/test/trackers";
import { openThread, say } from "../feature/oneOnOne/test/threads";
import { ok, outcome } from "./support/client";
import { createCompany } from "./support/people";
import { serverForTests } from "./support/serverForTests";
import { THIS_WEEK } from "./support/testServer";

const server = serverForTests();

async function postItem(person, fields) {
  const categoryId = (await person.week()).categories[1].id;
  return person.post("/items", {
    id: randomUUID(),
    weekStart: THIS_WEEK,
    categoryId,
    text: "Plan",
    ...fields,
  });
}

async function patchItem(person, fields) {
  return person.patch(`/items/${(await person.addItem("plans", "Plan")).id}`, fields);
}

/** Creates a private team in `company`, and returns the ids of its records. */
async function createPrivateRecords(company) {
  const { id: teamId } = await company.addTeam("Legal", { visibility: "private" });
  const manager = await company.addPerson("Lena", { role: "manager", teamId });
  const category = await ok(manager.post("/categories", { id: randomUUID(), teamId, name: "Cases" }));
  const objective = await addObjective(manager, ofTeam(teamId));
  const keyResult = await addKeyResult(manager, objective);
  return {
    teamId,
    userId: manager.id,
    categoryId: category.id,
    objectiveId: objective.id,
    keyResultId: keyResult.id,
  };
}

const REFERENCING_REQUESTS = {
  "a new item's categoryId": (caller, { categoryId }) => postItem(caller, { categoryId }),
  "a new item's teamId": (caller, { teamId }) => postItem(caller, { teamId }),
  "a new item's keyResultId": (caller, { keyResultId }) => postItem(caller, { keyResultId }),
  "an edited item's categoryId": (caller, { categoryId }) => patchItem(caller, { categoryId }),
  "an edited item's teamId": (caller, { teamId }) => patchItem(caller, { teamId }),
  "an edited item's keyResultId": (caller, { keyResultId }) => patchItem(caller, { keyResultId }),
  "a new objective's parentId": (caller, { objectiveId }) => postObjective(caller, { parentId: objectiveId }),
  "an edited objective's parentId": async (caller, { objectiveId }) =>
    caller.patch(`/objectives/${(await addObjective(caller)).id}`, { parentId: objectiveId }),
  "a personal objective's ownerId": (caller, { userId }) => postObjective(caller, { ownerId: userId }),
  "a team objective's ownerId": (caller, { teamId }) => postObjective(caller, ofTeam(teamId)),
  "a key result's ownerId": async (caller, { userId }) =>
    postKeyResult(caller, await addObjective(caller), { ownerId: userId }),
  "a KPI's ownerId": (caller, { teamId }) => postKpi(caller, ofTeam(teamId)),
  "a KPI's leadId": (caller, { userId }) => postKpi(caller, { leadId: userId }),
  "a project's objectiveId": (caller, { objectiveId }) => postProject(caller, { objectiveId }),
  "an upvote's toId": (caller, { userId }) => upvote(caller, { id: userId }),
  "a one-on-one's memberId": (caller, { userId }) => openThread(caller, caller, { id: userId }),
  "a category's teamId": (caller, { teamId }) =>
    caller.post("/categories", { id: randomUUID(), teamId, name: "Deals" }),
};

describe.each([
  ["another company", () => createCompany(server)],
  ["a private team", (ownCompany) => ownCompany],
])("an id from %s", (_source, getTargetCompany) => {
  test.each(Object.entries(REFERENCING_REQUESTS))("gets 404 as %s", async (_field, sendRequest) => {
    const company = await createCompany(server);
    const caller = await company.addPerson("Jonas", { role: "manager" });
    const ids = await createPrivateRecords(await getTargetCompany(company));
    expect(await outcome(sendRequest(caller, ids))).toBe("404 not_found");
  });
});

const CREATING_REQUESTS = {
  team: ({ admin }, id) => admin.post("/teams", { id, name: "Sales", visibility: "company" }),
  invite: ({ admin }, id) => admin.post("/invites", { id, role: "member" }),
  category: ({ admin }, id) => admin.post("/categories", { id, name: "Deals" }),
  question: ({ admin }, id) => admin.post("/questions", { id, text: "Why?", kind: "text" }),
  item: ({ admin }, id) => postItem(admin, { id }),
  comment: async ({ admin }, id) =>
    admin.post(`/items/${(await admin.addItem("plans", "Plan")).id}/comments`, { id, text: "Noted" }),
  upvote: async ({ admin, addPerson }, id) => upvote(admin, await addPerson("Mina"), { id }),
  thread: async ({ admin, addPerson }, id) => openThread(admin, admin, await addPerson("Mina"), id),
  message: async ({ admin, addPerson }, id) =>
    say(admin, await ok(openThread(admin, admin, await addPerson("Mina"))), "Hello", { id }),
  objective: ({ admin }, id) => postObjective(admin, { id }),
  "key result": async ({ admin }, id) => postKeyResult(admin, await addObjective(admin), { id }),
  "check-in": async ({ admin }, id) =>
    postCheckIn(admin, await addKeyResult(admin, await addObjective(admin)), 1, { id }),
  KPI: ({ admin }, id) => postKpi(admin, { id }),
  project: ({ admin }, id) => postProject(admin, { id }),
  integration: async ({ admin }, id) =>
    admin.post("/integrations", { id, projectKeys: [], ...(await openSite(server)).connection }),
};

test.each(Object.entries(CREATING_REQUESTS))(
  "reusing another company's %s id gets 409",
  async (_kind, sendRequest) => {
    const id = randomUUID();
    await ok(sendRequest(await createCompany(server), id));
    expect(await outcome(sendRequest(await createCompany(server), id))).toBe("409 id_taken");
  },
);
