import type { Hono } from "hono";

import type { ActorRepository } from "./access/actorRepository";
import type { ActivityListeners, RecordActivity } from "./activity";
import type { AccountEnv, CompanyEnv, PublicEnv } from "./env";
import type { Clock } from "./infra/clock";
import type { Database, Transaction } from "./infra/database/database";
import type { Enqueue, JobHandler } from "./infra/jobs/job";
import type { Announce } from "./infra/live/announce";
import type { Logger } from "./infra/logger";
import type { Mailer } from "./infra/mail/mailer";
import type { MakeRateLimit } from "./infra/rateLimits";
import type { Signer } from "./infra/secrets";
import type { Settings } from "./settings";

/** What an entry point hands in. */
export type Surroundings = {
  settings: Settings;
  clock: Clock;
  logger: Logger;
  dns: Pick<typeof import("node:dns/promises"), "lookup" | "resolve">;
};

export type Dependencies = Surroundings & {
  db: Database;
  transaction: Transaction;
  actors: ActorRepository;
  record: RecordActivity;
  announce: Announce;
  enqueue: Enqueue;
  mailer: Mailer;
  rateLimit: MakeRateLimit;
  sign: Signer;
};

export type Stop = () => Promise<void>;

/** What a feature adds to the server. */
export type Feature = {
  /** Under /api/v1, open to anyone. */
  publicRoutes?: Hono<PublicEnv>[];
  /** Under /api/v1, for a signed-in person. */
  accountRoutes?: Hono<AccountEnv>[];
  /** Under /api/v1/companies/:companyId, for its active members. */
  companyRoutes?: Hono<CompanyEnv>[];
  jobs?: JobHandler[];
  listeners?: ActivityListeners;
  /** Opens what runs beside the web server for as long as that does. */
  start?(): Promise<Stop>;
};
