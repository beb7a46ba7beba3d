import { DAY } from "@quarterbeat/domain/time/instant";
import { expect, test } from "vitest";

import { ok, outcome } from "../../../test/support/client";
import { invite } from "../../../test/support/organisation";
import { createAccount, createCompany, newAddress } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";

const server = serverForTests();

async function createInvitee() {
  const { admin } = await createCompany(server);
  const invitee = await createAccount(server);
  const listReceived = async (query = "") =>
    (await ok(invitee.account.get(`/invites/received${query}`))).invites;
  return { admin, invitee, listReceived };
}

test("an invite mailed to the caller is listed without its code being given", async () => {
  const { admin, invitee, listReceived } = await createInvitee();
  const { code } = await invite(admin, { email: invitee.email, role: "manager" });
  expect(await listReceived()).toEqual([
    { code, role: "manager", companyName: "Acme Test", inviterName: admin.name, isAccepted: false },
  ]);
});

test("an invite whose mail is held back is not listed", async () => {
  const { admin, invitee, listReceived } = await createInvitee();
  await invite(admin, { email: invitee.email, send: false });
  expect(await listReceived()).toEqual([]);
});

test("a link is listed only when its code is given", async () => {
  const { admin, listReceived } = await createInvitee();
  const { code } = await invite(admin);
  expect(await listReceived()).toEqual([]);
  expect(await listReceived(`?code=${code}`)).toMatchObject([{ code }]);
});

test("the code of an invite to another address lists nothing", async () => {
  const { admin, listReceived } = await createInvitee();
  const { code } = await invite(admin, { email: newAddress() });
  expect(await listReceived(`?code=${code}`)).toEqual([]);
});

test.each([
  ["revoked", ({ id }, admin) => ok(admin.delete(`/invites/${id}`))],
  ["expired", () => server.clock.advance(14 * DAY)],
])("a link that is %s is not listed", async (_state, invalidateLink) => {
  const { admin, listReceived } = await createInvitee();
  const link = await invite(admin);
  await invalidateLink(link, admin);
  expect(await listReceived(`?code=${link.code}`)).toEqual([]);
});

test("an accepted invite is listed only by its code, as accepted", async () => {
  const { admin, invitee, listReceived } = await createInvitee();
  const { code } = await invite(admin, { email: invitee.email });
  await ok(invitee.account.post("/invites/accept", { code }));
  expect(await listReceived()).toEqual([]);
  expect(await listReceived(`?code=${code}`)).toMatchObject([{ isAccepted: true }]);
});

test("lookups by code are rate limited", async () => {
  const { invitee, listReceived } = await createInvitee();
  for (let attempt = 0; attempt < 20; attempt++) await listReceived("?code=AAAA-AAAA-AAAA");
  expect(await outcome(invitee.account.get("/invites/received?code=AAAA-AAAA-AAAA"))).toBe(
    "429 rate_limited",
  );
});
