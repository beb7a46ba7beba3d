import { expect, test } from "vitest";

import { ok } from "../../../test/support/client";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { addKpi, addMeasured, addProject, listAt, ofCompany, readObjective } from "./goals";

const server = serverForTests();

function deactivate({ admin }, leaver, successor) {
  return ok(admin.post(`/members/${leaver.id}/deactivate`, { successorId: successor.id }));
}

test("a leaver's successor takes over what is running, and the past stays theirs", async () => {
  const company = await createCompany(server);
  const [mina, lea] = [await company.addPerson("Mina"), await company.addPerson("Lea")];
  const running = await addMeasured(mina, 10);
  const past = await addMeasured(mina, 90, { quarter: "2026-Q4" });
  await addKpi(company.admin, { ...ofCompany(company), leadId: mina.id });
  await addProject(mina);
  await addProject(mina, { status: "done" });

  await deactivate(company, mina, lea);
  expect(await readObjective(lea, running)).toMatchObject({
    ownerId: lea.id,
    keyResults: [{ ownerId: lea.id }],
  });
  expect(await readObjective(lea, past)).toMatchObject({
    ownerId: mina.id,
    keyResults: [{ ownerId: mina.id }],
  });
  expect(await listAt(lea, "/kpis")).toMatchObject([{ ownerLevel: "company", lead: { id: lea.id } }]);
  expect(await listAt(lea, "/projects")).toMatchObject([{ ownerId: lea.id }, { ownerId: mina.id }]);
});

test("a private person's goals do not come into the open with their successor", async () => {
  const company = await createCompany(server);
  const secret = await company.addTeam("Secret", { visibility: "private" });
  const sales = await company.addTeam("Sales");
  const insider = await company.addPerson("Insider", { teamId: secret.id });
  await addMeasured(insider, 10);

  await deactivate(company, insider, company.admin);
  expect(await listAt(await company.addPerson("Seller", { teamId: sales.id }), "/objectives")).toEqual([]);
});
