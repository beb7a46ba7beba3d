import type { TeamId } from "../ids";
import { type CompanyRole, overallRole, type Role, type TeamRole } from "./roles";
import type { TeamTree } from "./teamTree";

export type TeamSeat = { teamId: TeamId; role: TeamRole };

/** Where a person stands in a company. An observer has only a list; anyone else has a seat in their home team. */
export type Standing = {
  role: CompanyRole;
  homeTeamId: TeamId | null;
  teams: TeamSeat[];
  observerTeamIds: TeamId[];
};

/** A seat in an archived team opens that team's history, and nothing more. */
export function liveSeats({ teams }: Pick<Standing, "teams">, tree: TeamTree): TeamSeat[] {
  return teams.filter((seat) => !tree.get(seat.teamId)?.archivedAt);
}

export function roleOf(standing: Standing, tree: TeamTree): Role {
  return overallRole(standing.role, liveSeats(standing, tree));
}

export function seatIn({ teams }: Pick<Standing, "teams">, teamId: TeamId | null): TeamSeat | undefined {
  return teams.find((seat) => seat.teamId === teamId);
}

/** The home team if they still have a live seat in it, or else the first team in which they do. */
export function homeAmong(standing: Standing, tree: TeamTree): TeamId | null {
  const teams = liveSeats(standing, tree);
  return (seatIn({ teams }, standing.homeTeamId) ?? teams[0])?.teamId ?? null;
}

export function standingAs(role: Exclude<Role, "observer">, teamId: TeamId): Standing {
  return {
    role: role === "admin" ? "admin" : "member",
    homeTeamId: teamId,
    teams: [{ teamId, role: role === "manager" ? "manager" : "member" }],
    observerTeamIds: [],
  };
}

export function observing(teamIds: TeamId[]): Standing {
  return { role: "observer", homeTeamId: null, teams: [], observerTeamIds: [...new Set(teamIds)] };
}

/** Adds the teams that an invite offers. It changes no role that the person has. */
export function widen<Person extends Standing>(person: Person, offer: Standing): Person {
  if (person.role === "observer")
    return { ...person, ...observing([...person.observerTeamIds, ...offer.observerTeamIds]) };
  return {
    ...person,
    teams: [...person.teams, ...offer.teams.filter((seat) => !seatIn(person, seat.teamId))],
  };
}

export function moveHome<Person extends Standing>(person: Person, teamId: TeamId): Person {
  return { ...widen(person, standingAs("member", teamId)), homeTeamId: teamId };
}
