import { inviteIdSchema, teamIdSchema } from "@quarterbeat/domain/ids";
import { LIMITS } from "@quarterbeat/domain/limits";
import { ROLES } from "@quarterbeat/domain/organisation/roles";
import { t } from "@quarterbeat/i18n";
import { z } from "zod";

import { emailSchema, instantSchema, nameSchema, requiredText } from "./fields";
import { observedTeamsSchema } from "./member";

/** What an invite makes of the person who accepts it. */
const offerSchema = z.object({
  role: z.enum(ROLES),
  teamId: teamIdSchema.nullish().describe("The inviter's home team, if left out"),
  observerTeamIds: observedTeamsSchema.optional(),
});
export type Offer = z.infer<typeof offerSchema>;

const sendSchema = z.boolean().optional().describe("False keeps the mail back until it is sent later");

export const createInviteSchema = offerSchema.extend({
  id: inviteIdSchema,
  email: emailSchema.nullish(),
  name: nameSchema.nullish(),
  send: sendSchema,
});
export type CreateInvite = z.infer<typeof createInviteSchema>;

export const inviteeSchema = z.object({ email: emailSchema, name: nameSchema.optional() });
export type Invitee = z.infer<typeof inviteeSchema>;

export const inviteManySchema = offerSchema.extend({
  people: z
    .array(inviteeSchema)
    .min(1, t("invite.errors.nobody"))
    .max(LIMITS.invitesAtOnce, t("invite.errors.tooMany", { max: LIMITS.invitesAtOnce })),
  send: sendSchema,
});

export const invitedSchema = z.object({
  invited: z.number(),
  skipped: z.array(z.object({ email: z.string(), reason: z.enum(["member", "deactivated", "invited"]) })),
});
export type Invited = z.infer<typeof invitedSchema>;

export const inviteSchema = z.object({
  id: inviteIdSchema,
  role: z.enum(ROLES),
  teamId: teamIdSchema.nullable(),
  extraTeamIds: z.array(teamIdSchema).describe("Further teams, which only an import sets"),
  observerTeamIds: z.array(teamIdSchema),
  email: z.string().nullable(),
  name: z.string().nullable(),
  code: z.string(),
  link: z.string(),
  state: z.enum(["open", "unsent", "undeliverable", "expired", "teamArchived", "accepted", "revoked"]),
  createdAt: instantSchema,
  expiresAt: instantSchema,
});
export type Invite = z.infer<typeof inviteSchema>;

export const inviteParamSchema = inviteSchema.pick({ id: true });

export const unsentSchema = z.object({ unsent: z.number() });
export const sentSchema = unsentSchema.extend({ sent: z.number() });
export type Sent = z.infer<typeof sentSchema>;

export const acceptInviteSchema = z.object({ code: requiredText(100) });

export const receivedInvitesQuerySchema = acceptInviteSchema.partial();

const receivedInviteSchema = inviteSchema
  .pick({ code: true, role: true })
  .extend({ companyName: z.string(), inviterName: z.string(), isAccepted: z.boolean() });
export type ReceivedInvite = z.infer<typeof receivedInviteSchema>;

export const receivedInvitesSchema = z.object({ invites: z.array(receivedInviteSchema) });
