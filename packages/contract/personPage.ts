import { teamIdSchema, userIdSchema } from "@quarterbeat/domain/ids";
import { ROLES } from "@quarterbeat/domain/organisation/roles";
import { weeksBetween } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";
import { z } from "zod";

import { personSchema, weekStartSchema } from "./fields";
import { pairSchema } from "./oneOnOne";
import { weekFiguresSchema } from "./teamReport";
import { reportSchema } from "./week";

const LONGEST_PERIOD = 53;

export const personParamSchema = z.object({ userId: userIdSchema });

export const periodSchema = z
  .object({ first: weekStartSchema, last: weekStartSchema })
  .refine(({ first, last }) => first <= last && weeksBetween(first, last) < LONGEST_PERIOD, {
    path: ["last"],
    error: t("person.errors.period", { max: LONGEST_PERIOD }),
  });
export type Period = z.infer<typeof periodSchema>;

export const personPageSchema = z.object({
  person: personSchema,
  role: z.enum(ROLES),
  active: z.boolean(),
  teams: z.array(z.object({ id: teamIdSchema, name: z.string() })),
  weeks: z
    .array(z.object({ report: reportSchema, figures: weekFiguresSchema.nullable() }))
    .describe("The period's weeks so far that you can see, newest first"),
  upvoteCount: z.number(),
  likeCount: z.number().describe("On the items that those weeks show"),
  oneOnOne: pairSchema.nullable().describe("Null unless one of you manages the other"),
  can: z.object({ upvote: z.boolean(), setAway: z.boolean(), seeMeasures: z.boolean() }),
});
export type PersonPage = z.infer<typeof personPageSchema>;
