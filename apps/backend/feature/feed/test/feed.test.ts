import { expect, test } from "vitest";

import { COLLEAGUES, createAccessWorld, TEAM_READERS } from "../../../test/support/accessWorld";
import { ok, outcome } from "../../../test/support/client";
import { readAll } from "../../../test/support/pages";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { THIS_WEEK } from "../../../test/support/testServer";
import { upvote } from "../../comment/test/feedback";
import { addKeyResult, addObjective, checkIn } from "../../goal/test/goals";
import { sendMail } from "../../mailIn/test/sendMail";
import { writeItems } from "./writeItems";

const server = serverForTests();

const kinds = async (person, query = "") =>
  (await readAll(person, `/feed${query}`)).map((entry) => entry.kind);
const texts = async (person, query = "") =>
  (await readAll(person, `/feed${query}`)).map((entry) => entry.item.text);
const numbered = (count) => Array.from({ length: count }, (_, number) => `Item ${number}`);

async function doOneOfEach({ owner, teammate }) {
  const item = await owner.addItem("plans", "Draft #launch plan");
  await ok(owner.post(`/items/${item.id}/finish`, { weekStart: THIS_WEEK }));
  await ok(teammate.put(`/items/${item.id}/like`));
  await ok(upvote(teammate, owner, { note: "Spotless" }));
  const keyResult = await addKeyResult(owner, await addObjective(owner));
  return { item, checkInId: (await checkIn(owner, keyResult, 50)).id };
}

test("items, likes, upvotes and check-ins go, newest first, to those who can see them", async () => {
  const world = await createAccessWorld(server);
  await doOneOfEach(world);
  expect(await readAll(world.manager, "/feed")).toMatchObject([
    { kind: "checkIn", person: { name: "owner" }, checkIn: { previousValue: 0, value: 50 } },
    { kind: "upvote", person: { name: "teammate" }, upvote: { to: { name: "owner" }, note: "Spotless" } },
    { kind: "like", person: { name: "teammate" }, item: { text: "Draft #launch plan", likeCount: 1 } },
    { kind: "itemFinished" },
    { kind: "itemAdded" },
  ]);
  for (const viewer of COLLEAGUES)
    expect(await kinds(world[viewer]), viewer).toHaveLength(TEAM_READERS.includes(viewer) ? 5 : 0);
});

test("making a team private hides its past, and opening it leaves what was written in private", async () => {
  const world = await createAccessWorld(server);
  const { admin, team, managerAbove, teammate } = world;
  await doOneOfEach(world);
  await ok(admin.patch(`/teams/${team.id}`, { visibility: "private" }));
  await teammate.addItem("progress", "Secret");
  expect(await kinds(managerAbove)).toEqual([]);

  await ok(admin.patch(`/teams/${team.id}`, { visibility: "company" }));
  expect(await kinds(managerAbove)).toHaveLength(5);
  expect(await kinds(world.owner)).toHaveLength(6);
});

test("what is undone, deleted or erased leaves the Feed", async () => {
  const world = await createAccessWorld(server);
  const { owner, teammate, admin } = world;
  const { item, checkInId } = await doOneOfEach(world);
  const path = `/items/${item.id}`;
  await ok(owner.delete(`/check-ins/${checkInId}`));
  await ok(teammate.delete(`${path}/like`));
  await ok(owner.post(`${path}/reopen`, { weekStart: THIS_WEEK }));
  expect(await kinds(admin)).toEqual(["upvote", "itemAdded"]);

  await ok(teammate.put(`${path}/like`));
  await ok(owner.delete(path));
  expect(await kinds(admin)).toEqual(["upvote"]);
  await ok(owner.post(`${path}/restore`));
  expect(await kinds(admin)).toEqual(["upvote", "itemAdded"]);
  await ok(admin.post(`${path}/remove-text`));
  expect(await kinds(admin)).toEqual(["upvote"]);
});

test.each([0, 55])(
  "with %i more teams, the filters take a team's sub-teams and an item's present tags",
  async (count) => {
    const { company, division, otherTeam, owner, outsider, admin } = await createAccessWorld(server);
    for (const name of numbered(count)) await company.addTeam(name, { parentTeamId: division.id });
    const item = await owner.addItem("plans", "Product #launch");
    await outsider.addItem("plans", "Sales #Launch #deal");

    expect(await texts(admin, `?teamId=${division.id}`)).toEqual(["Product #launch"]);
    expect(await texts(outsider, `?teamId=${division.id}`)).toEqual([]);
    expect(await texts(outsider)).toEqual(["Sales #Launch #deal"]);
    expect(await texts(admin, "?tag=LAUNCH")).toEqual(["Sales #Launch #deal", "Product #launch"]);
    await ok(owner.patch(`/items/${item.id}`, { text: "Product #deal" }));
    expect(await texts(admin, "?tag=launch")).toEqual(["Sales #Launch #deal"]);
    expect(await texts(admin, "?tag=deal")).toHaveLength(2);
    expect(await texts(admin, `?tag=deal&teamId=${otherTeam.id}`)).toEqual(["Sales #Launch #deal"]);
  },
);

test("pages are full, without gaps or repeats, past deleted items and while more is written", async () => {
  const { owner, teammate } = await createAccessWorld(server);
  const written = await writeItems(server, owner, numbered(75));
  await writeItems(server, owner, numbered(120), { deletedAt: server.clock.now() });
  written.push(...(await writeItems(server, teammate, numbered(40))));

  const first = await ok(owner.get("/feed"));
  await teammate.addItem("plans", "Written between two pages");
  const entries = [...first.data, ...(await readAll(owner, "/feed", first.nextCursor))];
  expect(first.data).toHaveLength(50);
  expect(entries.map((entry) => entry.item.id)).toEqual(written.map((item) => item.id).reverse());
});

test("a sync adds only a few entries, and none for unassigned issues", async () => {
  const { owner, admin } = await createAccessWorld(server);
  await writeItems(server, admin, numbered(3), { source: "tracker", unassigned: true });
  expect(await kinds(admin)).toEqual([]);

  await writeItems(server, owner, numbered(7), { source: "tracker" });
  const issues = await writeItems(server, owner, numbered(200), { source: "tracker" });
  await ok(owner.post(`/items/${issues.at(-1).id}/finish`, { weekStart: THIS_WEEK }));
  expect(await kinds(admin)).toEqual(["itemFinished", ...Array(10).fill("itemSynced")]);
});

test("a bad cursor, tag or team is refused", async () => {
  const { owner } = await createAccessWorld(server);
  for (const query of ["cursor=x", "tag=two words", "teamId=1"])
    expect(await outcome(owner.get(`/feed?${query}`)), query).toBe("400 invalid_input");
});

test("imported plans that one mail finishes are shown as finished, not as synced", async () => {
  const { admin } = await createCompany(server);
  await writeItems(server, admin, ["Fix login", "Fix search"], { source: "tracker" });
  await sendMail(server, admin, { text: "Progress:\n- Fix login\n- Fix search" });
  expect(await kinds(admin)).toEqual(["itemFinished", "itemFinished", "itemSynced", "itemSynced"]);
});
