import { once } from "node:events";

import type { Hono } from "hono";

import { makeActorRepository } from "./access/actorRepository";
import { makeRecordActivity } from "./activity";
import { makeApp } from "./app";
import type { Dependencies, Feature, Stop, Surroundings } from "./dependencies";
import { FEATURES } from "./features";
import { makeDatabase, openPool } from "./infra/database/database";
import { makeHttpServer } from "./infra/httpServer";
import { makeEnqueue } from "./infra/jobs/job";
import { makeWorker } from "./infra/jobs/worker";
import { makeAnnounce } from "./infra/live/announce";
import { makeSmtpMailer } from "./infra/mail/mailer";
import { rateLimitsOn } from "./infra/rateLimits";
import { makeSigner } from "./infra/secrets";

/** Wires the whole server once, on a database that is already migrated. Nothing runs until it is started. */
export function makeBackend(surroundings: Surroundings, webApp: Hono) {
  const { settings, logger } = surroundings;
  const pool = openPool(settings.DATABASE_URL, 10, logger);
  // Rate limits are counted from inside transactions, so a shared pool could wait on itself.
  const sidePool = openPool(settings.DATABASE_URL, 5, logger);
  const { db, transaction, afterCommit } = makeDatabase(pool);

  const dependencies: Dependencies = {
    ...surroundings,
    db,
    transaction,
    actors: makeActorRepository(db),
    record: makeRecordActivity(() => listeners),
    announce: makeAnnounce(db, afterCommit, logger),
    enqueue: makeEnqueue(db),
    mailer: makeSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    rateLimit: rateLimitsOn(sidePool),
    sign: makeSigner(settings.SECRET_KEY),
  };
  const features: Feature[] = FEATURES.map((makeFeature) => makeFeature(dependencies));
  const listeners = features.flatMap((feature) => feature.listeners ?? []);
  const jobs = features.flatMap((feature) => feature.jobs ?? []);
  const worker = makeWorker(sidePool, jobs, logger);
  const app = makeApp(dependencies, features, webApp);
  const { server, drain } = makeHttpServer(app);
  const running: Stop[] = [];

  return {
    app,
    server,
    dependencies,
    jobs,
    worker,

    async listen(): Promise<void> {
      for (const { start } of features) if (start) running.push(await start());
      await once(server.listen(settings.PORT, settings.HOST), "listening");
      running.push(drain);
    },

    async work(): Promise<void> {
      running.push(await worker.start());
    },

    /** Lets requests and jobs under way finish first. */
    async stop(): Promise<void> {
      await Promise.all(running.splice(0).map((stop) => stop()));
      dependencies.mailer.close();
      await Promise.all([pool.end(), sidePool.end()]);
    },
  };
}

export type Backend = ReturnType<typeof makeBackend>;
