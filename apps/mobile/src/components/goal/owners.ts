import type { Person } from "@quarterbeat/contract/fields";
import { objectiveSummarySchema } from "@quarterbeat/contract/objective";
import { GOAL_LEVELS, type GoalLevel } from "@quarterbeat/domain/goal/levels";
import { type TeamId, userIdSchema } from "@quarterbeat/domain/ids";
import { t } from "@quarterbeat/i18n";
import type { z } from "zod";

import { useMember } from "../../session/useSession";
import type { Option } from "../common/PickerSheet";
import { teamOptions } from "../team/teamOptions";
import { useTeams } from "../team/useTeams";
import { type FilterName, useGoalFilter } from "./GoalFilters";

export const ownerSchema = objectiveSummarySchema.pick({ level: true, ownerId: true, ownerName: true });
export type Owner = z.infer<typeof ownerSchema>;

const LEVEL_BY_FILTER: Partial<Record<FilterName, GoalLevel>> = { mine: "person", team: "team" };

const toPersonOwner = ({ id, name }: Person): Owner => ({ level: "person", ownerId: id, ownerName: name });

export function ownerLabel(level: GoalLevel, ownerName: string): string {
  return level === "company" ? t("goal.levels.company") : ownerName;
}

/** The teams for which the user may set goals. */
export function useManagedTeamOptions(): Option<TeamId>[] {
  const { can, teams } = useMember();
  const tree = useTeams().data;
  const managedIds = teams
    .filter(({ role }) => role === "manager")
    .flatMap(({ id }) => tree?.reach(id) ?? []);
  return teamOptions(
    tree,
    ({ id, archivedAt }) => !archivedAt && (can.administer || managedIds.includes(id)),
  );
}

/** The team in the screen's filter if the user manages it, else one of their own, else any that they manage. */
function useDefaultTeamOwner(): Owner | undefined {
  const { can, teams } = useMember();
  const { teamId } = useGoalFilter().query;
  const managedTeams = useManagedTeamOptions().map(({ value, label }) => ({ id: value, name: label }));
  const team =
    managedTeams.find(({ id }) => id === teamId) ??
    teams.find(({ role }) => role === "manager" || can.administer) ??
    managedTeams[0];
  return team && { level: "team", ownerId: team.id, ownerName: team.name };
}

/** The default owner for each level at which the user may set goals, highest level first. */
export function useOwnerPerLevel(): Owner[] {
  const { user, role, companyId, companyName } = useMember();
  const teamOwner = useDefaultTeamOwner();
  if (role === "member") return [toPersonOwner(user)];
  const companyOwner: Owner = { level: "company", ownerId: companyId, ownerName: companyName };
  return [companyOwner, teamOwner, toPersonOwner(user)].filter((owner) => owner !== undefined);
}

/** The initial owner of a new goal at one of `levels`. It follows the screen's filter, then the user's role. */
export function useDefaultOwner(levels: readonly GoalLevel[] = GOAL_LEVELS): Owner {
  const { user, can } = useMember();
  const preferredLevel = LEVEL_BY_FILTER[useGoalFilter().name] ?? (can.administer ? "company" : "team");
  const owners = useOwnerPerLevel().filter(({ level }) => levels.includes(level));
  return owners.find(({ level }) => level === preferredLevel) ?? owners[0] ?? toPersonOwner(user);
}

/** Whom the server names when a form names nobody. */
export function likelyLead({ level, ownerId, ownerName }: Owner, user: Person): Person {
  return level === "person" ? { id: userIdSchema.parse(ownerId), name: ownerName } : user;
}
