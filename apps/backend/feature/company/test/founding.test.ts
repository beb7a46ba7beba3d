import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { ok, outcome } from "../../../test/support/client";
import { createAccount, createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";

const server = serverForTests({ env: { COMPANY_CREATOR_DOMAINS: "Example.test" } });

test("a new company has an admin who manages its first team, three categories and a pulse question", async () => {
  const { admin } = await createCompany(server);
  expect((await ok(admin.account.get("/me"))).memberships).toMatchObject([
    { role: "admin", teams: [{ role: "manager" }] },
  ]);
  expect(await admin.week()).toMatchObject({
    report: { state: "draft" },
    categories: [{ kind: "progress" }, { kind: "plans" }, { kind: "problems" }],
    items: [],
    pulse: [{ stars: null, isHappiness: true }],
  });
});

test("creating it again is a replay for its founder, and refused for anyone else", async () => {
  const { id, admin } = await createCompany(server);
  const again = { id, name: "Other", quarterStartMonth: 4 };
  expect(await admin.account.post("/companies", again)).toMatchObject({
    status: 200,
    body: { name: "Acme Test" },
  });
  expect(await outcome((await createAccount(server)).account.post("/companies", again))).toBe("409 id_taken");
});

test("the operator can limit who creates a company", async () => {
  const { account } = await createAccount(server, { email: "someone@notexample.test" });
  expect(
    await outcome(account.post("/companies", { id: randomUUID(), name: "Acme", quarterStartMonth: 1 })),
  ).toBe("403 forbidden");
});
