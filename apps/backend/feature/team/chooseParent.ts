import type { TeamId } from "@quarterbeat/domain/ids";
import { LIMITS } from "@quarterbeat/domain/limits";
import { heightOf } from "@quarterbeat/domain/organisation/outline";
import type { Team } from "@quarterbeat/domain/organisation/teamTree";
import { t } from "@quarterbeat/i18n";

import type { Actor } from "../../access/actor";
import { getLiveTeam } from "../../access/teams";
import { Refusal } from "../../error";

function invalidParent(message: string): Refusal {
  return new Refusal("invalid_parent", message, { parentTeamId: message });
}

/** Checks that a team, new or with others below it, can go under this one. */
export function chooseParent(
  actor: Actor,
  teamId: TeamId,
  parentId: TeamId | null | undefined,
): Team | undefined {
  if (!parentId) return undefined;
  const parent = getLiveTeam(actor, parentId, "parentTeamId");
  const above = actor.tree.lineage(parentId);
  if (above.includes(teamId)) throw invalidParent(t("team.errors.cycle"));
  if (above.length + heightOf(actor.tree, teamId) > LIMITS.teamDepth)
    throw invalidParent(t("team.errors.tooDeep", { levels: LIMITS.teamDepth }));
  return parent;
}
