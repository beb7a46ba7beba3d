import { AUDIT_AREAS } from "@quarterbeat/domain/organisation/audit";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { userRef } from "./accountSchema";
import { instant } from "./columns";
import { companyRef } from "./organisationSchema";

export const auditEntries = pgTable(
  "audit_entries",
  {
    /** A UUIDv7, so ids are in the order of writing. */
    id: uuid().primaryKey(),
    companyId: companyRef(),
    actorId: userRef().notNull(),
    area: text({ enum: AUDIT_AREAS }).notNull(),
    /** People in it are `mention`s, never names or addresses. */
    text: text().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    index("audit_entries_by_company").on(table.companyId, table.id),
    index("audit_entries_by_area").on(table.companyId, table.area, table.id),
  ],
);
