import { beforeAll, beforeEach } from "vitest";

import { createAccessWorld } from "./accessWorld";
import { createDatabaseSnapshot } from "./databaseSnapshot";

/** Creates one access world for the file, and restores the database to its initial rows before each test. */
export function setUpAccessWorld(server) {
  const world = {};
  let restoreSnapshot = null;
  beforeAll(async () => {
    Object.assign(world, await createAccessWorld(server));
    restoreSnapshot = await createDatabaseSnapshot(server);
  });
  beforeEach(() => restoreSnapshot());
  return world;
}
