import { nameSchema } from "@quarterbeat/contract/fields";
import type { ImportReport } from "@quarterbeat/contract/import";
import { newId, teamIdSchema } from "@quarterbeat/domain/ids";
import { joinTeamPath, splitTeamPath, toMatchKey } from "@quarterbeat/domain/import/text";
import { LIMITS } from "@quarterbeat/domain/limits";
import type { Visibility } from "@quarterbeat/domain/organisation/roles";
import { buildTeamTree, type Team } from "@quarterbeat/domain/organisation/teamTree";
import { t } from "@quarterbeat/i18n";

import type { Actor } from "../../access/actor";
import { Refusal } from "../../error";
import { getTeamPath } from "../../query/teamPath";
import { toExcerpt } from "./cellSchemas";
import { appendTo, groupToMap } from "./multiMap";
import { RowError } from "./problemList";

type TeamNode = Team & { names: string[] };
type TeamReference = { team?: string; visibility?: Visibility };

const toPathKey = (names: string[]): string => toMatchKey(joinTeamPath(names));

export function assertNotArchived({ name, archivedAt }: Team): void {
  if (archivedAt) throw new RowError(t("import.row.teamArchived", { name }));
}

/**
 * Resolves team paths against the company's teams, and plans those that are missing.
 * A new team takes the first visibility that `references` state for its path.
 */
export function makeTeamPlan(actor: Actor, references: TeamReference[]) {
  const newTeams: TeamNode[] = [];
  const teamsBySuffix = new Map<string, TeamNode[]>();
  const referencesByPath = groupToMap(
    references.filter((reference) => reference.visibility),
    (reference) => toMatchKey(reference.team ?? ""),
  );

  for (const team of actor.tree.all) {
    const names = splitTeamPath(getTeamPath(actor, team.id));
    for (const index of names.keys())
      appendTo(teamsBySuffix, toPathKey(names.slice(index)), { ...team, names });
  }

  /** Prefers a full path to a path's end, and a live team to an archived one. */
  function findTeam(names: string[]): TeamNode | undefined {
    const getRank = (team: TeamNode): number =>
      (team.names.length === names.length ? 0 : 2) + (team.archivedAt ? 1 : 0);
    const matches = teamsBySuffix.get(toPathKey(names)) ?? [];
    const bestRank = Math.min(...matches.map(getRank));
    const [team, other] = matches.filter((match) => getRank(match) === bestRank);
    if (team && other)
      throw new RowError(
        t("import.row.teamAmbiguous", { name: joinTeamPath(names), example: joinTeamPath(team.names) }),
      );
    return team;
  }

  function planTeam(path: string[]): TeamNode {
    const parent = path.length > 1 ? resolveNames(path.slice(0, -1)) : undefined;
    if (parent) assertNotArchived(parent);
    const name = path.at(-1) ?? "";
    const names = [...(parent?.names ?? []), name];
    assertDepth(names);
    if (!nameSchema.safeParse(name).success)
      throw new RowError(t("import.row.teamNameTooLong", { name: toExcerpt(name), max: LIMITS.name }));
    if (newTeams.length === LIMITS.importNewTeams)
      throw new Refusal("too_large", t("import.file.tooManyTeams", { max: LIMITS.importNewTeams }));

    const statedVisibility = referencesByPath.get(toPathKey(path))?.[0]?.visibility ?? "company";
    const team: TeamNode = {
      id: newId(teamIdSchema),
      name,
      names,
      parentTeamId: parent?.id ?? null,
      visibility: parent?.visibility === "private" ? "private" : statedVisibility,
      archivedAt: null,
    };
    newTeams.push(team);
    for (const key of new Set([toPathKey(path), toPathKey(names)])) appendTo(teamsBySuffix, key, team);
    return team;
  }

  function assertDepth(names: string[]): void {
    if (names.length > LIMITS.teamDepth)
      throw new RowError(t("import.row.teamTooDeep", { max: LIMITS.teamDepth }));
  }

  function resolveNames(names: string[]): TeamNode {
    assertDepth(names);
    return findTeam(names) ?? planTeam(names);
  }

  return {
    /** May return an archived team. Throws a `RowError` for an ambiguous or invalid `path`. */
    resolveTeam: (path: string): Team => resolveNames(splitTeamPath(path)),

    /** Parents precede their children. */
    listNewTeams: (): Team[] => newTeams.map(({ names, ...team }) => team),

    describeNewTeams: (): ImportReport["newTeams"] =>
      newTeams.map(({ names, visibility }) => ({ path: joinTeamPath(names), visibility })),

    /** `actor` with a tree that includes the teams planned so far. */
    getActorWithNewTeams: (): Actor => ({ ...actor, tree: buildTeamTree([...actor.tree.all, ...newTeams]) }),
  };
}

export type TeamPlan = ReturnType<typeof makeTeamPlan>;
