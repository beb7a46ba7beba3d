import { beforeEach, expect, test } from "vitest";

import { ok, outcome } from "../../../test/support/client";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { addObjective, listAt, readObjective } from "../../goal/test/goals";

const server = serverForTests();
let company = null;
let mina = null;
beforeEach(async () => {
  company = await createCompany(server);
  mina = await company.addPerson("Mina");
});

test("closing a closed objective does not replace its note", async () => {
  const objective = await addObjective(mina);
  await ok(mina.post(`/objectives/${objective.id}/close`, { note: "Start earlier" }));

  expect(await outcome(company.admin.post(`/objectives/${objective.id}/close`, {}))).toBe("409 conflict");
  expect(await readObjective(mina, objective)).toMatchObject({ closingNote: "Start earlier" });
});

test("only=open omits closed objectives", async () => {
  const closed = await addObjective(mina);
  const open = await addObjective(mina);
  await ok(mina.post(`/objectives/${closed.id}/close`, {}));

  expect(await listAt(mina, "/objectives?only=open")).toMatchObject([{ id: open.id }]);
});

test("only=uncopied omits objectives that have a copy", async () => {
  const copied = await addObjective(mina);
  const uncopied = await addObjective(mina);
  await ok(mina.post("/objectives/copy", { objectiveIds: [copied.id] }));

  expect(await listAt(mina, "/objectives?only=uncopied")).toMatchObject([{ id: uncopied.id }]);
});

test("copying a deactivated member's objective is refused with its title", async () => {
  const { id } = await addObjective(mina, { title: "Call customers", quarter: "2026-Q4" });
  await ok(company.admin.post(`/members/${mina.id}/deactivate`, {}));

  const response = await company.admin.post("/objectives/copy", { objectiveIds: [id] });
  expect(response.body.error).toMatchObject({
    code: "conflict",
    message: expect.stringContaining("Call customers"),
  });
});
