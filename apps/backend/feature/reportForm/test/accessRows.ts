import { randomUUID } from "node:crypto";

import { LEADS, TEAM_READERS } from "../../../test/support/accessWorld";
import { ok } from "../../../test/support/client";

const forLeads = (route, call) => ({ route, call, allowed: LEADS, forbidden: TEAM_READERS });

function rowsFor(path) {
  const add = (person, { team }) =>
    person.post(path, { id: randomUUID(), teamId: team.id, name: randomUUID(), text: "Why?", kind: "text" });
  return [
    forLeads(`POST C${path}`, add),
    forLeads(`PATCH C${path}/:id`, async (viewer, world) =>
      viewer.patch(`${path}/${(await ok(add(world.admin, world))).id}`, { active: false }),
    ),
  ];
}

export default [
  forLeads("GET C/report-form", (viewer, { team }) => viewer.get(`/report-form?teamId=${team.id}`)),
  ...rowsFor("/categories"),
  ...rowsFor("/questions"),
];
