import { teamIdSchema } from "@quarterbeat/domain/ids";
import { z } from "zod";

import { personSchema } from "./fields";
import { reportSchema, weekParamSchema } from "./week";

export const teamReportParamSchema = weekParamSchema.extend({ teamId: teamIdSchema });

export const teamReportRowSchema = z.object({ person: personSchema, report: reportSchema });
export type TeamReportRow = z.infer<typeof teamReportRowSchema>;
