import type { Receipt } from "@quarterbeat/domain/mail/receipt";
import { jsonb, pgTable, primaryKey, text } from "drizzle-orm/pg-core";

import { userRef } from "./accountSchema";
import { instant, week } from "./columns";
import { companyRef } from "./organisationSchema";

/** Each mail that was read, so that a second delivery adds nothing. The mail itself is not kept. */
export const inboundMails = pgTable(
  "inbound_mails",
  {
    companyId: companyRef(),
    userId: userRef().notNull(),
    fingerprint: text().notNull(),
    weekStart: week().notNull(),
    /** Null once it is sent. */
    receipt: jsonb().$type<Receipt>(),
    receivedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.companyId, table.fingerprint] })],
);
