import type { FeedEntry } from "@quarterbeat/contract/feed";
import { type FeedKind, ITEM_ENTRY_KINDS } from "@quarterbeat/domain/feed/kinds";
import { weekAt } from "@quarterbeat/domain/time/week";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { upvotes } from "@quarterbeat/drizzle/feedbackSchema";
import { checkIns } from "@quarterbeat/drizzle/goalSchema";
import { items } from "@quarterbeat/drizzle/itemSchema";
import { and, eq, isNull, ne, not, type SQL, type SQLWrapper } from "drizzle-orm";

import type { Actor } from "../../access/actor";
import { canSee } from "../../access/audience";
import type { Dependencies } from "../../dependencies";
import { isAnyOf } from "../../infra/database/conditions";
import { makeOpaquePlaceholder } from "../../infra/database/placeholders";
import { selectCheckIns, toCheckInView } from "../../query/checkInQuery";
import { selectItems, toItemView } from "../../query/itemQuery";
import { personColumns } from "../../query/personColumns";
import type { ListedEntry } from "./feedRepository";

type Lookup<Row> = { execute(values: { ids: string[] }): Promise<Row[]> };

function isInBoundIds(id: SQLWrapper): SQL {
  return isAnyOf(id, makeOpaquePlaceholder("ids", "uuid[]"));
}

async function load<Row extends { id: string }>(
  lookup: Lookup<Row>,
  entries: ListedEntry[],
  kinds: readonly FeedKind[],
): Promise<Map<string, Row>> {
  const ids = entries.filter((entry) => kinds.includes(entry.kind)).map((entry) => entry.subjectId);
  const rows = ids.length > 0 ? await lookup.execute({ ids }) : [];
  return new Map(rows.map((row) => [row.id, row]));
}

/** Gives entries their subjects as they are now, and drops those whose subject is gone or hidden. */
export function makeShowEntries({
  db,
  clock,
}: Dependencies): (actor: Actor, entries: ListedEntry[]) => Promise<FeedEntry[]> {
  const itemLookup = selectItems(db)
    .where(and(isInBoundIds(items.id), isNull(items.deletedAt), ne(items.text, ""), not(items.unassigned)))
    .prepare("feed_items");
  const checkInLookup = selectCheckIns(db).where(isInBoundIds(checkIns.id)).prepare("feed_check_ins");
  const upvoteLookup = db
    .select({
      id: upvotes.id,
      to: personColumns,
      note: upvotes.note,
      audience: { teamId: upvotes.teamId, writtenInPrivate: upvotes.writtenInPrivate, userId: upvotes.toId },
    })
    .from(upvotes)
    .innerJoin(users, eq(users.id, upvotes.toId))
    .where(isInBoundIds(upvotes.id))
    .prepare("feed_upvotes");

  return async (actor, entries) => {
    const currentWeek = weekAt(clock.now(), actor.timezone);
    const [itemRows, checkInRows, upvoteRows] = await Promise.all([
      load(itemLookup, entries, ITEM_ENTRY_KINDS),
      load(checkInLookup, entries, ["checkIn"]),
      load(upvoteLookup, entries, ["upvote"]),
    ]);

    return entries.flatMap(({ kind, subjectId, ...entry }): FeedEntry[] => {
      if (kind === "upvote") {
        const row = upvoteRows.get(subjectId);
        if (!row || !canSee(actor, row.audience)) return [];
        return [{ ...entry, kind, upvote: { id: row.id, to: row.to, note: row.note } }];
      }
      if (kind === "checkIn") {
        const row = checkInRows.get(subjectId);
        return row && canSee(actor, row.goal) ? [{ ...entry, kind, checkIn: toCheckInView(actor, row) }] : [];
      }
      const row = itemRows.get(subjectId);
      return row && canSee(actor, row) ? [{ ...entry, kind, item: toItemView(actor, row, currentWeek) }] : [];
    });
  };
}
