import { once } from "node:events";

import { serve } from "@hono/node-server";
import { addKeyResult, addKpi, addObjective } from "@quarterbeat/backend/feature/goal/test/goals";
import { clientFor, ok } from "@quarterbeat/backend/test/support/client";
import { createCompany, inCompany, newAddress, PASSWORD } from "@quarterbeat/backend/test/support/people";
import { onTestFinished } from "vitest";

import { COMPANY } from "../company";
import { makeFakeApi } from "../fakeApi";

const NAMES = ["Mina Okafor", "Jonas Berg"];

/** Each target gives two members of one team, and ways to give the first a key result and a KPI. */
export async function realTarget(server) {
  const company = await createCompany(server);
  const [mina, jonas] = await Promise.all(
    NAMES.map((name) => company.addPerson(name, { teamId: company.firstTeamId })),
  );
  return {
    mina,
    jonas,
    nobody: clientFor(server),
    addKeyResult: async (fields) => addKeyResult(mina, await addObjective(mina), fields),
    addKpi: (fields) => addKpi(mina, fields),
  };
}

export async function fakeTarget({ clock }) {
  const api = makeFakeApi(clock);
  const listener = serve({ hostname: "127.0.0.1", port: 0, fetch: (request) => api.fetch(request) });
  await once(listener, "listening");
  onTestFinished(() => listener.close().closeAllConnections());
  const server = { clock, url: `http://127.0.0.1:${listener.address().port}` };

  async function addMember(name) {
    const login = { email: newAddress(name), password: PASSWORD };
    const user = api.addPerson({ ...login, name, timezone: "UTC" });
    const { token } = await ok(clientFor(server).post("/auth/sign-in", login));
    return inCompany(server, { ...user, token, account: clientFor(server, token) }, COMPANY.id);
  }
  const [mina, jonas] = await Promise.all(NAMES.map(addMember));
  return {
    mina,
    jonas,
    nobody: clientFor(server),
    addKeyResult: (fields) => api.addKeyResult(mina, fields),
    addKpi: (fields) => api.addKpi(mina, fields),
  };
}
