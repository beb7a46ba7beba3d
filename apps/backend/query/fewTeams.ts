import type { TeamId } from "@quarterbeat/domain/ids";

import type { Actor } from "../access/actor";
import { visibleTeams } from "../access/teams";

const FEW = 20;

/**
 * The teams of someone who sees only a few of many. A search starts from these, as it would
 * otherwise fetch every match in the company only to be refused it.
 */
export function fewVisibleTeams(actor: Actor): TeamId[] | undefined {
  const teams = visibleTeams(actor);
  return teams.length <= Math.min(FEW, actor.tree.all.length / 2) ? teams.map((team) => team.id) : undefined;
}
