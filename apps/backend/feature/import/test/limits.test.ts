import { LIMITS } from "@quarterbeat/domain/limits";
import { range } from "es-toolkit";
import { expect } from "vitest";

import { ok } from "../../../test/support/client";
import { serverForTests } from "../../../test/support/serverForTests";
import { makeCompanyTest } from "./companyFixtures";
import { importFile, listProblems, postFile } from "./importFile";

const test = makeCompanyTest(serverForTests());

const buildStaffList = (personCount, teamCount) => [
  "Email,Team",
  ...range(personCount).map((index) => `person${index}@example.test,Team ${index % teamCount}`),
];

test("5,000 people import in one request", async ({ admin }) => {
  await importFile(admin, "people", buildStaffList(5000, 50));
  expect(await ok(admin.get("/invites/unsent"))).toMatchObject({ unsent: 5000 });
});

test("a file over 10 MB is refused with the limit", async ({ admin }) => {
  const { status, body } = await postFile(admin, "people", Buffer.alloc(LIMITS.importBytes + 1));
  expect([status, body.error.message]).toEqual([413, expect.stringContaining("10 MB")]);
});

test("a file with over 2,000 new teams is refused with the limit", async ({ admin }) => {
  const { status, body } = await postFile(admin, "people", buildStaffList(2001, 2001));
  expect([status, body.error.message]).toEqual([413, expect.stringContaining("2,000 teams")]);
});

test("a person's 101st team is a problem", async ({ admin, email }) => {
  const file = ["Email,Team", ...range(101).map((index) => `${email},Team ${index}`)];
  expect(await listProblems(admin, "people", file)).toEqual([expect.stringMatching(/^102: .* 100 teams/)]);
});

test("an objective's 51st key result is a problem", async ({ admin }) => {
  const file = ["Objective,Key result,Target", ...range(51).map((index) => `Grow,Result ${index},1`)];
  expect(await listProblems(admin, "okrs", file)).toEqual([expect.stringMatching(/^52: .* 50 key results/)]);
});
