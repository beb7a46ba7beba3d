import { validate } from "@readme/openapi-parser";
import { expect, test } from "vitest";

import { rows } from "./support/accessRows";
import { clientFor, ok } from "./support/client";
import { serverForTests } from "./support/serverForTests";

const server = serverForTests();
const fetchDocument = () => ok(clientFor(server).get("/openapi.json"));

/** Each operation has a `route` in the notation of the access rows, such as "GET C/items/:id". */
async function listOperations() {
  return Object.entries((await fetchDocument()).paths).flatMap(([template, methods]) => {
    const path = template
      .replace("/api/v1", "")
      .replace("/companies/{companyId}", "C")
      .replace(/{(\w+)}/g, ":$1");
    return Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      route: `${method.toUpperCase()} ${path}`,
    }));
  });
}

test("the document is valid OpenAPI", async () => {
  expect(await validate(await fetchDocument())).toMatchObject({ valid: true, warnings: [] });
});

test("an operation has no security requirement if and only if its route is public", async () => {
  const documented = (await listOperations()).filter(({ security }) => !security);
  const expected = rows.filter(({ allowed }) => allowed.includes("nobody")).map(({ route }) => route);
  // The live channel authenticates with a ticket in its query.
  expect(new Set(documented.map(({ route }) => route))).toEqual(new Set([...expected, "GET /live"]));
});
