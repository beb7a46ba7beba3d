import type { HealthWeights } from "@quarterbeat/domain/health/weights";
import type { CompanyId, InviteId, TeamId } from "@quarterbeat/domain/ids";
import { COMPANY_ROLES, ROLES, TEAM_ROLES, VISIBILITIES } from "@quarterbeat/domain/organisation/roles";
import type { TeamSeat } from "@quarterbeat/domain/organisation/standing";
import { sql } from "drizzle-orm";
import {
  type AnyPgColumn,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { userRef } from "./accountSchema";
import { instant, week } from "./columns";

export const companies = pgTable("companies", {
  id: uuid().$type<CompanyId>().primaryKey(),
  name: text().notNull(),
  quarterStartMonth: integer().notNull(),
  healthWeights: jsonb().$type<HealthWeights>().notNull(),
  /** Replaced whenever a team changes, which tells every process that its cached tree is stale. */
  revision: uuid().notNull().defaultRandom(),
  setupDismissed: boolean().notNull().default(false),
  createdBy: userRef().notNull(),
  createdAt: instant().notNull(),
});

export const companyRef = () =>
  uuid()
    .$type<CompanyId>()
    .notNull()
    .references(() => companies.id);

export const teams = pgTable(
  "teams",
  {
    id: uuid().$type<TeamId>().primaryKey(),
    companyId: companyRef(),
    name: text().notNull(),
    parentTeamId: uuid()
      .$type<TeamId>()
      .references((): AnyPgColumn => teams.id),
    visibility: text({ enum: VISIBILITIES }).notNull(),
    archivedAt: instant(),
  },
  (table) => [index("teams_by_company").on(table.companyId)],
);

export const teamRef = () =>
  uuid()
    .$type<TeamId>()
    .references(() => teams.id);

export const members = pgTable(
  "members",
  {
    companyId: companyRef(),
    userId: userRef().notNull(),
    role: text({ enum: COMPANY_ROLES }).notNull(),
    /** Null for an observer. */
    homeTeamId: teamRef(),
    observerTeamIds: uuid().array().$type<TeamId[]>().notNull().default([]),
    inboundAlias: text().notNull().unique("members_by_inbound_alias"),
    joinedAt: instant().notNull(),
    deactivatedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.userId] }),
    index("members_by_user").on(table.userId),
    index("members_by_home_team").on(table.homeTeamId),
    index("members_admins").on(table.companyId).where(sql`role = 'admin'`),
  ],
);

/** Leavers keep their seats, for the day that they are restored, and so do the people of an archived team. */
export const teamMembers = pgTable(
  "team_members",
  {
    companyId: companyRef(),
    teamId: teamRef().notNull(),
    userId: userRef().notNull(),
    role: text({ enum: TEAM_ROLES }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.teamId, table.userId] }),
    index("team_members_by_user").on(table.userId, table.companyId),
    index("team_members_by_company").on(table.companyId),
  ],
);

/** The weeks in which a person reported in a home team. One person's spans never overlap. */
export const reportingSpans = pgTable(
  "reporting_spans",
  {
    companyId: companyRef(),
    userId: userRef().notNull(),
    teamId: teamRef().notNull(),
    firstWeek: week().notNull(),
    /** Null while it lasts. */
    lastWeek: week(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.userId, table.firstWeek] }),
    uniqueIndex("reporting_spans_one_open").on(table.companyId, table.userId).where(sql`last_week is null`),
    index("reporting_spans_by_team").on(table.teamId),
  ],
);

export const awayWeeks = pgTable(
  "away_weeks",
  { companyId: companyRef(), userId: userRef().notNull(), weekStart: week().notNull() },
  (table) => [primaryKey({ columns: [table.companyId, table.weekStart, table.userId] })],
);

export const invites = pgTable(
  "invites",
  {
    id: uuid().$type<InviteId>().primaryKey(),
    companyId: companyRef(),
    role: text({ enum: ROLES }).notNull(),
    teamId: teamRef(),
    /** Team roles beyond what `role` and `teamId` give. One for `teamId` itself takes precedence. */
    extraSeats: jsonb().$type<TeamSeat[]>().notNull().default([]),
    observerTeamIds: uuid().array().$type<TeamId[]>().notNull().default([]),
    /** With an address the invite works once, for that address. Without, for anyone with the code. */
    email: text(),
    name: text(),
    /** The code is this random seed signed with the server's key, so the database alone gives none. */
    codeSeed: text().notNull(),
    codeHash: text().notNull().unique("invites_by_code"),
    createdBy: userRef().notNull(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    /** When its mail was last queued. */
    sentAt: instant(),
    undeliverable: boolean().notNull().default(false),
    acceptedAt: instant(),
    revokedAt: instant(),
  },
  (table) => [
    index("invites_by_company").on(table.companyId, table.createdAt, table.id),
    index("invites_by_email").on(table.email),
  ],
);

/** An invite works once for each person, so an old link cannot undo an admin's later decision. */
export const inviteUses = pgTable(
  "invite_uses",
  {
    inviteId: uuid()
      .$type<InviteId>()
      .notNull()
      .references(() => invites.id, { onDelete: "cascade" }),
    userId: userRef().notNull(),
  },
  (table) => [primaryKey({ columns: [table.inviteId, table.userId] })],
);
