import { expect, test } from "vitest";

import { ok } from "../../../test/support/client";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { addKpi, addMeasured, addProject, listAt, ofCompany, ofTeam, readObjective } from "./goals";

const server = serverForTests();

function deactivate({ admin }, leaver, successor) {
  return ok(admin.post(`/members/${leaver.id}/deactivate`, { successorId: successor.id }));
}

function demoteToObserver({ admin }, member, successor) {
  return ok(admin.patch(`/members/${member.id}`, { role: "observer", successorId: successor.id }));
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

test.each(["private", "team"])(
  "an inherited goal from a team with %s visibility stays hidden from the successor's team",
  async (visibility) => {
    const company = await createCompany(server);
    const legal = await company.addTeam("Legal", { visibility });
    const leaver = await company.addPerson("Mina", { teamId: legal.id });
    const [successor, teammate] = [await company.addPerson("Lea"), await company.addPerson("Sam")];
    await addMeasured(leaver, 10);

    await deactivate(company, leaver, successor);
    expect(await listAt(successor, "/objectives")).toMatchObject([
      { ownerId: successor.id, can: { edit: true } },
    ]);
    expect(await listAt(teammate, "/objectives")).toEqual([]);
  },
);

test("a KPI that the successor cannot see goes to the leaver's manager", async () => {
  const company = await createCompany(server);
  const legal = await company.addTeam("Legal", { visibility: "private" });
  const manager = await company.addPerson("Jonas", { role: "manager", teamId: legal.id });
  const leaver = await company.addPerson("Mina", { teamId: legal.id });
  await addKpi(manager, { ...ofTeam(legal.id), leadId: leaver.id });

  await deactivate(company, leaver, await company.addPerson("Lea"));
  expect(await listAt(manager, "/kpis")).toMatchObject([{ lead: { id: manager.id } }]);
});

test("a new observer's goal from a private team stays hidden from the successor's team", async () => {
  const company = await createCompany(server);
  const legal = await company.addTeam("Legal", { visibility: "private" });
  const member = await company.addPerson("Mina", { teamId: legal.id });
  await addMeasured(member, 10);

  await demoteToObserver(company, member, await company.addPerson("Lea"));
  expect(await listAt(await company.addPerson("Sam"), "/objectives")).toEqual([]);
});

test.each(["2027-Q1", "2026-Q4"])(
  "a new observer's goal of %s from an open team stays visible to other teams",
  async (quarter) => {
    const company = await createCompany(server);
    const member = await company.addPerson("Mina");
    const outsider = await company.addPerson("Sam", { teamId: (await company.addTeam("Sales")).id });
    const { id } = await addMeasured(member, 10, { quarter });

    await demoteToObserver(company, member, company.admin);
    expect(await listAt(outsider, `/objectives?quarter=${quarter}`)).toMatchObject([{ id }]);
  },
);
