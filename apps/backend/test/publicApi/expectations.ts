import { randomUUID } from "node:crypto";

import { expect } from "vitest";

/** Posts `fields` twice with one new id. Expects 201 and then 200, each with a record that has `fields`. */
export async function expectCreation(client, path, fields) {
  const request = { id: randomUUID(), ...fields };
  const response = await client.post(path, request);
  expect(response).toMatchObject({ status: 201, body: request });
  expect(await client.post(path, request)).toMatchObject({ status: 200, body: request });
  return response.body;
}

/** Expects `path` to return a single page whose rows match `data`. */
export async function expectList(client, path, data) {
  expect(await client.get(path)).toMatchObject({ status: 200, body: { data, nextCursor: null } });
}
