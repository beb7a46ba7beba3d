import { randomUUID } from "node:crypto";

import { LIMITS } from "@quarterbeat/domain/limits";
import { HOUR } from "@quarterbeat/domain/time/instant";
import { expect, test } from "vitest";

import { clientFor, ok, outcome } from "../../../test/support/client";
import { findTablesContaining } from "../../../test/support/findTablesContaining";
import { createAccount, createCompany, PASSWORD } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { START, THIS_WEEK } from "../../../test/support/testServer";
import { makeMailedCodes } from "../../auth/mailedCodes";
import { makeApiTokenRepository } from "../apiTokenRepository";
import { buildTokenRequest, createApiToken } from "./apiTokens";

const server = serverForTests();
const listTokens = async ({ account }) => (await ok(account.get("/me/api-tokens"))).data;

test("a full token writes as its owner", async () => {
  const { admin } = await createCompany(server);
  const { client } = await createApiToken(server, admin);
  expect(await client.addItem("plans", "From a script")).toMatchObject({ userId: admin.id });
});

test("a full token cannot exceed its owner's role", async () => {
  const company = await createCompany(server);
  const observer = await company.addPerson("Victor", { role: "observer" });
  const { client } = await createApiToken(server, observer);
  expect(await outcome(client.post(`/weeks/${THIS_WEEK}/submit`, {}))).toBe("403 forbidden");
});

test("a read-only token reads as its owner", async () => {
  const { admin } = await createCompany(server);
  await admin.addItem("plans", "Draft the plan");
  const { client } = await createApiToken(server, admin, { access: "read" });
  expect((await client.week()).items).toMatchObject([{ text: "Draft the plan" }]);
});

test("a read-only token gets 403 on every write route that needs authentication", async () => {
  const { admin } = await createCompany(server);
  const { client } = await createApiToken(server, admin, { access: "read" });
  const writeRoutes = server.backend.app.routes.filter(
    ({ method, path }) => !["GET", "ALL"].includes(method) && /^\/api\/v1\/(companies|me|invites)/.test(path),
  );
  const outcomes = new Set();
  for (const route of new Set(writeRoutes.map(({ method, path }) => `${method} ${path}`))) {
    const [method, template] = route.split(" /api/v1");
    const path = template.replace(":companyId", admin.companyId).replace(/:\w+/g, randomUUID());
    outcomes.add(await outcome(client.account.call(method, path, {})));
  }
  expect([...outcomes]).toEqual(["403 forbidden"]);
});

test("a read-only token cannot read invite codes", async () => {
  const { admin } = await createCompany(server);
  const { client } = await createApiToken(server, admin, { access: "read" });
  expect(await outcome(client.get("/invites"))).toBe("403 forbidden");
});

test.each([
  ["GET", "/me/api-tokens"],
  ["POST", "/me/api-tokens"],
  ["DELETE", "/me/api-tokens/:id"],
  ["PUT", "/me/password"],
  ["POST", "/me/email/code"],
  ["PUT", "/me/email"],
  ["GET", "/me/sessions"],
  ["DELETE", "/me/sessions"],
  ["DELETE", "/me/sessions/:id"],
  ["PUT", "/me/push-device"],
  ["POST", "/me/delete"],
  ["POST", "/auth/sign-out"],
  ["POST", "/companies/:companyId/leave"],
  ["POST", "/companies/:companyId/live-tickets"],
])("a full token gets 403 on %s %s", async (method, template) => {
  const { admin } = await createCompany(server);
  const { id, client } = await createApiToken(server, admin);
  const path = template.replace(":id", id).replace(":companyId", admin.companyId);
  expect(await outcome(client.account.call(method, path))).toBe("403 forbidden");
});

test("the list has each token's name, access and suffix, and no secret", async () => {
  const person = await createAccount(server);
  const { id, token } = await createApiToken(server, person, { name: "BI export", access: "read" });
  expect(await listTokens(person)).toEqual([
    {
      id,
      name: "BI export",
      access: "read",
      suffix: token.slice(-4),
      createdAt: expect.any(String),
      lastUsedAt: null,
    },
  ]);
});

test("the database never stores a token, even for a request with an Idempotency-Key", async () => {
  const { account } = await createAccount(server);
  const { token } = await ok(account.post("/me/api-tokens", buildTokenRequest(), { "Idempotency-Key": "a" }));
  expect(await findTablesContaining(server, token)).toEqual([]);
});

test.each([
  ["id", {}],
  ["Idempotency-Key", { "Idempotency-Key": "a" }],
])("a replay by %s omits the token", async (_kind, headers) => {
  const { account } = await createAccount(server);
  const request = buildTokenRequest();
  await ok(account.post("/me/api-tokens", request, headers));
  expect(await account.post("/me/api-tokens", request, headers)).toMatchObject({
    status: 200,
    body: { id: request.id, token: null },
  });
});

test("reusing another person's token id gets 409", async () => {
  const { id } = await createApiToken(server, await createAccount(server));
  const { account } = await createAccount(server);
  expect(await outcome(account.post("/me/api-tokens", buildTokenRequest({ id })))).toBe("409 id_taken");
});

test("creating a token requires the password", async () => {
  const { account } = await createAccount(server);
  const request = buildTokenRequest({ password: "a guess" });
  expect(await outcome(account.post("/me/api-tokens", request))).toBe("401 wrong_password");
});

test("lastUsedAt is the time of the latest request", async () => {
  const person = await createAccount(server);
  const { client } = await createApiToken(server, person);
  await ok(client.account.get("/me"));
  server.clock.advance(HOUR);
  await ok(client.account.get("/me"));
  expect((await listTokens(person))[0].lastUsedAt).toMatch(/^2027-02-17T11:/);
});

test("a revoked token gets 401", async () => {
  const person = await createAccount(server);
  const { id, client } = await createApiToken(server, person);
  await ok(person.account.delete(`/me/api-tokens/${id}`));
  expect(await outcome(client.account.get("/me"))).toBe("401 unauthenticated");
});

test("a token stays valid after its owner signs out", async () => {
  const person = await createAccount(server);
  const { client } = await createApiToken(server, person);
  await ok(person.account.post("/auth/sign-out"));
  expect(await outcome(client.account.get("/me"))).toBe("200");
});

test("a deactivated member's token gets 404 in that company", async () => {
  const company = await createCompany(server);
  const mina = await company.addPerson("Mina");
  const { client } = await createApiToken(server, mina);
  await ok(company.admin.post(`/members/${mina.id}/deactivate`, {}));
  expect(await outcome(client.get("/teams"))).toBe("404 not_found");
});

test("a password reset revokes the account's tokens", async () => {
  const person = await createAccount(server);
  const { client } = await createApiToken(server, person);
  const code = await makeMailedCodes(server.backend.dependencies).issue(person.email, "reset");
  await ok(clientFor(server).post("/auth/reset-password", { email: person.email, code, password: PASSWORD }));
  expect(await outcome(client.account.get("/me"))).toBe("401 unauthenticated");
});

test("deleting the account revokes its tokens", async () => {
  const person = await createAccount(server);
  const { client } = await createApiToken(server, person);
  await ok(person.account.post("/me/delete", { password: PASSWORD }));
  expect(await outcome(client.account.get("/me"))).toBe("401 unauthenticated");
});

test("one token above the limit gets an error that names the limit", async () => {
  const { id: userId, account } = await createAccount(server);
  const row = { userId, name: "Script", access: "read", suffix: "0000", createdAt: START };
  for (let count = 0; count < LIMITS.apiTokens; count++)
    await makeApiTokenRepository(server.db).add({ ...row, id: randomUUID(), tokenHash: randomUUID() });
  expect(await account.post("/me/api-tokens", buildTokenRequest())).toMatchObject({
    status: 409,
    body: { error: { message: expect.stringContaining("at most 50") } },
  });
});

test("a request above the account's rate limit gets 429", async () => {
  const person = await createAccount(server);
  const { client } = await createApiToken(server, person);
  const times = LIMITS.apiTokenRequestsPerMinute;
  // A window of one hour, so that the counter cannot expire during the test.
  const limit = server.backend.dependencies.rateLimit({ name: "api-token-requests", times, perMinutes: 60 });
  await limit.spend(person.id, times);
  expect(await outcome(client.account.get("/me"))).toBe("429 rate_limited");
});
