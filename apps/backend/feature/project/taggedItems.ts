import type { TagWork } from "@quarterbeat/contract/tag";
import { ratio } from "@quarterbeat/domain/item/measures";
import { items } from "@quarterbeat/drizzle/itemSchema";
import { type SQL, type SQLWrapper, sql } from "drizzle-orm";

import type { Actor } from "../../access/actor";
import { whereVisible } from "../../access/audience";

export type TagCounts = Pick<TagWork, "itemCount" | "doneCount">;

/** Spelled as the index on tags is. */
export function whereTagged(tag: string | SQLWrapper): SQL {
  return sql`(${items.tags} <> '{}' and ${items.tags} @> array[${tag}]::text[])`;
}

/** Counts only the items that the actor can see, so that a number tells nothing of a private team. */
export function selectTagCounts(actor: Actor, tag: string | SQLWrapper): SQL<TagCounts> {
  return sql<TagCounts>`(
    select json_build_object('itemCount', count(*), 'doneCount', count(*) filter (where items.status = 'done'))
    from ${items} where ${whereTagged(tag)} and items.deleted_at is null and ${whereVisible(actor, items)})`;
}

export function toTagWork(tag: string, counts: TagCounts): TagWork {
  return { tag, ...counts, progress: ratio(counts.doneCount, counts.itemCount) };
}
