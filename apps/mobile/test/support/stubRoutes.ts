import { SERVER_TIME_HEADER } from "@quarterbeat/contract/http";
import { COMPANY, describeAccount } from "@quarterbeat/dev/fakeApi/company";
import { mapValues } from "es-toolkit";

/**
 * Overrides routes of the fake `api`. `handlers` maps "METHOD /path", without the company prefix, to a
 * function that takes the query parameters and returns the response body.
 */
export function stubRoutes(api, handlers) {
  const originalFetch = api.fetch;
  api.fetch = async (url, init) => {
    const { pathname, searchParams } = new URL(url);
    const path = pathname.replace("/api/v1", "").replace(`/companies/${COMPANY.id}`, "");
    const handler = handlers[`${init.method} ${path}`];
    if (!handler) return originalFetch(url, init);
    const body = await handler(Object.fromEntries(searchParams));
    return Response.json(body, { headers: { [SERVER_TIME_HEADER]: new Date().toISOString() } });
  };
}

/** The fake `api` has only members. */
export function stubAdminRole(api, user) {
  const [membership] = describeAccount(user).memberships;
  const adminMembership = { ...membership, role: "admin", can: mapValues(membership.can, () => true) };
  stubRoutes(api, { "GET /me": () => ({ user, memberships: [adminMembership] }) });
}
