import type { KeyResult } from "@quarterbeat/contract/keyResult";
import type { Instant } from "@quarterbeat/domain/time/instant";
import type { Quarter } from "@quarterbeat/domain/time/quarter";
import { keyResults, objectives } from "@quarterbeat/drizzle/goalSchema";
import { and, eq, isNull } from "drizzle-orm";

import type { Actor } from "../access/actor";
import type { Database } from "../infra/database/database";
import { whereGoalVisible } from "./goalOwner";
import { quarterTimeFor, selectKeyResults, toKeyResultView } from "./keyResultQuery";

type OwnedKeyResultFilter = { owner: Actor; viewers: Actor[]; quarter: Quarter };

/** The key results of open objectives that `owner` owns and all `viewers` can see, oldest first. */
export async function listOwnedKeyResults(
  db: Database,
  { owner, viewers, quarter }: OwnedKeyResultFilter,
  now: Instant,
): Promise<KeyResult[]> {
  const rows = await selectKeyResults(db)
    .where(
      and(
        eq(keyResults.ownerId, owner.userId),
        eq(keyResults.quarter, quarter),
        isNull(objectives.closedAt),
        ...viewers.map((viewer) => whereGoalVisible(viewer, objectives)),
      ),
    )
    .orderBy(keyResults.createdAt, keyResults.id);
  const quarterTime = quarterTimeFor(owner, quarter, now);
  return rows.map((row) => toKeyResultView(owner, row, quarterTime));
}
