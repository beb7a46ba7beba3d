import type { Person } from "@quarterbeat/contract/fields";
import { objectiveSummarySchema } from "@quarterbeat/contract/objective";
import { GOAL_LEVELS, type GoalLevel } from "@quarterbeat/domain/goal/levels";
import { userIdSchema } from "@quarterbeat/domain/ids";
import { t } from "@quarterbeat/i18n";
import type { z } from "zod";

import { useMember } from "../../session/useSession";

export const ownerSchema = objectiveSummarySchema.pick({ level: true, ownerId: true, ownerName: true });
export type Owner = z.infer<typeof ownerSchema>;

const personal = ({ id, name }: Person): Owner => ({ level: "person", ownerId: id, ownerName: name });

export function ownerLabel(level: GoalLevel, ownerName: string): string {
  return level === "company" ? t("goal.levels.company") : ownerName;
}

/** At each level where the person may set goals, the owner nearest to them. */
export function useOwnGoalOwners(): Owner[] {
  const { user, role, companyId, companyName, teams } = useMember();
  const team = teams.find((each) => each.role === "manager") ?? teams[0];
  if (role === "member" || !team) return [personal(user)];
  return [
    { level: "company", ownerId: companyId, ownerName: companyName },
    { level: "team", ownerId: team.id, ownerName: team.name },
    personal(user),
  ];
}

/** The owner that a new goal starts with: the highest of `levels`, but for a manager not the company. */
export function useLikelyOwner(levels: readonly GoalLevel[] = GOAL_LEVELS): Owner {
  const { user, can } = useMember();
  const isLikely = ({ level }: Owner): boolean =>
    levels.includes(level) && (can.administer || level !== "company");
  return useOwnGoalOwners().find(isLikely) ?? personal(user);
}

/** Whom the server names when a form names nobody. */
export function likelyLead({ level, ownerId, ownerName }: Owner, user: Person): Person {
  return level === "person" ? { id: userIdSchema.parse(ownerId), name: ownerName } : user;
}
