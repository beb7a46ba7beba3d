import { AUDIT_AREAS } from "@quarterbeat/domain/organisation/audit";
import { z } from "zod";

import { instantSchema, personSchema } from "./fields";
import { pageQuerySchema } from "./page";
import type { Topic } from "./topic";

export const AUDIT_TOPIC: Topic = "audit";

export const auditEntrySchema = z.object({
  id: z.string(),
  at: instantSchema,
  actor: personSchema,
  area: z.enum(AUDIT_AREAS),
  text: z.string(),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditFilterSchema = pageQuerySchema.extend({ area: z.enum(AUDIT_AREAS).optional() });
export type AuditFilter = z.infer<typeof auditFilterSchema>;
