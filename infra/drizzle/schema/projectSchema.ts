import { PROJECT_STATUSES } from "@quarterbeat/domain/goal/project";
import type { ProjectId } from "@quarterbeat/domain/ids";
import { date, index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { userRef } from "./accountSchema";
import { instant } from "./columns";
import { goalScope, objectiveRef } from "./goalSchema";
import { wordIndex } from "./words";

export const projects = pgTable(
  "projects",
  {
    id: uuid().$type<ProjectId>().primaryKey(),
    ...goalScope(),
    /** The person who runs it. */
    leadId: userRef().notNull(),
    name: text().notNull(),
    /** Its items are those with this hashtag. */
    tag: text().notNull(),
    status: text({ enum: PROJECT_STATUSES }).notNull(),
    dueDate: date(),
    objectiveId: objectiveRef("set null"),
    createdAt: instant().notNull(),
  },
  (table) => [
    index("projects_by_tag").on(table.companyId, table.tag),
    wordIndex("projects_by_word", "name"),
    index("projects_by_lead").on(table.leadId, table.dueDate),
    index("projects_by_objective").on(table.objectiveId),
  ],
);
