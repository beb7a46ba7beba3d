import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { ok, outcome } from "../../../test/support/client";
import { findTablesContaining } from "../../../test/support/findTablesContaining";
import { auditTrail, invite, membershipOf } from "../../../test/support/organisation";
import { createAccount, createCompany, inCompany, PASSWORD } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { THIS_WEEK } from "../../../test/support/testServer";
import { comment, upvote } from "../../comment/test/feedback";
import { addMeasured, addObjective, readObjective } from "../../goal/test/goals";
import { importFile } from "../../import/test/importFile";
import { openThread, say } from "../../oneOnOne/test/threads";

const server = serverForTests();
const deleteAccount = ({ account }, password = PASSWORD) => account.post("/me/delete", { password });

async function createAdminAndMember() {
  const company = await createCompany(server);
  return { admin: company.admin, member: await company.addPerson("Mina Okafor") };
}

test("no table contains a deleted account's name, address or one-on-one messages", async () => {
  const { id, admin } = await createCompany(server);
  const zelda = inCompany(server, await createAccount(server, { name: "Zelda" }), id);
  await ok(zelda.account.post("/invites/accept", await invite(admin, { email: zelda.email, name: "Zelda" })));
  await ok(admin.patch(`/members/${zelda.id}`, { role: "admin" }));
  await addMeasured(zelda, 50);
  await ok(upvote(zelda, admin));
  await ok(say(zelda, await ok(openThread(zelda, admin, zelda)), "Zelda here"));
  const item = await admin.addItem("progress", "Shipped");
  await comment(zelda, item, "Well done");
  const reply = { id: randomUUID(), text: "Thanks, @zelda", isQuestion: false };
  await ok(admin.post(`/items/${item.id}/comments`, reply, { "Idempotency-Key": reply.id }));
  await server.runJobs();
  expect(await findTablesContaining(server, "zelda")).toEqual(
    expect.arrayContaining([
      "users",
      "invites",
      "comments",
      "pushes",
      "idempotency_keys",
      "one_on_one_messages",
    ]),
  );

  await ok(deleteAccount(zelda));
  expect(await findTablesContaining(server, "zelda")).toEqual([]);
});

test("imported goals that wait for a deleted account lose its address", async () => {
  const { admin } = await createCompany(server);
  const pendingOwner = await createAccount(server);
  await importFile(admin, "okrs", [
    "Level,Owner,Objective,Key result,Target",
    `person,${pendingOwner.email},Grow,Deals,10`,
  ]);
  expect(await findTablesContaining(server, pendingOwner.email)).toEqual(
    expect.arrayContaining(["objectives", "key_results"]),
  );

  await ok(deleteAccount(pendingOwner));
  expect(await findTablesContaining(server, pendingOwner.email)).toEqual([]);
});

test("a deleted account's week keeps its items, by Former member, and loses its pulse answer", async () => {
  const { admin, member } = await createAdminAndMember();
  await member.addItem("progress", "Shipped");
  await member.answerPulse(2);
  await ok(deleteAccount(member));
  expect(await admin.week(THIS_WEEK, member)).toMatchObject({
    items: [{ text: "Shipped", author: { name: "Former member" } }],
    pulse: [{ stars: null }],
  });
});

test("a mention of a deleted account becomes @Former member", async () => {
  const { admin, member } = await createAdminAndMember();
  const item = await admin.addItem("progress", "Shipped");
  await comment(admin, item, "Thanks, @Mina Okafor!");
  await ok(deleteAccount(member));
  expect((await ok(admin.get(`/items/${item.id}/comments`))).data).toMatchObject([
    { text: "Thanks, @Former member!" },
  ]);
});

test("the audit log names a deleted account Former member", async () => {
  const { admin, member } = await createAdminAndMember();
  await ok(admin.patch(`/members/${member.id}`, { role: "admin" }));
  await ok(deleteAccount(member));
  expect(await auditTrail(admin)).toContain("Ada Admin: Made Former member an admin.");
});

test("a deleted account's goals go to its manager", async () => {
  const { admin, member } = await createAdminAndMember();
  const objective = await addObjective(member);
  await ok(deleteAccount(member));
  expect(await readObjective(admin, objective)).toMatchObject({ ownerId: admin.id });
});

test("a deleted account's session gets 401", async () => {
  const person = await createAccount(server);
  await ok(deleteAccount(person));
  expect(await outcome(person.account.get("/me"))).toBe("401 unauthenticated");
});

test("an admin cannot restore a deleted account", async () => {
  const { admin, member } = await createAdminAndMember();
  await ok(deleteAccount(member));
  expect(await outcome(admin.post(`/members/${member.id}/restore`, {}))).toBe("404 not_found");
});

test("deleting an account requires its password", async () => {
  expect(await outcome(deleteAccount(await createAccount(server), "a guess"))).toBe("401 wrong_password");
});

test("the last admin of a company with other members gets 409, and leaves no company", async () => {
  const { admin } = await createAdminAndMember();
  const otherCompany = await createCompany(server);
  await ok(admin.account.post("/invites/accept", await invite(otherCompany.admin)));
  expect(await outcome(deleteAccount(admin))).toBe("409 last_admin");
  expect(await membershipOf(inCompany(server, admin, otherCompany.id))).toMatchObject({ role: "member" });
});

test("deleting a company's only account revokes the company's invites", async () => {
  const { admin } = await createCompany(server);
  const link = await invite(admin);
  await ok(deleteAccount(admin));
  const { account } = await createAccount(server);
  expect(await outcome(account.post("/invites/accept", link))).toBe("400 invalid_code");
});
