import type { Period } from "@quarterbeat/contract/personPage";
import type { UserId } from "@quarterbeat/domain/ids";
import type { Dated } from "@quarterbeat/domain/item/item";
import type { MeasuredItem } from "@quarterbeat/domain/item/measures";
import { likes } from "@quarterbeat/drizzle/feedbackSchema";
import { items } from "@quarterbeat/drizzle/itemSchema";
import { and, count, eq } from "drizzle-orm";

import type { Actor } from "../../access/actor";
import { whereVisible } from "../../access/audience";
import type { Database } from "../../infra/database/database";
import { whereShownBetween } from "../../query/itemQuery";

export type CountedItem = MeasuredItem & Dated & { likeCount: number };

export function makePersonPageRepository(db: Database) {
  return {
    /** What the measures need of the person's items, as far as the actor can see them. */
    listItems(actor: Actor, userId: UserId, { first, last }: Period): Promise<CountedItem[]> {
      const { kind, status, weekStart, lastWeek, dueDate, earlierDueDates, unassigned } = items;
      return db
        .select({
          kind,
          status,
          weekStart,
          lastWeek,
          dueDate,
          earlierDueDates,
          unassigned,
          likeCount: count(likes.userId),
        })
        .from(items)
        .leftJoin(likes, eq(likes.itemId, items.id))
        .where(and(eq(items.userId, userId), whereShownBetween(first, last), whereVisible(actor, items)))
        .groupBy(items.id);
    },
  };
}
