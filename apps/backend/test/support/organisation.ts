import { randomUUID } from "node:crypto";

import { ok } from "./client";

export const membershipOf = async (person) =>
  (await ok(person.account.get("/me"))).memberships.find(({ companyId }) => companyId === person.companyId);

export const invite = (admin, fields = {}) =>
  ok(admin.post("/invites", { id: randomUUID(), role: "member", ...fields }));

/** The audit log's sentences, newest first. */
export const auditTrail = async (admin, query = "") =>
  (await ok(admin.get(`/audit-log${query}`))).data.map(({ actor, text }) => `${actor.name}: ${text}`);

/** Runs `write` while `team` is private, then makes the team visible to the company. */
export async function runWhilePrivate(admin, team, write) {
  await ok(admin.patch(`/teams/${team.id}`, { visibility: "private" }));
  const result = await write();
  await ok(admin.patch(`/teams/${team.id}`, { visibility: "company" }));
  return result;
}
