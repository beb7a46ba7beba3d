import { randomUUID } from "node:crypto";

import { clientFor, ok } from "../../../test/support/client";
import { inCompany, PASSWORD } from "../../../test/support/people";

export function buildTokenRequest(fields = {}) {
  return { id: randomUUID(), name: "Script", access: "full", password: PASSWORD, ...fields };
}

/** Returns the created token, with `client`: a copy of `person` that authenticates with it. */
export async function createApiToken(server, person, fields = {}) {
  const created = await ok(person.account.post("/me/api-tokens", buildTokenRequest(fields)));
  const { token } = created;
  const client = inCompany(server, { ...person, token, account: clientFor(server, token) }, person.companyId);
  return { ...created, client };
}
