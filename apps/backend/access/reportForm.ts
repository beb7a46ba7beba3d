import type { TeamId } from "@quarterbeat/domain/ids";

import type { Actor } from "./actor";

/** The teams in which a person writes: theirs, less the archived ones. */
export function writingTeamIds(person: Actor): TeamId[] {
  return person.teams.map((seat) => seat.teamId).filter((id) => !person.tree.get(id)?.archivedAt);
}

/** Whether a category or question is part of this person's report. */
export function isOnFormOf(person: Actor, { teamId }: { teamId: TeamId | null }): boolean {
  return teamId === null || writingTeamIds(person).includes(teamId);
}
