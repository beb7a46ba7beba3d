import type { ImportedPerson, PeopleImport } from "@quarterbeat/contract/import";
import type { TeamId } from "@quarterbeat/domain/ids";
import type { PeopleSheetColumn } from "@quarterbeat/domain/import/columns";
import { overallRole } from "@quarterbeat/domain/organisation/roles";
import type { Standing } from "@quarterbeat/domain/organisation/standing";
import { t } from "@quarterbeat/i18n";
import { compact, isEqual, sortBy, uniqBy } from "es-toolkit";

import type { Actor } from "../../../access/actor";
import type { Table } from "../../../infra/spreadsheet/readTable";
import { getTeamPath } from "../../../query/teamPath";
import { toInviteOffer, toStanding } from "../../invite/inviteStanding";
import type { CompanyPeople, PendingInvite } from "../importRepository";
import { appendTo } from "../multiMap";
import { makeProblemList, RowError } from "../problemList";
import type { ImportPlan } from "../runImport";
import { assertNotArchived, makeTeamPlan } from "../teamPlan";
import {
  assertConsistentRows,
  assertValidObserver,
  mergeStanding,
  type ResolvedRow,
  toListedStanding,
} from "./listedStanding";
import { parsePersonRows } from "./peopleRows";

/** `standing` is the person's once the import is applied and any invite accepted. */
type PersonChange = { standing: Standing } & (
  | { action: "invite"; invite: Omit<PendingInvite, "id"> }
  | { action: "updateInvite" | "keepInvite"; invite: PendingInvite }
  | { action: "updateMember" | "keepMember" | "skipDeactivated"; before: Actor; standing: Actor }
);

export type PeoplePlan = ImportPlan<PeopleImport> & { changes: PersonChange[] };

/** The admin's home team, unless that would admit people to a private team by omission. */
function getDefaultTeamId({ homeTeamId, tree }: Actor): TeamId {
  if (!homeTeamId || tree.get(homeTeamId)?.visibility === "private")
    throw new RowError(t("import.row.noTeam"));
  return homeTeamId;
}

function planMember(actor: Actor, rows: ResolvedRow[], member: Actor): PersonChange {
  const before = { ...member, tree: actor.tree };
  if (!before.active) return { action: "skipDeactivated", before, standing: before };
  const listed = toListedStanding(rows, () => before.homeTeamId ?? getDefaultTeamId(actor));
  const standing = mergeStanding(before, listed);
  return { action: isEqual(standing, before) ? "keepMember" : "updateMember", before, standing };
}

function planInvite(actor: Actor, email: string, rows: ResolvedRow[], pending?: PendingInvite): PersonChange {
  const name = rows.find((row) => row.name)?.name ?? pending?.name ?? null;
  const hasRoleOrTeam = rows.some((row) => row.roles.length + row.teams.length > 0);
  const standing =
    pending && !hasRoleOrTeam
      ? toStanding(pending)
      : toListedStanding(rows, () => pending?.teamId ?? getDefaultTeamId(actor));
  const invite = { email, name, ...toInviteOffer(standing) };
  if (!pending) return { action: "invite", invite, standing };
  const updated = { ...pending, ...invite };
  return { action: isEqual(updated, pending) ? "keepInvite" : "updateInvite", invite: updated, standing };
}

function describeRow(actor: Actor, row: ResolvedRow, { action, standing }: PersonChange): ImportedPerson {
  const teamIds = row.teams.length > 0 ? row.teams.map((team) => team.id) : compact([standing.homeTeamId]);
  const seats = standing.teams.filter((seat) => teamIds.includes(seat.teamId));
  return {
    row: row.rowNumber,
    email: row.email,
    name: row.name,
    team: teamIds.map((teamId) => getTeamPath(actor, teamId)).join("; "),
    role: overallRole(standing.role, seats),
    action,
  };
}

export async function buildPeoplePlan(
  requester: Actor,
  table: Table<PeopleSheetColumn>,
  people: CompanyPeople,
): Promise<PeoplePlan> {
  const problems = makeProblemList();
  const personRows = await parsePersonRows(table, requester.tree, problems);
  const teamPlan = makeTeamPlan(
    requester,
    personRows.flatMap(({ teamPaths, visibility }) => teamPaths.map((team) => ({ team, visibility }))),
  );

  const rowsByEmail = new Map<string, ResolvedRow[]>();
  const resolvedRows = await problems.mapRows(personRows, (personRow) => {
    const teams = uniqBy(personRow.teamPaths.map(teamPlan.resolveTeam), (team) => team.id);
    const row = { ...personRow, teams };
    teams.forEach(assertNotArchived);
    assertValidObserver(row);
    for (const earlier of rowsByEmail.get(row.email) ?? []) assertConsistentRows(row, earlier);
    appendTo(rowsByEmail, row.email, row);
    return row;
  });

  const actor = teamPlan.getActorWithNewTeams();
  const members = new Map(people.members.map((member) => [member.email, member]));
  const invites = new Map(people.invites.map((invite) => [invite.email, invite]));
  const firstRows = uniqBy(resolvedRows, (row) => row.email);
  const planned = await problems.mapRows(firstRows, ({ email }) => {
    const rows = rowsByEmail.get(email) ?? [];
    const member = members.get(email);
    const change = member
      ? planMember(actor, rows, member)
      : planInvite(actor, email, rows, invites.get(email));
    return { change, reportRows: rows.map((row) => describeRow(actor, row, change)) };
  });

  return {
    actor,
    newTeams: teamPlan.listNewTeams(),
    changes: planned.map(({ change }) => change),
    report: {
      rows: sortBy(
        planned.flatMap(({ reportRows }) => reportRows),
        ["row"],
      ),
      problems: problems.listProblems(),
      newTeams: teamPlan.describeNewTeams(),
      ignoredColumns: table.ignoredColumns,
    },
  };
}
