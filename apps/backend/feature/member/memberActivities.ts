import type { CompanyId, UserId } from "@quarterbeat/domain/ids";
import type { WeekStart } from "@quarterbeat/domain/time/week";

import type { Actor } from "../../access/actor";

declare module "../../activity" {
  interface Activities {
    /** Someone can no longer write here: they left or became an observer. The successor is active, and writes. */
    memberDeactivated: { actor: Actor; userId: UserId; successorId: UserId };
    /** Recorded once the person has left every company, while the row of `users` still has their address. */
    accountDeleted: { userId: UserId };
    /** These people's reporting spans or away weeks changed, in no week before `fromWeek`. */
    reportingChanged: { companyId: CompanyId; userIds: UserId[]; fromWeek: WeekStart };
  }
}
