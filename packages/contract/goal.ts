import { LARGEST_VALUE } from "@quarterbeat/domain/goal/numbers";
import { type TeamId, teamIdSchema, type UserId, userIdSchema, uuidSchema } from "@quarterbeat/domain/ids";
import { t } from "@quarterbeat/i18n";
import { z } from "zod";

import { optionalText } from "./fields";
import { pageQuerySchema } from "./page";
import type { Topic } from "./topic";

/** The key results and KPIs that one person keeps up, and their check-ins. */
export const personGoalsTopic = (userId: UserId): Topic => `person-goals:${userId}`;
/** The objectives of one team and of its people. */
export const teamGoalsTopic = (teamId: TeamId): Topic => `team-goals:${teamId}`;

/** Any item with a hashtag or a key result. */
export const LINKED_ITEMS_TOPIC: Topic = "linked-items";

const tooLarge = t("goal.errors.tooLarge");

export const valueSchema = z
  .number({ error: t("goal.errors.number") })
  .gt(-LARGEST_VALUE, tooLarge)
  .lt(LARGEST_VALUE, tooLarge);

export const unitSchema = optionalText(30);

export const goalOwnerIdSchema = uuidSchema.describe("The company, team or user, by its level");

/** What the lists of objectives, KPIs and projects can be narrowed to. */
export const goalFilterSchema = pageQuerySchema.extend({
  userId: userIdSchema.optional().describe("A person's own, and those that they keep up"),
  teamId: teamIdSchema.optional().describe("Those of a team, its sub-teams and their people"),
});
export type GoalFilter = z.infer<typeof goalFilterSchema>;
