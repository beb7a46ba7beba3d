// The tests in this directory pin the routes, field names and statuses that API clients depend on.
import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { clientFor } from "../support/client";
import { invite } from "../support/organisation";
import { createAccount, createCompany, newAddress, PASSWORD } from "../support/people";
import { serverForTests } from "../support/serverForTests";
import { expectCreation } from "./expectations";

const server = serverForTests();
const post = (path, body) => clientFor(server).post(path, body);

async function signUp(email) {
  const response = await post("/auth/sign-up", { email, password: PASSWORD, name: "Ada", timezone: "UTC" });
  await server.runJobs();
  return { status: response.status, code: server.mailsTo(email)[0].subject.match(/\d+/)[0] };
}

test("POST /auth/sign-up answers 202 and mails a 6-digit code in the subject", async () => {
  expect(await signUp(newAddress())).toEqual({ status: 202, code: expect.stringMatching(/^\d{6}$/) });
});

test("POST /auth/verify returns a token, the user and their memberships", async () => {
  const email = newAddress();
  const { code } = await signUp(email);
  expect(await post("/auth/verify", { email, password: PASSWORD, code })).toMatchObject({
    status: 200,
    body: { token: expect.any(String), user: { email, name: "Ada", timezone: "UTC" }, memberships: [] },
  });
});

test("POST /auth/sign-in returns a token, the user and their memberships", async () => {
  const { id: companyId, admin } = await createCompany(server);
  expect(await post("/auth/sign-in", { email: admin.email, password: PASSWORD })).toMatchObject({
    status: 200,
    body: { token: expect.any(String), user: { id: admin.id }, memberships: [{ companyId }] },
  });
});

test("GET /me returns the user and their memberships", async () => {
  const { id: companyId, firstTeamId: teamId, admin } = await createCompany(server);
  expect((await admin.account.get("/me")).body).toMatchObject({
    user: { id: admin.id, email: admin.email },
    memberships: [{ companyId, teamId, role: "admin", inboundAddress: expect.stringContaining("@") }],
  });
});

test("POST /companies creates a company", async () => {
  const { account } = await createAccount(server);
  await expectCreation(account, "/companies", { name: "Acme", quarterStartMonth: 4 });
});

test("POST C/teams creates a team", async () => {
  const { admin, firstTeamId } = await createCompany(server);
  await expectCreation(admin, "/teams", { name: "Sales", visibility: "team", parentTeamId: firstTeamId });
});

test.each(["admin", "manager", "member"])("POST C/invites creates an invite for role %s", async (role) => {
  const { admin, firstTeamId: teamId } = await createCompany(server);
  await expectCreation(admin, "/invites", { role, teamId, email: newAddress() });
});

test("POST C/invites creates an observer's invite with a code", async () => {
  const { admin, firstTeamId } = await createCompany(server);
  const request = { id: randomUUID(), role: "observer", observerTeamIds: [firstTeamId] };
  expect((await admin.post("/invites", request)).body).toMatchObject({
    ...request,
    code: expect.any(String),
  });
});

test("POST /invites/accept returns the new membership", async () => {
  const { id: companyId, admin } = await createCompany(server);
  const { code } = await invite(admin, { role: "manager" });
  const { account } = await createAccount(server);
  expect(await account.post("/invites/accept", { code })).toMatchObject({
    status: 200,
    body: { companyId, role: "manager" },
  });
});
