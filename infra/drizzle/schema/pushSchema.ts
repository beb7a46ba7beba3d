import type { SessionId } from "@quarterbeat/domain/ids";
import { pgTable, text, uuid } from "drizzle-orm/pg-core";

import { sessions, userRef } from "./accountSchema";
import { instant } from "./columns";
import { companyRef } from "./organisationSchema";

/** A phone is reached through its session, so however that ends, its pushes end with it. */
export const pushDevices = pgTable("push_devices", {
  sessionId: uuid()
    .$type<SessionId>()
    .primaryKey()
    .references(() => sessions.id, { onDelete: "cascade" }),
  platform: text({ enum: ["ios", "android"] }).notNull(),
  token: text().notNull().unique("push_devices_by_token"),
  appId: text().notNull(),
});

/** Kept for a day, for the relay job and open apps to read: jobs and live events carry only its id. */
export const pushes = pgTable("pushes", {
  id: uuid().primaryKey(),
  companyId: companyRef(),
  userId: userRef().notNull(),
  title: text().notNull(),
  body: text().notNull(),
  path: text().notNull(),
  createdAt: instant().notNull(),
});
