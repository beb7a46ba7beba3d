import { DIRECTIONS } from "@quarterbeat/domain/goal/levels";
import type { KpiId } from "@quarterbeat/domain/ids";
import { doublePrecision, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { userRef } from "./accountSchema";
import { instant, week } from "./columns";
import { goalScope, levelRank } from "./goalSchema";
import { companyRef } from "./organisationSchema";
import { wordIndex } from "./words";

export const kpis = pgTable(
  "kpis",
  {
    id: uuid().$type<KpiId>().primaryKey(),
    ...goalScope(),
    /** The person who enters its values. */
    leadId: userRef().notNull(),
    name: text().notNull(),
    unit: text().notNull(),
    target: doublePrecision().notNull(),
    threshold: doublePrecision().notNull(),
    direction: text({ enum: DIRECTIONS }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index("kpis_in_order").on(table.companyId, levelRank, table.createdAt, table.id),
    index("kpis_by_team").on(table.teamId),
    wordIndex("kpis_by_word", "name"),
    index("kpis_by_lead").on(table.leadId),
    index("kpis_by_person").on(table.userId),
  ],
);

export const kpiValues = pgTable(
  "kpi_values",
  {
    companyId: companyRef(),
    kpiId: uuid()
      .$type<KpiId>()
      .notNull()
      .references(() => kpis.id, { onDelete: "cascade" }),
    weekStart: week().notNull(),
    value: doublePrecision().notNull(),
    authorId: userRef().notNull(),
    at: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.kpiId, table.weekStart] })],
);
