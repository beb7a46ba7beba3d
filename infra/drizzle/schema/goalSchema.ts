import type { EarlierTarget } from "@quarterbeat/domain/goal/history";
import { DIRECTIONS, GOAL_LEVELS } from "@quarterbeat/domain/goal/levels";
import { PACES, type Pace } from "@quarterbeat/domain/goal/pace";
import type { CheckInId, KeyResultId, ObjectiveId } from "@quarterbeat/domain/ids";
import { sql } from "drizzle-orm";
import {
  type AnyPgColumn,
  bigint,
  boolean,
  doublePrecision,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { userRef } from "./accountSchema";
import { instant, rankAmong, week } from "./columns";
import { companyRef, teamRef } from "./organisationSchema";
import { wordIndex } from "./words";

/**
 * The owner of an objective, KPI or project: a team, a person, or with neither, the company.
 * A personal goal stores a `teamId` only to override its audience: when it is inherited, or its owner
 * is pending or has become an observer.
 */
export const goalScope = () => ({
  companyId: companyRef(),
  level: text({ enum: GOAL_LEVELS }).notNull(),
  teamId: teamRef(),
  userId: userRef(),
  writtenInPrivate: boolean().notNull(),
});

export const levelRank = rankAmong(GOAL_LEVELS, sql`level`);

export const objectiveRef = (onDelete: "cascade" | "set null") =>
  uuid()
    .$type<ObjectiveId>()
    .references((): AnyPgColumn => objectives.id, { onDelete });

/** A ratio for the end of each week of the quarter, null where there was nothing to measure. */
const ratioByWeek = () => doublePrecision().array().$type<(number | null)[]>().notNull().default([]);

/** The address of an imported owner who has not joined. The importing admin is the owner until they do. */
const pendingOwnerEmail = () => text();

export const objectives = pgTable(
  "objectives",
  {
    id: uuid().$type<ObjectiveId>().primaryKey(),
    ...goalScope(),
    pendingOwnerEmail: pendingOwnerEmail(),
    parentId: objectiveRef("set null"),
    /** The first week under its present parent. Those before are in `earlierParents`. */
    alignedSince: week().notNull(),
    /** The week in which it was created. */
    firstWeek: week().notNull(),
    quarter: text().notNull(),
    // These five sum up its own key results, and are written under its lock. Parents are derived on reading.
    keyResultMean: doublePrecision(),
    meanByWeek: ratioByWeek(),
    calls: text().array().$type<(Pace | null)[]>().notNull().default([]),
    lastCheckInAt: instant(),
    leastTouchedAt: instant(),
    title: text().notNull(),
    copiedFromId: objectiveRef("set null"),
    closedAt: instant(),
    closingNote: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index("objectives_by_quarter").on(table.companyId, table.quarter, table.level),
    index("objectives_in_order").on(table.companyId, table.quarter, levelRank, table.createdAt, table.id),
    wordIndex("objectives_by_word", "title"),
    index("objectives_by_pending_owner")
      .on(table.pendingOwnerEmail)
      .where(sql`pending_owner_email is not null`),
    index("objectives_by_parent").on(table.parentId),
    index("objectives_by_team").on(table.teamId, table.quarter).where(sql`team_id is not null`),
    index("objectives_by_person").on(table.userId, table.quarter).where(sql`user_id is not null`),
    uniqueIndex("objectives_copied_once").on(table.copiedFromId).where(sql`copied_from_id is not null`),
  ],
);

/** Where an objective sat before it was moved, so that its former parent's past weeks keep their numbers. */
export const earlierParents = pgTable(
  "earlier_parents",
  {
    companyId: companyRef(),
    objectiveId: objectiveRef("cascade").notNull(),
    parentId: objectiveRef("cascade").notNull(),
    firstWeek: week().notNull(),
    lastWeek: week().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.objectiveId, table.firstWeek] }),
    index("earlier_parents_by_parent").on(table.parentId),
  ],
);

export const keyResults = pgTable(
  "key_results",
  {
    id: uuid().$type<KeyResultId>().primaryKey(),
    companyId: companyRef(),
    objectiveId: objectiveRef("cascade").notNull(),
    /** Its objective's, which never changes. */
    quarter: text().notNull(),
    ownerId: userRef().notNull(),
    pendingOwnerEmail: pendingOwnerEmail(),
    title: text().notNull(),
    startValue: doublePrecision().notNull(),
    targetValue: doublePrecision().notNull(),
    /** Which side of the target counts as met when the target equals the start. */
    direction: text({ enum: DIRECTIONS }).notNull().default("up"),
    earlierTargets: jsonb().$type<EarlierTarget[]>().notNull().default([]),
    unit: text().notNull(),
    // These five follow from its check-ins, and are written under its objective's lock.
    currentValue: doublePrecision().notNull(),
    progress: doublePrecision().notNull().default(0),
    progressByWeek: ratioByWeek(),
    call: text({ enum: PACES }),
    lastCheckInAt: instant(),
    firstWeek: week().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    wordIndex("key_results_by_word", "title"),
    index("key_results_by_pending_owner")
      .on(table.pendingOwnerEmail)
      .where(sql`pending_owner_email is not null`),
    index("key_results_by_objective").on(table.objectiveId),
    index("key_results_by_owner").on(table.ownerId, table.quarter),
    index("key_results_by_progress").on(table.companyId, table.quarter, table.progress, table.id),
  ],
);

export const checkIns = pgTable(
  "check_ins",
  {
    id: uuid().$type<CheckInId>().primaryKey(),
    companyId: companyRef(),
    keyResultId: uuid()
      .$type<KeyResultId>()
      .notNull()
      .references(() => keyResults.id, { onDelete: "cascade" }),
    authorId: userRef().notNull(),
    value: doublePrecision().notNull(),
    note: text(),
    /** The team that was private when `note` was written. Only its members, admins and the author read the note. */
    privateTeamId: teamRef(),
    /** The author's own call of the pace, which overrides the numbers until the next check-in. */
    call: text({ enum: PACES }),
    at: instant().notNull(),
    /** The week of `at` where its author was. */
    weekStart: week().notNull(),
    /** Settles which is the later of two with the same `at`. */
    arrival: bigint({ mode: "number" }).generatedByDefaultAsIdentity(),
  },
  (table) => [
    index("check_ins_by_key_result").on(table.keyResultId, table.at),
    index("check_ins_by_author").on(table.authorId, table.weekStart),
  ],
);
