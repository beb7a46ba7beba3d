import { inviteIdSchema, teamIdSchema } from "@quarterbeat/domain/ids";
import { ROLES } from "@quarterbeat/domain/organisation/roles";
import { z } from "zod";

import { emailSchema, instantSchema, requiredText } from "./fields";

export const createInviteSchema = z.object({
  id: inviteIdSchema,
  role: z.enum(ROLES),
  teamId: teamIdSchema.nullish().describe("The inviter's home team, if left out"),
  observerTeamIds: z.array(teamIdSchema).max(2000).optional(),
  email: emailSchema.nullish(),
});
export type CreateInvite = z.infer<typeof createInviteSchema>;

export const inviteSchema = z.object({
  id: inviteIdSchema,
  role: z.enum(ROLES),
  teamId: teamIdSchema.nullable(),
  observerTeamIds: z.array(teamIdSchema),
  email: z.string().nullable(),
  code: z.string(),
  link: z.string(),
  expiresAt: instantSchema,
});
export type Invite = z.infer<typeof inviteSchema>;

export const acceptInviteSchema = z.object({ code: requiredText(100) });
