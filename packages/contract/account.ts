import { companyIdSchema, sessionIdSchema, teamIdSchema, userIdSchema } from "@quarterbeat/domain/ids";
import { ROLES, TEAM_ROLES, VISIBILITIES } from "@quarterbeat/domain/organisation/roles";
import { z } from "zod";

import { instantSchema, nameSchema, timezoneSchema } from "./fields";
import type { Topic } from "./topic";

export const DEVICES_TOPIC: Topic = "devices";

export const userSchema = z.object({
  id: userIdSchema,
  email: z.string(),
  name: z.string(),
  timezone: z.string(),
});
export type User = z.infer<typeof userSchema>;

/** What a person may do company-wide. Records carry their own `can`. */
const abilitiesSchema = z.object({
  write: z.boolean(),
  readTeamReport: z.boolean(),
  readDashboard: z.boolean(),
  editReportForm: z.boolean(),
  administer: z.boolean(),
});
export type Abilities = z.infer<typeof abilitiesSchema>;

export const membershipSchema = z.object({
  companyId: companyIdSchema,
  companyName: z.string(),
  quarterStartMonth: z.number(),
  role: z.enum(ROLES),
  teamId: teamIdSchema.nullable().describe("The home team"),
  teams: z.array(
    z.object({
      id: teamIdSchema,
      name: z.string(),
      visibility: z.enum(VISIBILITIES),
      role: z.enum(TEAM_ROLES),
    }),
  ),
  observerTeamIds: z.array(teamIdSchema),
  inboundAddress: z.string().nullable(),
  can: abilitiesSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

export const meSchema = z.object({ user: userSchema, memberships: z.array(membershipSchema) });
export type Me = z.infer<typeof meSchema>;

export const profileSchema = z.object({ name: nameSchema, timezone: timezoneSchema });
export type Profile = z.infer<typeof profileSchema>;

export const timezoneChoiceSchema = z.object({
  name: z.string(),
  aliases: z.array(z.string()),
  places: z.array(z.string()).describe("Its largest cities, then its country"),
  description: z.string(),
});
export type TimezoneChoice = z.infer<typeof timezoneChoiceSchema>;

export const deviceSchema = z.object({
  id: sessionIdSchema,
  name: z.string(),
  isHandheld: z.boolean(),
  isCurrent: z.boolean(),
  createdAt: instantSchema,
  lastSeenAt: instantSchema.describe("To the hour"),
});
export type Device = z.infer<typeof deviceSchema>;

export const deviceParamSchema = deviceSchema.pick({ id: true });
