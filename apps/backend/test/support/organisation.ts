import { randomUUID } from "node:crypto";

import { ok } from "./client";

export const membershipOf = async (person) =>
  (await ok(person.account.get("/me"))).memberships.find(({ companyId }) => companyId === person.companyId);

export const invite = (admin, fields = {}) =>
  ok(admin.post("/invites", { id: randomUUID(), role: "member", ...fields }));

/** The audit log's sentences, newest first. */
export const auditTrail = async (admin, query = "") =>
  (await ok(admin.get(`/audit-log${query}`))).data.map(({ actor, text }) => `${actor.name}: ${text}`);
