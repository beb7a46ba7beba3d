import type { CompanyId, QuestionId, TeamId, UserId } from "@quarterbeat/domain/ids";
import { sql } from "drizzle-orm";
import { boolean, index, integer, pgTable, primaryKey, smallint, text, uuid } from "drizzle-orm/pg-core";

import { week } from "./columns";

// Tallies are counted from the other tables and can be counted again, so they spare themselves foreign keys.
const companyId = () => uuid().$type<CompanyId>().notNull();
const userId = () => uuid().$type<UserId>().notNull();
const teamId = () => uuid().$type<TeamId>().notNull();
const count = () => integer().notNull();
const companyWeek = () => ({ companyId: companyId(), weekStart: week().notNull() });

const itemCounts = () => ({
  itemCount: count(),
  plans: count(),
  plansDone: count(),
  open: count(),
  problems: count(),
  /** How many are overdue on each day that the week can be looked at, so that midnight needs no write. */
  overdueByDay: integer().array().notNull(),
});

/** Every week of the company up to `lastWeek` has been counted. */
export const talliedCompanies = pgTable("tallied_companies", {
  companyId: companyId().primaryKey(),
  lastWeek: week().notNull(),
});

/** Weeks of a person that must be counted again. It has no key, so that writers never wait for each other. */
export const staleTallies = pgTable(
  "stale_tallies",
  {
    companyId: companyId(),
    userId: userId(),
    firstWeek: week().notNull(),
    /** Null for every later week. */
    lastWeek: week(),
  },
  (table) => [index("stale_tallies_by_company").on(table.companyId)],
);

/** A person's items in a week, apart by where they were written, as that decides who may count them. */
export const itemTallies = pgTable(
  "item_tallies",
  {
    ...companyWeek(),
    userId: userId(),
    teamId: teamId(),
    writtenInPrivate: boolean().notNull(),
    ...itemCounts(),
    /** The first week of the oldest open problem. */
    problemSince: week(),
  },
  (table) => [
    primaryKey({
      name: "item_tallies_pk",
      columns: [table.companyId, table.weekStart, table.userId, table.teamId, table.writtenInPrivate],
    }),
    index("item_tallies_by_team").on(table.teamId, table.weekStart),
    index("item_tallies_by_problem")
      .on(table.companyId, table.weekStart, table.problemSince)
      .where(sql`problem_since is not null`),
  ],
);

/** One row for each person who counts in a week, under the home team that they had then. */
export const personTallies = pgTable(
  "person_tallies",
  {
    ...companyWeek(),
    userId: userId(),
    teamId: teamId(),
    timezone: text().notNull(),
    expected: boolean().notNull(),
    /** Only an expected report counts. */
    submitted: boolean().notNull(),
    happiness: smallint(),
    happinessLastWeek: smallint(),
    /** Whoever can see the team can see all of these items. */
    seenWithTeam: boolean().notNull(),
    ...itemCounts(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.weekStart, table.userId] }),
    index("person_tallies_by_team").on(table.teamId, table.weekStart),
    index("person_tallies_less_happy")
      .on(table.companyId, table.weekStart)
      .where(sql`happiness < happiness_last_week`),
    index("person_tallies_unsubmitted")
      .on(table.companyId, table.weekStart)
      .where(sql`expected and not submitted`),
  ],
);

/** A team's own people, apart by time zone, as that decides which day it is for them. */
export const teamTallies = pgTable(
  "team_tallies",
  {
    ...companyWeek(),
    teamId: teamId(),
    timezone: text().notNull(),
    expected: count(),
    submitted: count(),
    ...itemCounts(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.weekStart, table.teamId, table.timezone] })],
);

/** The stars that a team's own people gave a question. */
export const pulseTallies = pgTable(
  "pulse_tallies",
  {
    ...companyWeek(),
    teamId: teamId(),
    questionId: uuid().$type<QuestionId>().notNull(),
    answers: count(),
    stars: count(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.weekStart, table.teamId, table.questionId] })],
);

/**
 * A hashtag's items in a team are the sum of its rows. Writers append differences, so they never
 * wait for each other, and a job merges the rows.
 */
export const tagTallies = pgTable(
  "tag_tallies",
  {
    companyId: companyId(),
    tag: text().notNull(),
    teamId: teamId(),
    writtenInPrivate: boolean().notNull(),
    itemCount: count(),
    doneCount: count(),
  },
  (table) => [index("tag_tallies_by_tag").on(table.companyId, table.tag)],
);
