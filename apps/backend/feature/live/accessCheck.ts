import type { SessionId } from "@quarterbeat/domain/ids";
import { sessions } from "@quarterbeat/drizzle/accountSchema";
import { and, gt } from "drizzle-orm";

import type { Dependencies } from "../../dependencies";
import { isAnyOf } from "../../infra/database/conditions";
import type { Connection, Connections } from "./connections";

/** Keeps each connection's actor current, with two queries for a company however many it has. */
export function makeAccessCheck({ db, actors, clock, logger }: Dependencies, connections: Connections) {
  const doubted = new Set<Connection>();
  let turn = Promise.resolve();

  async function findSignedIn(ids: SessionId[]): Promise<Set<SessionId>> {
    const rows = await db
      .select({ id: sessions.id })
      .from(sessions)
      .where(and(isAnyOf(sessions.id, ids), gt(sessions.expiresAt, clock.now())));
    return new Set(rows.map(({ id }) => id));
  }

  async function loadActors(batch: Connection[]): Promise<void> {
    const signedIn = await findSignedIn(batch.map(({ sessionId }) => sessionId));
    for (const companyId of new Set(batch.map((connection) => connection.companyId))) {
      const inCompany = batch.filter((each) => each.companyId === companyId && signedIn.has(each.sessionId));
      const active = await actors.list(companyId, [...new Set(inCompany.map(({ userId }) => userId))]);
      const byUser = new Map(active.map((actor) => [actor.userId, actor]));
      for (const connection of inCompany) connection.actor = byUser.get(connection.userId);
    }
  }

  async function settleDoubts(): Promise<void> {
    if (doubted.size === 0) return;
    const batch = [...doubted];
    doubted.clear();
    for (const connection of batch) connection.actor = undefined;
    await loadActors(batch).catch((error: unknown) => logger.warn({ error }, "live access check failed"));
    for (const connection of batch) if (!connection.actor) connections.drop(connection);
  }

  /** Runs `step` once every connection in doubt has been checked. Steps keep their order. */
  function whenSure(step: () => void = () => undefined): Promise<void> {
    turn = turn
      .then(settleDoubts)
      .then(step)
      .catch((error: unknown) => logger.error({ error }, "live event failed"));
    return turn;
  }

  return {
    whenSure,
    /** Nothing more is sent to anyone until these are checked. Those who have lost access are dropped. */
    doubt(suspects: Connection[]): void {
      for (const connection of suspects) doubted.add(connection);
      whenSure();
    },
  };
}
