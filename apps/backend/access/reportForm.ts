import type { TeamId } from "@quarterbeat/domain/ids";
import { liveSeats } from "@quarterbeat/domain/organisation/standing";

import type { Actor } from "./actor";
import { canManageTeam } from "./teams";

/** The teams in which a person writes: theirs, less the archived ones. */
export function writingTeamIds(person: Actor): TeamId[] {
  return liveSeats(person, person.tree).map((seat) => seat.teamId);
}

/** Whether a category or question is part of this person's report. */
export function isOnFormOf(person: Actor, { teamId }: { teamId: TeamId | null }): boolean {
  return teamId === null || writingTeamIds(person).includes(teamId);
}

/** Admins edit the company's categories and questions, and whoever runs a team edits that team's. */
export function canEditForm(actor: Actor, teamId: TeamId | null): boolean {
  return teamId ? canManageTeam(actor, teamId) : actor.role === "admin";
}
