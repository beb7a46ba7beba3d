import { emailSchema, nameSchema, requiredText } from "@quarterbeat/contract/fields";
import type { PeopleSheetColumn } from "@quarterbeat/domain/import/columns";
import { joinTeamPath, toMatchKey } from "@quarterbeat/domain/import/text";
import { LIMITS } from "@quarterbeat/domain/limits";
import type { Role, Visibility } from "@quarterbeat/domain/organisation/roles";
import type { TeamTree } from "@quarterbeat/domain/organisation/teamTree";
import { t } from "@quarterbeat/i18n";
import { compact, sumBy } from "es-toolkit";
import { z } from "zod";

import { Refusal } from "../../../error";
import type { Table } from "../../../infra/spreadsheet/readTable";
import {
  assertCellsAligned,
  makeKeywordSchema,
  parseCells,
  teamPathSchema,
  visibilitySchema,
} from "../cellSchemas";
import { type ProblemList, RowError } from "../problemList";

export type PersonRow = {
  rowNumber: number;
  email: string;
  /** Empty if the row has none. */
  name: string;
  roles: Role[];
  teamPaths: string[];
  visibility?: Visibility;
};

const splitList = (text: string, separators: RegExp): string[] =>
  compact(text.split(separators).map((entry) => entry.trim()));

const roleSchema = makeKeywordSchema<Role>(
  {
    admin: ["administrator"],
    manager: ["lead", "team lead", "team manager"],
    member: ["employee", "team member", "user"],
    observer: ["viewer", "read only"],
  },
  t("import.cell.role"),
);
const namePartSchema = requiredText(LIMITS.name / 2 - 1);

const personCellsSchema = z.object({
  email: z.string(t("import.row.noEmail")).pipe(emailSchema),
  name: nameSchema.optional(),
  firstName: namePartSchema.optional(),
  lastName: namePartSchema.optional(),
  team: teamPathSchema.default(""),
  parentTeam: teamPathSchema.optional(),
  visibility: visibilitySchema.optional(),
  role: nameSchema
    .transform((text) => splitList(text, /[,;]/))
    .pipe(z.array(roleSchema))
    .default([]),
});

/** Maps each team to its parent, for the teams that the Parent team column gives exactly one. */
function indexParents(rows: { teams: string[]; parentTeam?: string }[]): Map<string, string | null> {
  const parents = new Map<string, string | null>();
  for (const { teams, parentTeam } of rows) {
    if (!parentTeam) continue;
    const parentKey = toMatchKey(parentTeam);
    for (const key of teams.map(toMatchKey).filter((teamKey) => teamKey !== parentKey)) {
      const isConsistent = !parents.has(key) || toMatchKey(parents.get(key) ?? "") === parentKey;
      parents.set(key, isConsistent ? parentTeam : null);
    }
  }
  return parents;
}

/** Prepends `team`'s ancestors. A cycle ends one level past the depth limit, which the team plan rejects. */
function toFullPath(
  team: string,
  parentTeam: string | undefined,
  parents: Map<string, string | null>,
): string {
  const names = parentTeam && toMatchKey(parentTeam) !== toMatchKey(team) ? [parentTeam, team] : [team];
  while (names.length <= LIMITS.teamDepth) {
    const parent = parents.get(toMatchKey(names[0] ?? ""));
    if (!parent) break;
    names.unshift(parent);
  }
  return joinTeamPath(names);
}

export async function parsePersonRows(
  table: Table<PeopleSheetColumn>,
  tree: TeamTree,
  problems: ProblemList,
): Promise<PersonRow[]> {
  const teamNames = new Set(tree.all.map((team) => toMatchKey(team.name)));
  const rows = await problems.mapRows(table.rows, (row) => {
    assertCellsAligned(table, row);
    const { name, firstName, lastName, team, role, ...cells } = parseCells(table, row, personCellsSchema);
    const teamCell = team || (cells.parentTeam ?? "");
    return {
      ...cells,
      rowNumber: row.rowNumber,
      name: (name ?? compact([firstName, lastName]).join(" ")).replace(/\s+/g, " "),
      roles: role,
      teams: teamNames.has(toMatchKey(teamCell)) ? [teamCell] : splitList(teamCell, /[;\n]/),
    };
  });
  if (sumBy(rows, (row) => row.teams.length) > LIMITS.importTeamSeats)
    throw new Refusal("too_large", t("import.file.tooManySeats", { max: LIMITS.importTeamSeats }));

  const parents = indexParents(rows);
  const teamCounts = new Map<string, number>();
  return problems.mapRows(rows, ({ teams, parentTeam, ...row }) => {
    const teamCount = (teamCounts.get(row.email) ?? 0) + teams.length;
    if (teamCount > LIMITS.importTeamsPerPerson)
      throw new RowError(t("import.row.tooManyTeams", { max: LIMITS.importTeamsPerPerson }));
    teamCounts.set(row.email, teamCount);
    return { ...row, teamPaths: teams.map((team) => toFullPath(team, parentTeam, parents)) };
  });
}
