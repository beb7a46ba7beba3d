import { LEADS, TEAM_READERS } from "../../../test/support/accessWorld";

/** Access rows for the routes of one record, which `make(world)` adds afresh for each viewer. */
export function rowsOn(resource, make) {
  return (
    method,
    suffix,
    { body, path = suffix, allowed = method === "GET" ? TEAM_READERS : LEADS } = {},
  ) => ({
    route: `${method} C/${resource}/:id${suffix}`,
    call: async (viewer, world) =>
      viewer.call(method, `/${resource}/${(await make(world)).id}${path}`, body?.()),
    allowed,
    forbidden: TEAM_READERS,
  });
}

/** Those who may edit a team's goal, and the member who is named on it. */
export const UPDATERS = ["owner", ...LEADS];
