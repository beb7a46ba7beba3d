import type { Person } from "@quarterbeat/contract/fields";
import type { CompanyId, TeamId } from "@quarterbeat/domain/ids";
import type { Instant } from "@quarterbeat/domain/time/instant";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { ANY_TAG, feedEntries, feedStream } from "@quarterbeat/drizzle/feedSchema";
import { and, desc, eq, gt, type SQL, sql } from "drizzle-orm";

import type { Actor } from "../../access/actor";
import { partitionTeamIds, whereVisible } from "../../access/audience";
import { isAnyOf } from "../../infra/database/conditions";
import type { Database } from "../../infra/database/database";
import { bindRows, selectBoundRows } from "../../infra/database/placeholders";
import { PAGE_SIZE } from "../../lib/paging";
import { whereBeyond } from "../../query/byTime";

export type StoredEntry = Omit<typeof feedEntries.$inferSelect, "tag">;
export type NewEntry = StoredEntry & { tags: string[] };
export type ListedEntry = Pick<StoredEntry, "id" | "at" | "kind" | "subjectId"> & { person: Person };
type Selection = { teamIds?: TeamId[]; tag?: string; cursor?: string };

/** Up to this many teams are read one by one. The company's one list would pass over everyone else's entries. */
const FEW_TEAMS = 50;

export function makeFeedRepository(db: Database) {
  const insertMany = db.insert(feedEntries).select(selectBoundRows(feedEntries)).prepare("add_feed_entries");

  function selectNewest(actor: Actor, { tag = ANY_TAG, cursor }: Selection, where: SQL | undefined) {
    return db
      .select()
      .from(feedEntries)
      .where(
        and(
          where,
          eq(feedEntries.tag, tag),
          whereBeyond(cursor, "earlier", feedEntries.at, feedEntries.id),
          // `is true` leaves the choice of index to `where`.
          sql`(${whereVisible(actor, feedEntries)}) is true`,
        ),
      )
      .orderBy(desc(feedEntries.at), desc(feedEntries.id))
      .limit(PAGE_SIZE + 1)
      .as("entry");
  }

  return {
    /** A page and one more of the entries that were placed where the actor can see them. */
    list(actor: Actor, selection: Selection): Promise<ListedEntry[]> {
      const { teamIds } = selection;
      const [visibleTeamIds] = partitionTeamIds(actor);
      const streams = teamIds ?? [actor.companyId, ...visibleTeamIds];
      const [sources, isFromSource] =
        streams.length <= FEW_TEAMS
          ? [streams, sql`${feedStream} = source`]
          : [
              [actor.companyId],
              and(sql`${feedEntries.companyId} = source`, teamIds && isAnyOf(feedEntries.teamId, teamIds)),
            ];
      const entry = selectNewest(actor, selection, isFromSource);
      const { id, at, kind, subjectId, personId } = entry;
      const name = sql<string>`(select ${users.name} from ${users} where ${users.id} = ${personId})`;
      return db
        .select({ id, at, kind, subjectId, person: { id: personId, name } })
        .from(sql`unnest(${sql.param(sources)}::uuid[]) source`)
        .crossJoinLateral(entry)
        .orderBy(desc(at), desc(id))
        .limit(PAGE_SIZE + 1);
    },

    async add(entries: NewEntry[]): Promise<void> {
      const rows = entries.flatMap(({ tags, ...entry }) =>
        [ANY_TAG, ...tags].map((tag) => ({ ...entry, tag })),
      );
      if (rows.length > 0) await insertMany.execute(bindRows(rows));
    },

    /** Removes all entries about these subjects, and gives them. */
    async take(subjectIds: string[]): Promise<StoredEntry[]> {
      if (subjectIds.length === 0) return [];
      const rows = await db.delete(feedEntries).where(isAnyOf(feedEntries.subjectId, subjectIds)).returning();
      return rows.filter((row) => row.tag === ANY_TAG);
    },

    async remove({
      subjectId,
      kind,
      personId,
    }: Pick<StoredEntry, "subjectId" | "kind" | "personId">): Promise<void> {
      await db
        .delete(feedEntries)
        .where(
          and(
            eq(feedEntries.subjectId, subjectId),
            eq(feedEntries.kind, kind),
            eq(feedEntries.personId, personId),
          ),
        );
    },

    countSynced(companyId: CompanyId, since: Instant): Promise<number> {
      return db.$count(
        feedEntries,
        and(
          eq(feedEntries.companyId, companyId),
          eq(feedEntries.tag, ANY_TAG),
          gt(feedEntries.at, since),
          eq(feedEntries.kind, "itemSynced"),
        ),
      );
    },
  };
}
