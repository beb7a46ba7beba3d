import { tagTallies } from "@quarterbeat/drizzle/tallySchema";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";

import { ok } from "../../../test/support/client";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { THIS_WEEK } from "../../../test/support/testServer";

const server = serverForTests();

async function readCounts(person, tag) {
  const { itemCount, doneCount } = await ok(person.get(`/tags/${tag}`));
  return { itemCount, doneCount };
}

test("finishing a plan counts it as done under each of its hashtags", async () => {
  const { admin } = await createCompany(server);
  const plan = await admin.addItem("plans", "Draft #launch #pricing");
  await ok(admin.post(`/items/${plan.id}/finish`, { weekStart: THIS_WEEK }));

  expect(await readCounts(admin, "launch")).toEqual({ itemCount: 1, doneCount: 1 });
  expect(await readCounts(admin, "pricing")).toEqual({ itemCount: 1, doneCount: 1 });
});

test("editing an item moves its count to the new hashtag", async () => {
  const { admin } = await createCompany(server);
  const item = await admin.addItem("progress", "Booked #launch");
  await ok(admin.patch(`/items/${item.id}`, { text: "Booked #party" }));

  expect(await readCounts(admin, "launch")).toEqual({ itemCount: 0, doneCount: 0 });
  expect(await readCounts(admin, "party")).toEqual({ itemCount: 1, doneCount: 1 });
});

test("an author's count includes their items in a private team that they have left", async () => {
  const { admin, addTeam, addPerson, firstTeamId } = await createCompany(server);
  const privateTeam = await addTeam("Secret", { visibility: "private" });
  const author = await addPerson("Mina", { teamId: privateTeam.id });
  const teammate = await addPerson("Omar", { teamId: privateTeam.id });
  await author.addItem("progress", "Signed #merger");
  await teammate.addItem("plans", "Announce #merger");
  await ok(admin.patch(`/members/${author.id}`, { teams: [{ teamId: firstTeamId, role: "member" }] }));

  expect(await readCounts(author, "merger")).toEqual({ itemCount: 1, doneCount: 1 });
});

test("the nightly job merges a hashtag's rows into their sum", async () => {
  const { id, admin } = await createCompany(server);
  await admin.addItem("plans", "Draft #launch");
  await admin.addItem("progress", "Booked #launch");
  await server.runSchedules();

  const rows = await server.db.select().from(tagTallies).where(eq(tagTallies.companyId, id));
  expect(rows).toMatchObject([{ tag: "launch", itemCount: 2, doneCount: 1 }]);
});
