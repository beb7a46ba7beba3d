import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";

import { test as base, expect } from "@playwright/test";
import { createCompany, inCompany } from "@quarterbeat/backend/test/support/people";
import { startTestServer } from "@quarterbeat/backend/test/support/testServer";
import { findFreePort } from "@quarterbeat/dev/ports";
import { execaNode } from "execa";

/** Stands on loopback before the service at `target`. It can pass traffic, refuse it, or accept and stay silent. */
async function startProxy(target, defaultPort) {
  const { hostname, port } = new URL(target);
  const sockets = new Set();
  let mode = "open";
  const server = createServer((socket) => {
    sockets.add(socket.on("error", () => undefined).on("close", () => sockets.delete(socket)));
    if (mode === "cut") socket.destroy();
    if (mode === "open")
      pipeline(socket, connect(Number(port || defaultPort), hostname), socket, () => undefined);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: Object.assign(new URL(target), { host: `127.0.0.1:${server.address().port}` }).href,
    connections: () => sockets.size,
    nextConnection: () => once(server, "connection"),
    /** "open", "cut" or "silent". Each drops the connections that there are. */
    set(next) {
      mode = next;
      for (const socket of sockets) socket.destroy();
    },
    stop: () => server.close(),
  };
}

const health = (url) =>
  fetch(`${url}/healthz`).then(
    (response) => response.status,
    () => 0,
  );

/** Two processes of the production build on one database, each behind proxies to the database and the mail server. */
export const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
  cluster: async ({}, use) => {
    const seeder = await startTestServer();
    seeder.clock.set(Date.now());
    const company = await createCompany(seeder);
    const database = await startProxy(seeder.backend.dependencies.settings.DATABASE_URL, 5432);
    const mail = await startProxy(seeder.catcher.url, 25);
    const env = {
      DATABASE_URL: database.url,
      SMTP_URL: mail.url,
      MAIL_FROM: "okr@example.test",
      SECRET_KEY: randomUUID(),
    };
    const children = [];

    async function startProcess() {
      const port = await findFreePort();
      const url = `http://127.0.0.1:${port}`;
      const child = execaNode("dist/server.js", {
        env: { ...env, PUBLIC_URL: url, PORT: String(port) },
        nodeOptions: [],
        ipc: false,
        reject: false,
      });
      children.push(child);
      await expect.poll(() => health(url), { timeout: 60_000 }).toBe(200);
      return {
        url,
        child,
        health: () => health(url),
        admin: inCompany({ url, clock: seeder.clock }, company.admin, company.id),
      };
    }

    const processes = await Promise.all([startProcess(), startProcess()]);
    await use({
      processes,
      startProcess,
      database,
      mail,
      mailsTo: seeder.mailsTo,
      dependencies: seeder.backend.dependencies,
    });
    for (const child of children) child.kill("SIGKILL");
    await Promise.all(children);
    for (const proxy of [database, mail]) proxy.stop();
    await seeder.stop();
  },
});
