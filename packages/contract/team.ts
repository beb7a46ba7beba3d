import { companyIdSchema, teamIdSchema } from "@quarterbeat/domain/ids";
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

export const createdTeamSchema = teamSchema.extend({ companyId: companyIdSchema });

export const teamParamSchema = teamSchema.pick({ id: true });

export const editTeamSchema = createTeamSchema.omit({ id: true }).partial();
export type EditTeam = z.infer<typeof editTeamSchema>;

export const archiveTeamSchema = z.object({
  moveToTeamId: teamIdSchema.optional().describe("The new home team of those who report in this one"),
});
export type ArchiveTeam = z.infer<typeof archiveTeamSchema>;

export const headcountSchema = z.object({
  teamId: teamIdSchema,
  people: z.number(),
  reporting: z.number().describe("Those whose home team it is"),
  managers: z.array(z.string()),
});
export type Headcount = z.infer<typeof headcountSchema>;
