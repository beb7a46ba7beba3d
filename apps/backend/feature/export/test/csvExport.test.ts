import { parse } from "csv-parse/sync";
import { expect } from "vitest";

import { ok } from "../../../test/support/client";
import { createCompany, newAddress } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { LAST_WEEK, THIS_WEEK } from "../../../test/support/testServer";
import {
  addKeyResult,
  addKpi,
  addMeasured,
  addObjective,
  checkIn,
  ofCompany,
  ofTeam,
} from "../../goal/test/goals";
import { makeCompanyTest } from "../../import/test/companyFixtures";
import { importFile } from "../../import/test/importFile";

const server = serverForTests();
const test = makeCompanyTest(server);

const exportText = (person, path) => ok(person.get(`/exports/${path}`));
const exportRecords = async (...request) => parse(await exportText(...request), { columns: true });
const exportColumn = async (heading, ...request) =>
  (await exportRecords(...request)).map((record) => record[heading]);

test("text that a spreadsheet would evaluate is escaped", async ({ member }) => {
  for (const text of ["=1+1", "@all", "-5", 'a,"b"']) await member.addItem("plans", text);
  expect(await exportColumn("Text", member, "items")).toEqual(["'=1+1", "'@all", "'-5", 'a,"b"']);
});

test("a KPI has a row for each week, and negative values stay numbers", async ({ member }) => {
  const kpi = await addKpi(member);
  await ok(member.put(`/kpis/${kpi.id}/values/${THIS_WEEK}`, { value: -2.5 }));
  await ok(member.put(`/kpis/${kpi.id}/values/${LAST_WEEK}`, { value: 12 }));
  expect(await exportRecords(member, "kpis")).toMatchObject([
    { Owner: "Mina", Week: LAST_WEEK, Value: "12", Underperforming: "no" },
    { Owner: "Mina", Week: THIS_WEEK, Value: "-2.5", Underperforming: "yes" },
  ]);
});

test.for(["items", "okrs", "kpis"])(
  "a private team's %s are exported only for its readers",
  async (kind, { company, member, privateTeam }) => {
    const director = await company.addPerson("Dana", { teamId: privateTeam.id });
    await director.addItem("plans", "Secret");
    await addObjective(director, { title: "Secret" });
    await addKpi(director, { name: "Secret" });
    expect(await exportText(director, kind)).toContain("Secret");
    expect(await exportRecords(member, kind)).toEqual([]);
  },
);

test("a hidden parent objective or linked key result is left blank", async ({
  admin,
  member,
  privateTeam,
}) => {
  const hidden = await addMeasured(admin, 10, ofTeam(privateTeam.id));
  await addObjective(admin, { parentId: hidden.id });
  await admin.addItem("plans", "Linked", { keyResultId: hidden.keyResult.id });
  expect(await exportColumn("Key result", admin, "items")).toEqual(["Customers"]);
  expect(await exportColumn("Key result", member, "items")).toEqual([""]);
  expect(await exportColumn("Parent objective", member, "okrs")).toEqual([""]);
});

test("the OKR export omits the name of the private team that a goal was inherited from", async ({
  company,
  member,
  privateTeam,
}) => {
  const leaver = await company.addPerson("Lea", { teamId: privateTeam.id });
  await addObjective(leaver);
  await ok(company.admin.post(`/members/${leaver.id}/deactivate`, { successorId: member.id }));
  expect(await exportColumn("Team", member, "okrs")).toEqual([""]);
});

test("only an admin's OKR export has e-mail addresses", async ({ admin, member }) => {
  await addMeasured(admin, 10);
  expect(await exportColumn("Owner", admin, "okrs")).toEqual([admin.email]);
  expect(await exportText(member, "okrs")).not.toContain("@");
});

test("a week's items include carried plans and leave out deleted items", async ({ member }) => {
  await member.addItem("progress", "Old", { weekStart: LAST_WEEK });
  await member.addItem("plans", "Carried", { weekStart: LAST_WEEK });
  await ok(member.delete(`/items/${(await member.addItem("plans", "Deleted")).id}`));
  expect(await exportColumn("Text", member, `items?firstWeek=${THIS_WEEK}`)).toEqual(["Carried"]);
});

test("the dashboard export has only the people whom the manager oversees", async ({ company }) => {
  const sales = await company.addTeam("Sales");
  const manager = await company.addPerson("Jonas", { role: "manager", teamId: sales.id });
  await (await company.addPerson("Sam", { teamId: sales.id })).answerPulse(4);
  expect(await exportRecords(manager, "dashboard")).toMatchObject([
    { Person: "Jonas", Happiness: "" },
    { Person: "Sam", Team: "Sales", Week: THIS_WEEK, Report: "Missing", Happiness: "4" },
  ]);
});

test("exported OKRs import into an empty company unchanged", async ({
  company,
  admin,
  member,
  privateTeam,
}) => {
  const subTeam = await company.addTeam("Design", { parentTeamId: company.firstTeamId });
  await addObjective(admin, { ...ofCompany(company), title: "Duplicate title" });
  const parent = await addObjective(admin, { ...ofCompany(company), title: "Duplicate title" });
  const child = await addMeasured(admin, 40, {
    ...ofTeam(subTeam.id),
    title: '=SUM(A1); "é"\nnext',
    parentId: parent.id,
  });
  const personal = await addMeasured(member, 1.125, { title: "'+1", parentId: child.id });
  await addKeyResult(member, personal, { startValue: 0, targetValue: 0, direction: "down", unit: "-" });
  await checkIn(admin, await addKeyResult(admin, parent, { startValue: -1200.5, ownerId: member.id }), 1e-7, {
    call: "at_risk",
  });
  await addMeasured(admin, 5, { ...ofTeam(privateTeam.id), quarter: "2027-Q2" });
  await ok(admin.post(`/objectives/${child.id}/close`, { note: "Learnt a lot" }));

  const exported = await exportText(admin, "okrs");
  const { admin: otherAdmin } = await createCompany(server);
  await importFile(otherAdmin, "okrs", exported);
  expect(await exportText(otherAdmin, "okrs")).toBe(exported);
});

test("exported people import into another company unchanged", async ({ admin }) => {
  await importFile(admin, "people", [
    "Email,Team,Role",
    `${newAddress()},Board; A > B,manager`,
    `${newAddress()},A,observer`,
  ]);
  const { admin: otherAdmin } = await createCompany(server);
  await importFile(otherAdmin, "people", await exportText(admin, "people"));
  const imported = (await exportRecords(otherAdmin, "people")).filter(
    ({ Email }) => Email !== otherAdmin.email,
  );
  expect(imported).toEqual(await exportRecords(admin, "people"));
});

test("an export longer than one batch has each row once", async ({ admin }) => {
  const titles = Array.from({ length: 2001 }, (_, index) => `Objective ${index}`);
  await importFile(admin, "okrs", ["Objective", ...titles]);
  expect(await exportColumn("Objective", admin, "okrs")).toEqual(titles);
});
