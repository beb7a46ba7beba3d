import type { TeamId } from "../ids";
import type { Team, TeamTree } from "./teamTree";

export type OutlineEntry = { team: Team; depth: number };

/** Every team, each followed by those below it. */
export function outlineOf(tree: TeamTree): OutlineEntry[] {
  return tree.all
    .filter((team) => team.parentTeamId === null)
    .flatMap((top) => tree.subtree(top.id))
    .flatMap((id) => tree.get(id) ?? [])
    .map((team) => ({ team, depth: tree.lineage(team.id).length - 1 }));
}

/** How many levels a team and those below it take up. */
export function heightOf(tree: TeamTree, id: TeamId): number {
  return tree.subtree(id).reduce((height, below) => Math.max(height, tree.lineage(below).indexOf(id) + 1), 1);
}
