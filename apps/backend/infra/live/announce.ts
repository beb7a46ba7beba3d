import type { Topic } from "@quarterbeat/contract/topic";
import { ORGANISATION_TOPIC } from "@quarterbeat/contract/topic";
import type { CompanyId } from "@quarterbeat/domain/ids";
import { chunk } from "es-toolkit";

import { type Audience, bareAudience } from "../../access/audience";
import { makeSharedTurns } from "../../lib/sharedTurns";
import type { AfterCommit, Database } from "../database/database";
import type { Logger } from "../logger";
import { makeSignal, type Signal } from "./signal";

// PostgreSQL refuses a notification of 8,000 bytes, and would roll the write back with it.
const TOPICS_A_SIGNAL = 40;
const PEOPLE_A_SIGNAL = 80;

/** Tells the open apps of those in `audience` that topics changed, once the transaction commits. */
export type Announce = (companyId: CompanyId, topics: Topic[], audience: Audience) => Promise<void>;

function inParts(audience: Audience): Audience[] {
  return "only" in audience
    ? chunk(audience.only, PEOPLE_A_SIGNAL).map((only) => ({ only }))
    : [bareAudience(audience)];
}

/**
 * A transaction that notifies holds a cluster-wide lock until its commit is on disk, so such
 * transactions commit one at a time. Signals are therefore sent after the commit, in batches.
 */
export function makeAnnounce(db: Database, afterCommit: AfterCommit, logger: Logger): Announce {
  const sendSignals = makeSignal(db);
  const inTurn = makeSharedTurns<"batch">();
  const pendingSignals: Signal[] = [];

  async function sendBatch(): Promise<void> {
    await sendSignals(pendingSignals.splice(0)).catch((error: unknown) =>
      logger.warn({ error }, "live signals not sent"),
    );
  }

  return (companyId, allTopics, wholeAudience) => {
    const signals = chunk(allTopics, TOPICS_A_SIGNAL).flatMap((topics) =>
      inParts(wholeAudience).map((audience): Signal => ({ kind: "changed", companyId, topics, audience })),
    );
    // This topic revokes access, so a crash just after the commit must not lose it.
    if (allTopics.includes(ORGANISATION_TOPIC)) return sendSignals(signals);
    return afterCommit(() => {
      pendingSignals.push(...signals);
      return inTurn("batch", sendBatch);
    });
  };
}
