import { companyIdSchema } from "@quarterbeat/domain/ids";
import { z } from "zod";

import { instantSchema, nameSchema } from "./fields";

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
