import type { TeamId } from "../ids";
import type { Instant } from "../time/instant";
import type { Visibility } from "./roles";

export type Team = {
  id: TeamId;
  name: string;
  parentTeamId: TeamId | null;
  visibility: Visibility;
  archivedAt: Instant | null;
};

export type TeamTree = {
  all: readonly Team[];
  get(id: TeamId): Team | undefined;
  /** The team, then each team above it. */
  lineage(id: TeamId): readonly TeamId[];
  /** The team and every team below it. */
  subtree(id: TeamId): TeamId[];
  /** The teams whose managers manage this team's people: its lineage, up to the first private team. */
  chainOfCommand(id: TeamId): TeamId[];
  /** The teams whose people this team's managers manage: the reverse of `chainOfCommand`. */
  reach(id: TeamId): TeamId[];
};

export function buildTeamTree(all: readonly Team[]): TeamTree {
  const byId = new Map(all.map((team) => [team.id, team]));
  const children = new Map<TeamId | null, Team[]>(all.map((team) => [team.id, []]));
  for (const team of all) children.get(team.parentTeamId)?.push(team);

  const always = (): boolean => true;
  const isOpen = (team: Team): boolean => team.visibility !== "private";

  function climb(id: TeamId | null, passes: (team: Team) => boolean): TeamId[] {
    const team = id && byId.get(id);
    if (!team) return [];
    return passes(team) ? [team.id, ...climb(team.parentTeamId, passes)] : [team.id];
  }

  function descend(id: TeamId, enters: (team: Team) => boolean): TeamId[] {
    const below = children.get(id)?.filter(enters) ?? [];
    return [id, ...below.flatMap((team) => descend(team.id, enters))];
  }

  // Access checks ask for a lineage many times in each request.
  const lineages = new Map(all.map(({ id }) => [id, climb(id, always)]));

  return {
    all,
    get: (id) => byId.get(id),
    lineage: (id) => lineages.get(id) ?? [],
    subtree: (id) => descend(id, always),
    chainOfCommand: (id) => climb(id, isOpen),
    reach: (id) => descend(id, isOpen),
  };
}
