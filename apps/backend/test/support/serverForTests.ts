import { afterAll, beforeAll, beforeEach } from "vitest";

import { START, startTestServer } from "./testServer";

/** One server for the file's tests, with the clock back at START before each. */
export function serverForTests(options = {}) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  beforeEach(() => server.clock.set(START));
  afterAll(() => server.stop());
  return server;
}
