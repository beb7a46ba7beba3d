import { integrationIdSchema, teamIdSchema, userIdSchema } from "@quarterbeat/domain/ids";
import { LIMITS } from "@quarterbeat/domain/limits";
import { PROVIDERS } from "@quarterbeat/domain/tracker/issue";
import { t } from "@quarterbeat/i18n";
import { z } from "zod";

import { emailSchema, instantSchema, nameSchema, personSchema, requiredText } from "./fields";
import type { Topic } from "./topic";

export const INTEGRATIONS_TOPIC: Topic = "integrations";

const baseUrlSchema = requiredText(500).regex(
  /^https?:\/\/[^\s/@]+(\/\S*)?$/i,
  t("integration.errors.address"),
);
const tokenSchema = requiredText(2000).regex(/^[!-~]*$/, t("integration.errors.tokenCharacters"));
const projectKeysSchema = z
  .array(nameSchema)
  .max(LIMITS.trackerProjects, t("integration.errors.tooManyProjects", { max: LIMITS.trackerProjects }))
  .describe("Jira's project keys, or GitHub's repositories as owner/name");

export const connectionSchema = z.object({
  provider: z.enum(PROVIDERS),
  baseUrl: baseUrlSchema.describe("The API's root"),
  accountEmail: emailSchema
    .nullish()
    .describe("The token's owner, for Jira Cloud. Jira Data Center takes none."),
  token: tokenSchema,
});
export type Connection = z.infer<typeof connectionSchema>;

const optionsShape = {
  fallbackUserId: userIdSchema.nullish().describe("Who gets issues that match nobody. Null skips them."),
  weeksBack: z
    .int()
    .min(1)
    .max(LIMITS.importWeeksBack)
    .optional()
    .describe("How many past weeks get resolved issues"),
  importing: z
    .boolean()
    .optional()
    .describe("While false, a sync reads issues for the preview and writes no items"),
};

export const connectSchema = connectionSchema.extend({
  id: integrationIdSchema,
  projectKeys: projectKeysSchema,
  ...optionsShape,
});
export type Connect = z.infer<typeof connectSchema>;

const projectTeamSchema = z.object({
  key: nameSchema,
  teamId: teamIdSchema.nullable().describe("The team of all its items. Null for each person's home team."),
});
export type ProjectTeam = z.infer<typeof projectTeamSchema>;

export const credentialsSchema = z.object({ accountEmail: emailSchema.optional(), token: tokenSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

export const editIntegrationSchema = z.object({
  projectKeys: projectKeysSchema.optional(),
  projectTeams: z.array(projectTeamSchema).max(LIMITS.trackerProjects).optional(),
  ...optionsShape,
});
export type EditIntegration = z.infer<typeof editIntegrationSchema>;

export const integrationSchema = z.object({
  id: integrationIdSchema,
  provider: z.enum(PROVIDERS),
  baseUrl: z.string(),
  accountEmail: z.string().nullable(),
  projectKeys: z.array(z.string()),
  projectTeams: z.array(projectTeamSchema),
  fallback: personSchema.nullable(),
  weeksBack: z.number(),
  importing: z.boolean(),
  issuesRead: z.number().nullable().describe("By the sync under way. Null when there is none."),
  issueCount: z.number(),
  issuesWaiting: z.number().describe("Read, and not yet written to a report"),
  lastSyncAt: instantSchema.nullable(),
  lastError: z.string().nullable(),
  needsNewToken: z.boolean().describe("The last sync failed because the token is invalid"),
});
export type Integration = z.infer<typeof integrationSchema>;

export const integrationParamSchema = z.object({ id: integrationIdSchema });

export const connectionTestSchema = z.object({ accountName: z.string() });

export const trackerProjectSchema = z.object({ key: z.string(), name: z.string() });
export type TrackerProject = z.infer<typeof trackerProjectSchema>;

export const trackerAccountSchema = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string().nullable(),
  openIssues: z.number(),
  person: personSchema.nullable(),
  suggestion: personSchema.nullable(),
});
export type TrackerAccount = z.infer<typeof trackerAccountSchema>;

export const matchAccountsSchema = z.object({
  matches: z.array(z.object({ accountId: nameSchema, userId: userIdSchema.nullable() })).max(1000),
});
export type AccountMatch = z.infer<typeof matchAccountsSchema>["matches"][number];

export const importPreviewSchema = z.object({
  plans: z.number(),
  progress: z.number(),
  unmatched: z.number().describe("They go to the fallback person, or without one are skipped"),
  teams: z
    .array(z.object({ teamId: teamIdSchema, count: z.number() }))
    .describe("Where the titles will show"),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;
