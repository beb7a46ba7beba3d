import { randomUUID } from "node:crypto";

import { ok } from "../../../test/support/client";

export const QUARTER = "2027-Q1";

export const ofCompany = (company) => ({ level: "company", ownerId: company.id });
export const ofTeam = (teamId) => ({ level: "team", ownerId: teamId });

/** Each `post…` gives the server's answer, and each `add…` the record. A goal is the person's own unless told. */
export function postObjective(person, fields = {}) {
  const objective = { level: "person", ownerId: person.id, quarter: QUARTER, title: "Grow", ...fields };
  return person.post("/objectives", { id: randomUUID(), ...objective });
}

export function postKeyResult(person, objective, fields = {}) {
  const keyResult = { title: "Customers", startValue: 0, targetValue: 100, unit: "", ...fields };
  return person.post(`/objectives/${objective.id}/key-results`, { id: randomUUID(), ...keyResult });
}

export function postCheckIn(person, keyResult, value, fields = {}) {
  return person.post(`/key-results/${keyResult.id}/check-ins`, { id: randomUUID(), value, ...fields });
}

export function postKpi(person, { level = "person", ...fields } = {}) {
  const kpi = { name: "Weekly demos", target: 15, threshold: 10, direction: "up", ...fields };
  return person.post("/kpis", { id: randomUUID(), ownerLevel: level, ownerId: person.id, ...kpi });
}

export function postProject(person, fields = {}) {
  const project = { level: "person", ownerId: person.id, name: "Launch", tag: "launch", ...fields };
  return person.post("/projects", { id: randomUUID(), ...project });
}

export const addObjective = (...request) => ok(postObjective(...request));
export const addKeyResult = (...request) => ok(postKeyResult(...request));
export const checkIn = (...request) => ok(postCheckIn(...request));
export const addKpi = (...request) => ok(postKpi(...request));
export const addProject = (...request) => ok(postProject(...request));

/** An objective whose one key result, `keyResult`, stands at `percent`. */
export async function addMeasured(person, percent, fields = {}) {
  const objective = await addObjective(person, fields);
  const keyResult = await addKeyResult(person, objective);
  await checkIn(person, keyResult, percent);
  return { ...objective, keyResult };
}

export const readObjective = (person, { id }) => ok(person.get(`/objectives/${id}`));
export const listAt = async (person, path) => (await ok(person.get(path))).data;
