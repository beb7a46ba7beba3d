import { companyIdSchema } from "@quarterbeat/domain/ids";
import { z } from "zod";

import { instantSchema, nameSchema } from "./fields";
import type { Topic } from "./topic";

export const createCompanySchema = z.object({
  id: companyIdSchema,
  name: nameSchema,
  quarterStartMonth: z.int().min(1).max(12),
});
export type CreateCompany = z.infer<typeof createCompanySchema>;

export const companySchema = createCompanySchema.extend({
  healthWeights: z.record(z.string(), z.number()),
  createdAt: instantSchema,
});
export type Company = z.infer<typeof companySchema>;

export const editCompanySchema = createCompanySchema.omit({ id: true }).partial();
export type EditCompany = z.infer<typeof editCompanySchema>;

export const companySettingsSchema = createCompanySchema.extend({
  can: z.object({ changeStartMonth: z.boolean().describe("Only while there are no objectives") }),
});
export type CompanySettings = z.infer<typeof companySettingsSchema>;

export const SETUP_TOPIC: Topic = "setup";
export const SETUP_STEPS = ["teams", "invite", "objective", "report"] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

export const setupSchema = z.object({
  dismissed: z.boolean(),
  done: z.record(z.enum(SETUP_STEPS), z.boolean()),
});
export type Setup = z.infer<typeof setupSchema>;
