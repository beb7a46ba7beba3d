import type { TeamId } from "@quarterbeat/domain/ids";
import { joinTeamPath } from "@quarterbeat/domain/import/text";

import type { Actor } from "../access/actor";
import { canSeeTeam } from "../access/teams";

/** The team's name after those of the ancestors that `actor` can see: `Product > Design`. */
export function getTeamPath(actor: Actor, teamId: TeamId): string {
  const lineage = actor.tree.lineage(teamId).filter((id) => id === teamId || canSeeTeam(actor, id));
  return joinTeamPath(lineage.reverse().map((id) => actor.tree.get(id)?.name ?? ""));
}
