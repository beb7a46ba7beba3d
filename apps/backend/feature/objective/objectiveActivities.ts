import type { CompanyId, ObjectiveId } from "@quarterbeat/domain/ids";
import type { Quarter } from "@quarterbeat/domain/time/quarter";
import type { checkIns } from "@quarterbeat/drizzle/goalSchema";

import type { Actor } from "../../access/actor";
import type { Placement } from "../../access/audience";

type StoredCheckIn = typeof checkIns.$inferSelect;

declare module "../../activity" {
  interface Activities {
    /** A new check-in has no `before`, and a removed one no `after`. */
    checkedIn: {
      actor: Actor;
      objectiveId: ObjectiveId;
      audience: Placement;
      before: StoredCheckIn | null;
      after: StoredCheckIn | null;
    };
    /** Anything that can change the quarter's progress, check-ins included. */
    objectivesChanged: { companyId: CompanyId; quarter: Quarter };
  }
}
