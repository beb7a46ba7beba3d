import { expect, test } from "vitest";

import { rows } from "./support/accessRows";
import { ANYONE } from "./support/accessWorld";
import { serverForTests } from "./support/serverForTests";
import { setUpAccessWorld } from "./support/setUpAccessWorld";

const server = serverForTests();
const world = setUpAccessWorld(server);

function getExpectedOutcome(viewer, { allowed, forbidden = [] }) {
  if (allowed.includes(viewer)) return "allowed";
  if (viewer === "nobody") return 401;
  return forbidden.includes(viewer) ? 403 : 404;
}

test("every route has a row", () => {
  const routes = server.backend.app.routes
    .filter(
      ({ method, path }) => method !== "ALL" && path.startsWith("/api/v1/") && !path.endsWith("openapi.json"),
    )
    .map(
      ({ method, path }) => `${method} ${path.replace("/api/v1", "").replace("/companies/:companyId", "C")}`,
    );
  expect(new Set(rows.map((row) => row.route))).toEqual(new Set(routes));
});

test.each(rows.map((row) => [row.route, row]))("%s", async (_route, row) => {
  const outcomes = {};
  // Refusals first, so that a call that succeeds cannot be why another fails.
  for (const viewer of [...ANYONE.filter((name) => !row.allowed.includes(name)), ...row.allowed]) {
    const { status } = await row.call(world[viewer], world);
    outcomes[viewer] = status < 300 ? "allowed" : status;
  }
  expect(outcomes).toEqual(
    Object.fromEntries(ANYONE.map((viewer) => [viewer, getExpectedOutcome(viewer, row)])),
  );
});
