import type { Topic } from "@quarterbeat/contract/topic";
import type { CompanyId } from "@quarterbeat/domain/ids";
import { sql } from "drizzle-orm";

import { type Audience, bareAudience } from "../../access/audience";
import type { Database } from "../database/database";

const CHANGES_CHANNEL = "quarterbeat_changes";

/** Tells the open apps of those in `audience` that topics changed, once the transaction commits. */
export type Announce = (companyId: CompanyId, topics: Topic[], audience: Audience) => Promise<void>;

export function makeAnnounce(db: Database): Announce {
  return async (companyId, topics, audience) => {
    const change = JSON.stringify({ companyId, topics, audience: bareAudience(audience) });
    await db.execute(sql`select pg_notify(${CHANGES_CHANNEL}, ${change})`);
  };
}
