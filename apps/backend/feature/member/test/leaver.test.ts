import { DAY } from "@quarterbeat/domain/time/instant";
import { expect, test } from "vitest";

import { ok, outcome } from "../../../test/support/client";
import { auditTrail, invite, membershipOf } from "../../../test/support/organisation";
import { createAccount, createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { NEXT_WEEK, THIS_WEEK } from "../../../test/support/testServer";

const server = serverForTests();

test("a leaver's live token stops working at once, their history stays, and restoring brings them back", async () => {
  const { admin, addPerson } = await createCompany(server);
  const mina = await addPerson("Mina", { role: "manager" });
  const item = await mina.addItem("progress", "Shipped");
  await ok(admin.post(`/members/${mina.id}/deactivate`, {}));

  expect(await outcome(mina.get(`/items/${item.id}`))).toBe("404 not_found");
  expect(await membershipOf(mina)).toBeUndefined();
  expect(await ok(admin.get(`/items/${item.id}`))).toMatchObject({ author: { name: "Mina" } });
  expect((await ok(admin.get("/directory"))).data).toMatchObject([{ name: "Ada Admin" }]);

  server.clock.advance(7 * DAY);
  await ok(admin.post(`/members/${mina.id}/restore`, {}));
  expect(await membershipOf(mina)).toMatchObject({ role: "manager" });
  expect(await mina.week()).toMatchObject({
    report: { expected: true },
    lastWeekReport: { expected: false },
  });
});

test("a report submitted in the week of leaving still counts, and later weeks do not", async () => {
  const { admin, addPerson } = await createCompany(server);
  const mina = await addPerson("Mina");
  await mina.submit();
  for (const step of ["deactivate", "restore", "deactivate"])
    await ok(admin.post(`/members/${mina.id}/${step}`, {}));
  server.clock.advance(14 * DAY);
  expect((await admin.week(THIS_WEEK, mina)).report).toMatchObject({ state: "submitted", expected: true });
  expect((await admin.week(NEXT_WEEK, mina)).report).toMatchObject({ state: "draft", expected: false });
});

test("goals go to the chosen colleague, or else to the nearest manager", async () => {
  const { admin, addTeam, addPerson, firstTeamId } = await createCompany(server);
  const { id: teamId } = await addTeam("Product", { parentTeamId: firstTeamId });
  await addPerson("Jonas", { role: "manager", teamId });
  const [mina, lea] = [await addPerson("Mina", { teamId }), await addPerson("Lea", { teamId })];
  const handOverTo = ({ id }) => outcome(admin.post(`/members/${mina.id}/deactivate`, { successorId: id }));

  expect(await handOverTo(mina)).toBe("400 invalid_input");
  expect(await handOverTo(await addPerson("Victor", { role: "observer" }))).toBe("400 invalid_input");
  expect(await handOverTo(lea)).toBe("200");
  await ok(lea.post("/leave"));
  expect((await auditTrail(admin)).slice(0, 2)).toEqual([
    "Lea: Left the company. Their goals went to Jonas.",
    "Ada Admin: Deactivated Mina. Their goals went to Lea.",
  ]);
});

test("the last admin cannot leave, be deactivated or be demoted", async () => {
  const { admin, addPerson } = await createCompany(server);
  await ok((await addPerson("Bea", { role: "admin" })).post("/leave"));
  for (const attempt of [
    admin.post("/leave"),
    admin.post(`/members/${admin.id}/deactivate`, {}),
    admin.patch(`/members/${admin.id}`, { role: "observer" }),
  ]) {
    expect(await outcome(attempt)).toBe("409 last_admin");
  }
});

test("a demoted admin's invitations to be an admin go with the role", async () => {
  const { admin, addPerson } = await createCompany(server);
  const bea = await addPerson("Bea", { role: "admin" });
  const [asAdmin, asMember] = [await invite(bea, { role: "admin" }), await invite(bea)];
  await ok(admin.patch(`/members/${bea.id}`, { role: "member" }));
  const { account } = await createAccount(server);
  expect(await outcome(account.post("/invites/accept", asAdmin))).toBe("400 invalid_code");
  expect(await outcome(account.post("/invites/accept", asMember))).toBe("200");
});

test("deactivating an admin revokes the admin links that other admins created", async () => {
  const { admin, addPerson } = await createCompany(server);
  const bea = await addPerson("Bea", { role: "admin" });
  const link = await invite(admin, { role: "admin" });
  await ok(admin.post(`/members/${bea.id}/deactivate`, {}));
  const { account } = await createAccount(server);
  expect(await outcome(account.post("/invites/accept", link))).toBe("400 invalid_code");
});
