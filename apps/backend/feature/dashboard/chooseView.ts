import type { DashboardFilter } from "@quarterbeat/contract/dashboard";
import type { Instant } from "@quarterbeat/domain/time/instant";
import { type WeekStart, weekAt } from "@quarterbeat/domain/time/week";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import { type Scope, scopeOf } from "../../query/talliedWeek";

type View = { week: WeekStart; scope: Scope; isClosed: boolean };

/** The week and teams that a filter asks for, if the actor may have them. */
export function chooseView(actor: Actor, filter: DashboardFilter, now: Instant): View {
  assertCan(actor, "readDashboard");
  const currentWeek = weekAt(now, actor.timezone);
  const week = filter.week ?? currentWeek;
  return { week, scope: scopeOf(actor, filter.teamId), isClosed: week < currentWeek };
}
