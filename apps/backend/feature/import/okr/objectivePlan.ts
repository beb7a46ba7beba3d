import type { GoalLevel } from "@quarterbeat/domain/goal/levels";
import { newId, type ObjectiveId, objectiveIdSchema } from "@quarterbeat/domain/ids";
import { toMatchKey } from "@quarterbeat/domain/import/text";
import type { Team } from "@quarterbeat/domain/organisation/teamTree";
import type { Quarter } from "@quarterbeat/domain/time/quarter";
import { t } from "@quarterbeat/i18n";

import type { Actor } from "../../../access/actor";
import type { GoalOwner } from "../../../access/goals";
import type { ExistingObjective } from "../importRepository";
import { groupToMap } from "../multiMap";
import { type ProblemList, RowError } from "../problemList";
import { assertNotArchived, type TeamPlan } from "../teamPlan";
import type { ObjectiveBlock } from "./objectiveRows";
import { assertCanOwn, type Owner, type OwnerResolver } from "./ownerResolver";

export type PlanContext = OwnerResolver & {
  actor: Actor;
  defaultQuarter: Quarter;
  existingObjectives: ExistingObjective[];
  problems: ProblemList;
  teamPlan: TeamPlan;
};

/** `owner` is the person in the Owner column, who owns the key results that name nobody. */
type Scope = { goal: GoalOwner; scopeName: string; team?: Team; owner?: Owner };

export type PlannedObjective = Scope & {
  id: ObjectiveId;
  rowNumber: number;
  title: string;
  level: GoalLevel;
  quarter: Quarter;
  pendingOwnerEmail: string | null;
  block: ObjectiveBlock;
  existing: ExistingObjective | undefined;
};

type Identity = Pick<ExistingObjective, "quarter" | "title" | "goal" | "pendingOwnerEmail">;

function toIdentityKey({ quarter, title, goal, pendingOwnerEmail }: Identity): string {
  return JSON.stringify([quarter, pendingOwnerEmail ?? goal.userId ?? goal.teamId, toMatchKey(title)]);
}

function makeScopeResolver({
  actor,
  teamPlan,
  isPerson,
  resolveOwner,
}: PlanContext): (block: ObjectiveBlock) => Scope {
  const teamNames = new Set(actor.tree.all.map((team) => toMatchKey(team.name)));
  const companyNames = new Set(["company", toMatchKey(actor.companyName)]);

  /** The Owner column holds a person or, as in the app, the team or company whose objective it is. */
  function hasGroupOwner({ owner, level, team }: ObjectiveBlock): boolean {
    if (!owner || level === "person" || isPerson(owner)) return false;
    const key = toMatchKey(owner);
    return (
      teamNames.has(key) || companyNames.has(key) || (team ? key === toMatchKey(team) : level === "team")
    );
  }

  return (block) => {
    const isGroupOwner = hasGroupOwner(block);
    const owner = block.owner && !isGroupOwner ? resolveOwner(block.owner) : undefined;
    const teamPath = block.team ?? (isGroupOwner ? block.owner : undefined);
    const level = block.level ?? (teamPath && !companyNames.has(toMatchKey(teamPath)) ? "team" : "company");

    function toScope(scopeName: string, team?: Team): Scope {
      const writtenInPrivate =
        level !== "company" && [team?.visibility, block.visibility].includes("private");
      const userId = level === "person" && owner ? owner.userId : null;
      return {
        scopeName,
        team,
        owner,
        goal: { level, teamId: team?.id ?? null, userId, writtenInPrivate, teams: [] },
      };
    }

    if (level === "company") return toScope(actor.companyName);
    if (level === "team") {
      if (!teamPath) throw new RowError(t("import.row.noObjectiveTeam"));
      const team = teamPlan.resolveTeam(teamPath);
      return toScope(team.name, team);
    }
    if (!owner) throw new RowError(t("import.row.noObjectiveOwner"));
    const homeTeamId = owner.person?.homeTeamId;
    if (homeTeamId) return toScope(owner.name, actor.tree.get(homeTeamId));
    return toScope(owner.name, teamPath ? teamPlan.resolveTeam(teamPath) : undefined);
  };
}

function mergeBlock({ block: first }: PlannedObjective, later: ObjectiveBlock): void {
  if (first.parent && later.parent && toMatchKey(first.parent) !== toMatchKey(later.parent))
    throw new RowError(t("import.row.parentConflict", { row: first.rowNumber }));
  first.parent ??= later.parent;
  first.rows.push(...later.rows);
}

/**
 * Merges blocks with the same quarter, owner, title and Objective ID, and matches each result to an
 * existing objective. Duplicates match in order: the file's second with the company's second.
 */
export async function planObjectives(
  context: PlanContext,
  blocks: ObjectiveBlock[],
): Promise<PlannedObjective[]> {
  const resolveScope = makeScopeResolver(context);
  const unmatched = groupToMap(context.existingObjectives, toIdentityKey);
  const planned = new Map<string, PlannedObjective>();

  await context.problems.mapRows(blocks, (block) => {
    const { rowNumber, objective: title, quarter = context.defaultQuarter } = block;
    const scope = resolveScope(block);
    const { goal, team, owner } = scope;
    const personalOwner = goal.level === "person" ? owner : undefined;
    const identity = { quarter, title, goal, pendingOwnerEmail: personalOwner?.pendingOwnerEmail ?? null };
    const key = toIdentityKey(identity) + (block.reference ?? "");
    const earlier = planned.get(key);
    if (earlier) return mergeBlock(earlier, block);

    const existing = unmatched.get(toIdentityKey(identity))?.shift();
    if (!existing && personalOwner) assertCanOwn(context.actor, personalOwner, goal);
    if (!existing && team) assertNotArchived(team);
    planned.set(key, {
      ...scope,
      ...identity,
      id: existing?.id ?? newId(objectiveIdSchema),
      goal: existing?.goal ?? goal,
      level: goal.level,
      rowNumber,
      block,
      existing,
    });
  });
  return [...planned.values()];
}
