import dns from "node:dns/promises";
import { join } from "node:path";

import { makeBackend } from "./backend";
import { systemClock } from "./infra/clock";
import { migrateDatabase } from "./infra/database/migrate";
import { makeLogger } from "./infra/logger";
import { readSettings, SettingsError } from "./settings";
import { makeWebApp } from "./webApp";

async function start(): Promise<void> {
  const settings = readSettings(process.env);
  const logger = makeLogger(settings.LOG_LEVEL);
  // The build puts the migrations and the web app beside this file.
  await migrateDatabase(settings.DATABASE_URL, join(import.meta.dirname, "migrations"), logger);
  const webApp = makeWebApp(join(import.meta.dirname, "web"));

  const backend = makeBackend({ settings, logger, clock: systemClock, dns }, webApp);
  await backend.work();
  await backend.listen();
  for (const signal of ["SIGTERM", "SIGINT"])
    process.once(signal, () => backend.stop().then(() => process.exit(0)));
  logger.info({ host: settings.HOST, port: settings.PORT }, "listening");
}

await start().catch((error: unknown) => {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
});
