import { users } from "@quarterbeat/drizzle/accountSchema";
import { members } from "@quarterbeat/drizzle/organisationSchema";
import { personTallies } from "@quarterbeat/drizzle/tallySchema";
import { and, eq, type SQL, sql } from "drizzle-orm";

import type { Actor } from "../access/actor";
import { whereTeamVisible } from "../access/audience";
import { whereMeasuresVisible } from "../access/people";
import { type Scope, whereInScope } from "./talliedWeek";

export const isTalliedUser = eq(users.id, personTallies.userId);

/** Rows of `personTallies` in scope whose person's measures the actor may see, in a week that they may open. */
export function whereOverseen(actor: Actor, scope: Scope): SQL | undefined {
  const inScope = and(
    eq(personTallies.companyId, actor.companyId),
    whereInScope(personTallies.teamId, scope),
  );
  if (actor.role === "admin") return inScope;
  return sql`${inScope}
    and (${whereTeamVisible(actor, personTallies.teamId)} or ${personTallies.userId} = ${actor.userId})
    and ${personTallies.userId} in (
      select ${members.userId} from ${members}
      where ${members.companyId} = ${actor.companyId} and ${whereMeasuresVisible(actor, members)})`;
}
