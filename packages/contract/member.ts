import { teamIdSchema, userIdSchema } from "@quarterbeat/domain/ids";
import { LIMITS } from "@quarterbeat/domain/limits";
import { COMPANY_ROLES, ROLES, TEAM_ROLES } from "@quarterbeat/domain/organisation/roles";
import { z } from "zod";

import { directoryQuerySchema } from "./directory";
import { instantSchema, personSchema } from "./fields";
import type { Topic } from "./topic";

/** The admins' lists of people and invitations. */
export const PEOPLE_TOPIC: Topic = "people";

export const observedTeamsSchema = z.array(teamIdSchema).max(LIMITS.teamsPerPerson);

const standingSchema = z.object({
  role: z.enum(COMPANY_ROLES).describe("Managing is a role in a team"),
  homeTeamId: teamIdSchema.nullable(),
  teams: z.array(z.object({ teamId: teamIdSchema, role: z.enum(TEAM_ROLES) })).max(LIMITS.teamsPerPerson),
  observerTeamIds: observedTeamsSchema,
});

export const memberSchema = personSchema.extend({
  ...standingSchema.shape,
  email: z.string(),
  overallRole: z.enum(ROLES),
  joinedAt: instantSchema,
  deactivatedAt: instantSchema.nullable(),
});
export type Member = z.infer<typeof memberSchema>;

export const MEMBER_GROUPS = [...ROLES, "deactivated"] as const;

export const memberFilterSchema = directoryQuerySchema.extend({
  teamId: teamIdSchema.optional(),
  group: z.enum(MEMBER_GROUPS).optional().describe("Everyone who is active, if left out"),
});
export type MemberFilter = z.infer<typeof memberFilterSchema>;

export const memberParamSchema = z.object({ userId: userIdSchema });

export const handOverSchema = z.object({
  successorId: userIdSchema.optional().describe("Who takes over their goals. Their manager, if left out."),
});
export type HandOver = z.infer<typeof handOverSchema>;

export const editMemberSchema = standingSchema.partial().extend(handOverSchema.shape);
export type EditMember = z.infer<typeof editMemberSchema>;

export const restoreMemberSchema = z.object({
  homeTeamId: teamIdSchema.optional().describe("Needed if their home team was archived meanwhile"),
});
export type RestoreMember = z.infer<typeof restoreMemberSchema>;
