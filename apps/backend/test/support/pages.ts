import { ok } from "./client";

/** Every row of a paged list. */
export async function readAll(person, path, cursor = "") {
  const { data, nextCursor } = await ok(
    person.get(`${path}${path.includes("?") ? "&" : "?"}cursor=${cursor}`),
  );
  return nextCursor ? [...data, ...(await readAll(person, path, nextCursor))] : data;
}
