import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { ok, outcome } from "../../../test/support/client";
import { auditTrail, invite, membershipOf } from "../../../test/support/organisation";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";

const server = serverForTests();

test("the business year changes only while there are no objectives, and the name at any time", async () => {
  const { id, admin } = await createCompany(server);
  await ok(admin.patch("/settings", { quarterStartMonth: 4 }));
  await ok(
    admin.post("/objectives", {
      id: randomUUID(),
      level: "company",
      ownerId: id,
      quarter: "2026-Q4",
      title: "Grow",
    }),
  );
  expect(await outcome(admin.patch("/settings", { quarterStartMonth: 1 }))).toBe("409 conflict");
  await ok(admin.patch("/settings", { name: "Acme", quarterStartMonth: 4 }));
  expect(await membershipOf(admin)).toMatchObject({ companyName: "Acme", quarterStartMonth: 4 });
  expect(await auditTrail(admin)).toEqual([
    "Ada Admin: Renamed the company from Acme Test to Acme.",
    "Ada Admin: Made the business year start in April.",
    "Ada Admin: Created the company Acme Test.",
  ]);
});

test("the set-up checklist follows what the company has done", async () => {
  const { admin, addTeam } = await createCompany(server);
  const done = async () => (await ok(admin.get("/setup"))).done;
  expect(await done()).toEqual({ teams: false, invite: false, objective: false, report: false });
  await Promise.all([addTeam("Sales"), invite(admin), admin.submit()]);
  expect(await done()).toEqual({ teams: true, invite: true, objective: false, report: true });
});
