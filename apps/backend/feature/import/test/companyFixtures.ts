import { test } from "vitest";

import { createCompany, newAddress } from "../../../test/support/people";

/** Vitest's `test` with a new company for each test. A fixture is created only if the test names it. */
export function makeCompanyTest(server) {
  return test
    .extend("company", () => createCompany(server))
    .extend("admin", ({ company }) => company.admin)
    .extend("member", ({ company }) => company.addPerson("Mina"))
    .extend("privateTeam", ({ company }) => company.addTeam("Board", { visibility: "private" }))
    .extend("email", () => newAddress());
}
