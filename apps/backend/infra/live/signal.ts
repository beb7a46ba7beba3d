import { pushIdSchema } from "@quarterbeat/contract/push";
import { companyIdSchema, teamIdSchema, userIdSchema } from "@quarterbeat/domain/ids";
import { sql } from "drizzle-orm";
import { z } from "zod";

import type { Database } from "../database/database";

export const SIGNAL_CHANNEL = "quarterbeat_live";

const audienceSchema = z.union([
  z.object({ only: z.array(userIdSchema) }),
  z.object({
    teamId: teamIdSchema.nullable(),
    writtenInPrivate: z.boolean(),
    userId: userIdSchema.nullable(),
  }),
]);

/** What one server process tells all of them, through PostgreSQL. */
export const signalSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("changed"),
    companyId: companyIdSchema,
    topics: z.array(z.string()),
    audience: audienceSchema,
  }),
  z.object({ kind: z.literal("pushed"), userId: userIdSchema, pushId: pushIdSchema }),
  z.object({ kind: z.literal("signedOut"), userId: userIdSchema }),
]);
export type Signal = z.infer<typeof signalSchema>;

/** Inside a transaction, signals leave only if that commits. */
export function makeSignal(db: Database): (signals: Signal | Signal[]) => Promise<void> {
  const notifyListeners = db
    .select({ result: sql`pg_notify(${SIGNAL_CHANNEL}, payload)` })
    .from(sql`unnest(${sql.placeholder("payloads")}::text[]) payload`)
    .prepare("send_signals");

  return async (signals) => {
    const payloads = [signals].flat().map((signal) => JSON.stringify(signal));
    await notifyListeners.execute({ payloads });
  };
}
