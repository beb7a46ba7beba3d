import { teamIdSchema } from "@quarterbeat/domain/ids";
import { VISIBILITIES } from "@quarterbeat/domain/organisation/roles";
import { z } from "zod";

import { instantSchema, nameSchema } from "./fields";

export const teamSchema = z.object({
  id: teamIdSchema,
  name: nameSchema,
  visibility: z.enum(VISIBILITIES),
  parentTeamId: teamIdSchema.nullable(),
  archivedAt: instantSchema.nullable(),
});

export const createTeamSchema = teamSchema.omit({ archivedAt: true }).partial({ parentTeamId: true });
export type CreateTeam = z.infer<typeof createTeamSchema>;
