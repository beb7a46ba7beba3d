import type { IntegrationId } from "@quarterbeat/domain/ids";
import type { Imported } from "@quarterbeat/domain/tracker/followIssue";
import { ISSUE_STATES, PROVIDERS } from "@quarterbeat/domain/tracker/issue";
import { sql } from "drizzle-orm";
import { boolean, date, index, integer, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { userRef } from "./accountSchema";
import { instant, week } from "./columns";
import { companyRef, teamRef } from "./organisationSchema";

export const integrations = pgTable(
  "integrations",
  {
    id: uuid().$type<IntegrationId>().primaryKey(),
    companyId: companyRef(),
    provider: text({ enum: PROVIDERS }).notNull(),
    baseUrl: text().notNull(),
    accountEmail: text(),
    /** Encrypted with the server's key. Null once the tracker is disconnected. */
    sealedToken: text(),
    fallbackUserId: userRef(),
    connectedIn: week().notNull(),
    weeksBack: integer().notNull(),
    importing: boolean().notNull(),
    /** The sync that may write. One that begins later replaces it, so none ever waits on a dead one. */
    syncId: uuid(),
    /** Null unless a sync is queued or under way. */
    issuesRead: integer(),
    nextSyncAt: instant(),
    lastSyncAt: instant(),
    lastError: text(),
    needsNewToken: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [index("integrations_by_company").on(table.companyId)],
);

const integrationRef = () =>
  uuid()
    .$type<IntegrationId>()
    .notNull()
    .references(() => integrations.id, { onDelete: "cascade" });

export const trackerProjects = pgTable(
  "tracker_projects",
  {
    integrationId: integrationRef(),
    key: text().notNull(),
    teamId: teamRef(),
    /** When the last complete reading of its changes began. */
    readAt: instant(),
    /** Likewise for all its open issues, which is the only way to notice one that has vanished. */
    readWholeAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.integrationId, table.key] })],
);

export const trackerAccounts = pgTable(
  "tracker_accounts",
  {
    integrationId: integrationRef(),
    id: text().notNull(),
    name: text().notNull(),
    email: text(),
    userId: userRef(),
    /** An admin chose the person, or nobody. Until then the account is matched by its address. */
    isDecided: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.integrationId, table.id] })],
);

/** Issues as they were last read. Items are written from these, so a new match needs no call to the tracker. */
export const trackerIssues = pgTable(
  "tracker_issues",
  {
    companyId: companyRef(),
    externalRef: text().notNull(),
    /** The last to read it, where a company has connected one site twice. */
    integrationId: integrationRef(),
    syncId: uuid().notNull(),
    projectKey: text().notNull(),
    id: text().notNull(),
    key: text().notNull(),
    url: text(),
    title: text().notNull(),
    state: text({ enum: ISSUE_STATES }).notNull(),
    dueDate: date(),
    assigneeIds: text().array().notNull(),
    closedAt: instant(),
    changedAt: instant().notNull(),
    imported: jsonb().$type<Imported>(),
    /** Its item has yet to follow it. */
    isWaiting: boolean().notNull().default(true),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.externalRef] }),
    index("tracker_issues_by_project").on(table.integrationId, table.projectKey),
    index("tracker_issues_waiting").on(table.integrationId, table.externalRef).where(sql`is_waiting`),
  ],
);
