import type { Topic } from "@quarterbeat/contract/topic";
import type { CompanyId } from "@quarterbeat/domain/ids";
import { chunk } from "es-toolkit";

import { type Audience, bareAudience } from "../../access/audience";
import type { Database } from "../database/database";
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

export function makeAnnounce(db: Database): Announce {
  const signal = makeSignal(db);
  return (companyId, allTopics, wholeAudience) =>
    signal(
      chunk(allTopics, TOPICS_A_SIGNAL).flatMap((topics) =>
        inParts(wholeAudience).map((audience): Signal => ({ kind: "changed", companyId, topics, audience })),
      ),
    );
}
