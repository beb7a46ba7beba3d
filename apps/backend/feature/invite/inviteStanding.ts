import { observing, type Standing, standingAs, widen } from "@quarterbeat/domain/organisation/standing";

import { orNotFound } from "../../error";
import type { StoredInvite } from "./inviteRepository";

export type InviteOffer = Pick<StoredInvite, "role" | "teamId" | "extraSeats" | "observerTeamIds">;

/** The standing of a new member who accepts the invite. */
export function toStanding({ role, teamId, extraSeats, observerTeamIds }: InviteOffer): Standing {
  if (role === "observer") return observing(observerTeamIds);
  const base = standingAs(role, orNotFound(teamId));
  return widen({ ...base, teams: extraSeats }, base);
}

/** The inverse of `toStanding`. */
export function toInviteOffer({ role, homeTeamId, teams, observerTeamIds }: Standing): InviteOffer {
  const managesHome = teams.some((seat) => seat.teamId === homeTeamId && seat.role === "manager");
  return {
    role: role === "member" && managesHome ? "manager" : role,
    teamId: homeTeamId,
    extraSeats: teams.filter((seat) => seat.teamId !== homeTeamId || (role === "admin" && managesHome)),
    observerTeamIds,
  };
}
