import { randomUUID } from "node:crypto";

import { startMailCatcher } from "@quarterbeat/dev/mail/mailCatcher";
import { findFreePort } from "@quarterbeat/dev/ports";
import { createDatabase, dropDatabase } from "@quarterbeat/dev/postgres";
import { runSchedules } from "@quarterbeat/dev/runSchedules";
import { makeSettableClock } from "@quarterbeat/dev/settableClock";
import { Hono } from "hono";

import { makeBackend } from "../../backend";
import { makeLogger } from "../../infra/logger";
import { readSettings } from "../../settings";

/** Tests begin on this Wednesday, in week 7 of 2027-Q1, whatever the real date. */
export const START = "2027-02-17T10:00:00.000Z";
export const LAST_WEEK = "2027-02-08";
export const THIS_WEEK = "2027-02-15";
export const NEXT_WEEK = "2027-02-22";

const unknownHost = (name) =>
  Promise.reject(Object.assign(new Error(`No such host: ${name}`), { code: "ENOTFOUND" }));

/** The real server on loopback, with a database, a clock and a mail server of its own. No job runs unasked. */
export async function startTestServer({ env = {}, dns = {}, webApp = new Hono() } = {}) {
  const database = `quarterbeat_test_${randomUUID().slice(0, 8)}`;
  const catcher = await startMailCatcher(await findFreePort());
  const DATABASE_URL = await createDatabase(database, process.env.TEST_TEMPLATE_DATABASE);
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const settings = readSettings({
    DATABASE_URL,
    PUBLIC_URL: url,
    PORT: String(port),
    SECRET_KEY: randomUUID(),
    SMTP_URL: catcher.url,
    MAIL_FROM: "Quarterbeat <quarterbeat@example.test>",
    TRACKER_ALLOWED_HOSTS: "127.0.0.1",
    INBOUND_MAIL_DOMAIN: "reports.example.test",
    INBOUND_SMTP_PORT: String(await findFreePort()),
    ...env,
  });
  const clock = makeSettableClock();
  clock.set(START);
  const log = [];
  const logger = makeLogger("info", {
    write(line) {
      log.push(line);
      if (JSON.parse(line).level >= 50) console.error(line);
    },
  });
  const backend = makeBackend(
    { settings, clock, logger, dns: { lookup: unknownHost, resolve: unknownHost, ...dns } },
    webApp,
  );
  await backend.listen();

  return {
    url,
    backend,
    db: backend.dependencies.db,
    clock,
    log,
    catcher,
    mailsTo: (address) => catcher.mails.filter((mail) => mail.to === address),
    /** Works through the queue. */
    runJobs: () => backend.worker.drain(),
    runSchedules: () => runSchedules(backend),
    async stop() {
      const stopped = backend.stop();
      backend.server.closeAllConnections();
      await stopped;
      await catcher.stop();
      await dropDatabase(database);
    },
  };
}
