import { randomUUID } from "node:crypto";

import { ok } from "../../../test/support/client";
import { createCompany } from "../../../test/support/people";
import { NEXT_WEEK, START, THIS_WEEK } from "../../../test/support/testServer";
import { upvote } from "../../comment/test/feedback";

const create = (person, path, fields) => ok(person.post(path, { id: randomUUID(), ...fields }));

/** An objective that has moved from 10% to 25% this week, and a red KPI. */
async function addGoals(admin, level, ownerId, title, kpiName) {
  const objective = await create(admin, "/objectives", { level, ownerId, quarter: "2027-Q1", title });
  const measure = { title: "Customers", startValue: 0, targetValue: 200, unit: "" };
  const keyResult = await create(admin, `/objectives/${objective.id}/key-results`, measure);
  await create(admin, `/key-results/${keyResult.id}/check-ins`, { value: 20, at: "2027-02-12T10:00:00Z" });
  await create(admin, `/key-results/${keyResult.id}/check-ins`, { value: 50 });
  const limits = { target: 15, threshold: 10, direction: "up" };
  const kpi = await create(admin, "/kpis", { ownerLevel: level, ownerId, name: kpiName, ...limits });
  await ok(admin.put(`/kpis/${kpi.id}/values/${THIS_WEEK}`, { value: 8 }));
}

/** THIS_WEEK in a company with something in every part of its report. All of the private team says "secret". */
export async function createBusyWeek(server) {
  server.clock.set("2027-02-10T10:00:00Z");
  const company = await createCompany(server);
  const { admin } = company;
  const product = await company.addTeam("Product");
  const lab = await company.addTeam("Secret Lab", { visibility: "private", parentTeamId: product.id });
  const mina = await company.addPerson("Mina", { teamId: product.id });
  const jonas = await company.addPerson("Jonas", { teamId: product.id, role: "manager" });
  const sam = await company.addPerson("Secret Sam", { teamId: lab.id });
  const olga = await company.addPerson("Olga", { role: "observer", observerTeamIds: [company.firstTeamId] });
  const problem = await mina.addItem("problems", "Staging is unstable");

  server.clock.set(START);
  const plan = await mina.addItem("plans", "Draft #launch plan");
  await ok(mina.post(`/items/${plan.id}/finish`, { weekStart: THIS_WEEK }));
  await mina.addItem("plans", "Fix <b>bold</b> & *stars*");
  await mina.addItem("plans", "Brief the press", { weekStart: NEXT_WEEK });
  await mina.submit();
  await admin.addItem("progress", "Signed the lease");
  await sam.addItem("problems", "Secret leak");
  await ok(upvote(jonas, mina, { note: "Great launch plan" }));
  await ok(upvote(admin, sam, { note: "Secret thanks" }));
  await addGoals(admin, "company", company.id, "Win the market", "Weekly demos");
  await addGoals(admin, "team", lab.id, "Secret goal", "Secret KPI");
  return { company, admin, product, lab, mina, jonas, sam, olga, problem };
}
