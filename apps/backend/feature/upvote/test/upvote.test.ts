import { beforeEach, expect, test } from "vitest";

import { ok, outcome } from "../../../test/support/client";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { LAST_WEEK, THIS_WEEK } from "../../../test/support/testServer";
import { upvote } from "../../comment/test/feedback";

const server = serverForTests();
let company = null;
let mina = null;
beforeEach(async () => {
  company = await createCompany(server);
  mina = await company.addPerson("Mina");
});

test("a teammate gets one upvote a week from each person", async () => {
  const { admin } = company;
  const first = await ok(upvote(admin, mina, { note: "Thank you" }));
  expect(first).toMatchObject({ fromId: admin.id, toId: mina.id, note: "Thank you" });
  expect(await outcome(upvote(admin, mina, { id: first.id }))).toBe("200");
  expect(await outcome(upvote(admin, mina))).toBe("409 conflict");
  expect(await outcome(upvote(mina, admin, { id: first.id }))).toBe("409 id_taken");
  expect(await outcome(upvote(admin, mina, { weekStart: LAST_WEEK }))).toBe("201");
  expect(await outcome(upvote(admin, mina, { weekStart: "2027-02-01" }))).toBe("409 week_locked");
});

test("nobody upvotes themselves, a leaver or someone in another company", async () => {
  const { admin } = company;
  expect(await outcome(upvote(mina, mina))).toBe("400 invalid_input");
  expect(await outcome(upvote(mina, (await createCompany(server)).admin))).toBe("404 not_found");
  await ok(admin.post(`/members/${mina.id}/deactivate`, { successorId: admin.id }));
  expect(await outcome(upvote(admin, mina))).toBe("400 invalid_input");
});

test("an upvote given in a private team stays in it when it opens up", async () => {
  const team = await company.addTeam("People Ops", { visibility: "private" });
  const ewan = await company.addPerson("Ewan", { teamId: team.id });
  await ok(upvote(company.admin, ewan, { note: "For the salary review" }));
  await ok(company.admin.patch(`/teams/${team.id}`, { visibility: "company" }));
  const seenBy = async (viewer) =>
    (await ok(viewer.get(`/upvotes?toId=${ewan.id}&first=${THIS_WEEK}&last=${THIS_WEEK}`))).data;
  expect([(await seenBy(ewan)).length, (await seenBy(mina)).length]).toEqual([1, 0]);
});
