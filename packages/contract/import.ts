import { GOAL_LEVELS } from "@quarterbeat/domain/goal/levels";
import { DECIMAL_SEPARATORS } from "@quarterbeat/domain/goal/numbers";
import { ROLES, VISIBILITIES } from "@quarterbeat/domain/organisation/roles";
import { z } from "zod";

import { quarterSchema } from "./fields";

export const IMPORT_KINDS = ["people", "okrs"] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const importKindParamSchema = z.object({ kind: z.enum(IMPORT_KINDS) });
export const templateQuerySchema = z.object({ format: z.enum(["csv", "xlsx"]).default("csv") });

export const importQuerySchema = z.object({
  preview: z.stringbool().default(false).describe("True validates the file and writes nothing"),
});
export type ImportOptions = z.infer<typeof importQuerySchema>;

export const okrImportQuerySchema = importQuerySchema.extend({
  quarter: quarterSchema.optional().describe("For rows without one; the current quarter, if left out"),
  decimalSeparator: z.enum(DECIMAL_SEPARATORS).optional().describe("For ambiguous numbers such as 1,250"),
});
export type OkrImportOptions = z.infer<typeof okrImportQuerySchema>;

const rowNumberSchema = z.number().describe("As a spreadsheet numbers it, from 1");

const importProblemSchema = z.object({ row: rowNumberSchema, message: z.string() });
export type ImportProblem = z.infer<typeof importProblemSchema>;

const importReportSchema = z.object({
  problems: z.array(importProblemSchema).describe("A file with any is not imported"),
  newTeams: z.array(z.object({ path: z.string(), visibility: z.enum(VISIBILITIES) })),
  ignoredColumns: z.array(z.string()),
});
export type ImportReport = z.infer<typeof importReportSchema>;

const importedPersonSchema = z.object({
  row: rowNumberSchema,
  email: z.string(),
  name: z.string(),
  team: z.string(),
  role: z.enum(ROLES),
  action: z.enum(["invite", "updateInvite", "keepInvite", "updateMember", "keepMember", "skipDeactivated"]),
});
export type ImportedPerson = z.infer<typeof importedPersonSchema>;

export const peopleImportSchema = importReportSchema.extend({
  rows: z.array(importedPersonSchema).describe("The rows without a problem"),
});
export type PeopleImport = z.infer<typeof peopleImportSchema>;

const importedGoalSchema = z.object({
  row: rowNumberSchema,
  title: z.string(),
  ownerName: z.string(),
  isNew: z.boolean().describe("False if the company has it already, in which case it is left as it is"),
});

const importedKeyResultSchema = importedGoalSchema.extend({
  startValue: z.number(),
  targetValue: z.number(),
  currentValue: z.number(),
  unit: z.string(),
});

const importedObjectiveSchema = importedGoalSchema.extend({
  level: z.enum(GOAL_LEVELS),
  quarter: quarterSchema,
  parentTitle: z.string().nullable(),
  keyResults: z.array(importedKeyResultSchema),
});
export type ImportedObjective = z.infer<typeof importedObjectiveSchema>;

export const okrImportSchema = importReportSchema.extend({
  objectives: z.array(importedObjectiveSchema),
  pendingOwners: z
    .array(z.object({ email: z.string(), isInvited: z.boolean() }))
    .describe("Owners of new goals who have not joined. You own their goals until they do."),
  defaultQuarter: quarterSchema.nullable().describe("Null if every objective names its quarter"),
  decimalSeparator: z.enum(DECIMAL_SEPARATORS).nullable().describe("As chosen, or as inferred from the file"),
  hasAmbiguousNumbers: z.boolean().describe("Whether `decimalSeparator` affects any value"),
});
export type OkrImport = z.infer<typeof okrImportSchema>;
