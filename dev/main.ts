import dns from "node:dns/promises";
import { parseArgs } from "node:util";

import { makeBackend } from "@quarterbeat/backend/backend";
import { makeLogger } from "@quarterbeat/backend/infra/logger";
import { readSettings, SettingsError } from "@quarterbeat/backend/settings";
import { makeWebApp } from "@quarterbeat/backend/webApp";
import getPort from "get-port";
import { Hono } from "hono";

import { makeClockPage } from "./clockPage";
import { startExpo } from "./expo";
import { startMailCatcher } from "./mail/mailCatcher";
import { makeMailPage } from "./mail/mailPage";
import { makeSendMailPage } from "./mail/sendMailPage";
import { createMigratedDatabase, dropDatabase } from "./postgres";
import { runSchedules } from "./runSchedules";
import { describeLogins } from "./sample/cast";
import { hasSampleCompany, loadSampleOnce } from "./sample/loadSample";
import { makeSettableClock } from "./settableClock";
import { TRACKERS_PATH } from "./trackers/sampleSites";
import { makeTrackersPage } from "./trackers/trackersPage";

async function start(): Promise<void> {
  const { values: flags } = parseArgs({
    options: { reset: { type: "boolean" }, built: { type: "boolean" }, now: { type: "string" } },
  });
  const { DATABASE_URL, PORT } = process.env;
  const database = (DATABASE_URL && new URL(DATABASE_URL).pathname.slice(1)) || "quarterbeat_dev";
  if (flags.reset) await dropDatabase(database);
  const databaseUrl = await createMigratedDatabase(database);

  const port = PORT ?? String(await getPort({ port: 3000 }));
  const catcher = await startMailCatcher(await getPort());
  const settings = readSettings({
    PUBLIC_URL: `http://localhost:${port}`,
    SECRET_KEY: "for development only, and no secret at all",
    SMTP_URL: catcher.url,
    MAIL_FROM: "Quarterbeat <quarterbeat@example.test>",
    LOG_LEVEL: "warn",
    INBOUND_MAIL_DOMAIN: "reports.harbor.test",
    INBOUND_SMTP_PORT: String(await getPort({ port: 2525 })),
    INBOUND_TRUSTED_RELAYS: "127.0.0.1",
    TRACKER_ALLOWED_HOSTS: `127.0.0.1:${port}`,
    ...process.env,
    DATABASE_URL: databaseUrl,
    PORT: port,
  });

  const clock = makeSettableClock();
  if (flags.now) clock.set(flags.now);
  const expo = flags.built ? undefined : await startExpo(settings.PUBLIC_URL);
  const inboundUrl = `smtp://127.0.0.1:${settings.INBOUND_SMTP_PORT}`;
  const pages: Hono = new Hono()
    .route("/dev/mail", makeMailPage(catcher))
    .route("/dev/send-mail", makeSendMailPage(inboundUrl))
    .route(TRACKERS_PATH, makeTrackersPage(clock, settings.PORT))
    .route(
      "/dev/clock",
      makeClockPage(clock, () => runSchedules(backend)),
    )
    .route("/", expo?.pages ?? makeWebApp("dist/web"));
  const backend = makeBackend({ settings, clock, dns, logger: makeLogger(settings.LOG_LEVEL) }, pages);
  expo?.forwardSockets(backend.server);

  await backend.listen();
  await loadSampleOnce(backend, clock);
  await backend.work();
  await expo?.ready;

  const logins = (await hasSampleCompany(backend))
    ? describeLogins()
    : `The database ${database} has its own accounts, so the sample company was not loaded.`;
  console.log(`
Quarterbeat is running.

  App and API   ${settings.PUBLIC_URL}
  Caught mail   ${settings.PUBLIC_URL}/dev/mail
  Mail in       ${settings.PUBLIC_URL}/dev/send-mail, or any mail client at ${inboundUrl}
  Trackers      ${settings.PUBLIC_URL}${TRACKERS_PATH} has a fake Jira and GitHub to connect
  Dev clock     ${settings.PUBLIC_URL}/dev/clock
  Expo          ${expo?.url ?? "off: serving the last build"}

${logins}
`);
}

await start().catch((error: unknown) => {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
});
