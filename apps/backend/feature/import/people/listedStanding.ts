import type { TeamId } from "@quarterbeat/domain/ids";
import { toMatchKey } from "@quarterbeat/domain/import/text";
import {
  observing,
  type Standing,
  seatIn,
  type TeamSeat,
  widen,
} from "@quarterbeat/domain/organisation/standing";
import type { Team } from "@quarterbeat/domain/organisation/teamTree";
import { t } from "@quarterbeat/i18n";

import { RowError } from "../problemList";
import type { PersonRow } from "./peopleRows";

export type ResolvedRow = PersonRow & { teams: Team[] };

export const isObserverRow = (row: PersonRow): boolean => row.roles.includes("observer");

export function assertValidObserver(row: ResolvedRow): void {
  if (!isObserverRow(row)) return;
  if (row.roles.some((role) => role !== "observer")) throw new RowError(t("import.row.observerWithRole"));
  if (row.teams.some((team) => team.visibility === "private"))
    throw new RowError(t("team.errors.observePrivate"));
}

/** An address may repeat only to list the same person in another team. */
export function assertConsistentRows(row: ResolvedRow, earlier: ResolvedRow): void {
  const values = { email: row.email, row: earlier.rowNumber };
  if (row.name && earlier.name && toMatchKey(row.name) !== toMatchKey(earlier.name))
    throw new RowError(t("import.row.nameConflict", values));
  if (isObserverRow(row) !== isObserverRow(earlier)) throw new RowError(t("import.row.roleConflict", values));
  const repeatsTeam = row.teams.some((team) => earlier.teams.some(({ id }) => id === team.id));
  if (repeatsTeam || row.teams.length === 0 || earlier.teams.length === 0)
    throw new RowError(t("import.row.duplicatePerson", values));
}

/** The standing that one person's `rows` describe. `getDefaultTeamId` is called if they name no team. */
export function toListedStanding(rows: ResolvedRow[], getDefaultTeamId: () => TeamId): Standing {
  if (rows.some(isObserverRow)) return observing(rows.flatMap((row) => row.teams.map((team) => team.id)));
  const teams = rows.flatMap((row): TeamSeat[] => {
    const teamIds = row.teams.length > 0 ? row.teams.map((team) => team.id) : [getDefaultTeamId()];
    return teamIds.map((teamId) => ({ teamId, role: row.roles.includes("manager") ? "manager" : "member" }));
  });
  return {
    role: rows.some((row) => row.roles.includes("admin")) ? "admin" : "member",
    homeTeamId: teams[0]?.teamId ?? null,
    teams,
    observerTeamIds: [],
  };
}

/**
 * Adds the teams and promotions of `listed` to `member`, and removes nothing. A demotion or a change
 * to or from observer needs a successor for the member's goals, so it is made in People.
 */
export function mergeStanding<Member extends Standing>(member: Member, listed: Standing): Member {
  const widened = widen(member, listed);
  if (member.role === "observer" || listed.role === "observer") return widened;
  return {
    ...widened,
    role: listed.role === "admin" ? "admin" : member.role,
    homeTeamId: seatIn(listed, member.homeTeamId) ? member.homeTeamId : listed.homeTeamId,
    teams: widened.teams.map((seat) =>
      seatIn(listed, seat.teamId)?.role === "manager" ? { ...seat, role: "manager" } : seat,
    ),
  };
}
