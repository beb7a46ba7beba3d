import { FEED_KINDS } from "@quarterbeat/domain/feed/kinds";
import { sql } from "drizzle-orm";
import { boolean, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { userRef } from "./accountSchema";
import { instant } from "./columns";
import { companyRef, teamRef } from "./organisationSchema";

/** The `tag` of the row that every entry has. */
export const ANY_TAG = "";

/** Each team has a stream of entries, and the company one for those of no team. */
export const feedStream = sql`coalesce(team_id, company_id)`;

/**
 * An index of what happened, without words: a reader gets the subject as it is now. An entry has
 * a further row for each of its subject's tags, so that every filter reads in order from an index.
 */
export const feedEntries = pgTable(
  "feed_entries",
  {
    id: uuid().notNull(),
    companyId: companyRef(),
    tag: text().notNull(),
    at: instant().notNull(),
    kind: text({ enum: FEED_KINDS }).notNull(),
    /** Who did it. */
    personId: userRef().notNull(),
    /** The item, upvote or check-in, followed by its placement. */
    subjectId: uuid().notNull(),
    teamId: teamRef(),
    userId: userRef(),
    writtenInPrivate: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.tag, table.at, table.id] }),
    index("feed_entries_by_stream").on(feedStream, table.tag, table.at, table.id),
    index("feed_entries_by_subject").on(table.subjectId),
  ],
);
