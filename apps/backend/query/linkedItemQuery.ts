import { instantSchema, weekStartSchema } from "@quarterbeat/contract/fields";
import type { Item } from "@quarterbeat/contract/item";
import type { Page, PageQuery } from "@quarterbeat/contract/page";
import { itemIdSchema } from "@quarterbeat/domain/ids";
import { weekAt } from "@quarterbeat/domain/time/week";
import { items } from "@quarterbeat/drizzle/itemSchema";
import { and, desc, isNull, type SQL, sql } from "drizzle-orm";
import { z } from "zod";

import type { Actor } from "../access/actor";
import { whereVisible } from "../access/audience";
import type { Dependencies } from "../dependencies";
import { mapPage, PAGE_SIZE, readCursor, toPage } from "../lib/paging";
import { selectItems, toItemView } from "./itemQuery";

const cursorSchema = z.tuple([weekStartSchema, instantSchema, itemIdSchema]);

/** The work behind an objective or a hashtag, across people and weeks. */
export function makeLinkedItemQuery({ db, clock }: Dependencies) {
  return {
    /** The latest week first. */
    async list(actor: Actor, link: SQL, { cursor }: PageQuery): Promise<Page<Item>> {
      const { weekStart, createdAt, id } = items;
      const last = readCursor(cursor, cursorSchema);
      const rows = await selectItems(db)
        .where(
          and(
            link,
            isNull(items.deletedAt),
            whereVisible(actor, items),
            last && sql`(${weekStart}, ${createdAt}, ${id}) < ${last}`,
          ),
        )
        .orderBy(desc(weekStart), desc(createdAt), desc(id))
        .limit(PAGE_SIZE + 1);
      const currentWeek = weekAt(clock.now(), actor.timezone);
      const page = toPage(rows, (row) => [row.weekStart, row.createdAt, row.id]);
      return mapPage(page, (row) => toItemView(actor, row, currentWeek));
    },
  };
}
