import type { TagWork } from "@quarterbeat/contract/tag";
import { ratio } from "@quarterbeat/domain/item/measures";
import { items } from "@quarterbeat/drizzle/itemSchema";
import { tagTallies } from "@quarterbeat/drizzle/tallySchema";
import { and, eq, inArray, isNull, not, type SQL, sql } from "drizzle-orm";

import type { Actor } from "../../access/actor";
import { whereVisible } from "../../access/audience";
import type { Database } from "../../infra/database/database";
import { total } from "../../query/itemCounts";

/** Spelled as the index on tags is. */
export function whereTagged(tag: string): SQL {
  return sql`(${items.tags} <> '{}' and ${items.tags} @> array[${tag}]::text[])`;
}

/** Counts only the items that the actor can see, so that a number tells nothing of a private team. */
export async function loadTagWork(
  db: Database,
  actor: Actor,
  tags: string[],
): Promise<(tag: string) => TagWork> {
  const withoutAuthor = { userId: sql`null::uuid` };
  const teamCounts = await db
    .select({
      tag: tagTallies.tag,
      itemCount: total(tagTallies.itemCount),
      doneCount: total(tagTallies.doneCount),
    })
    .from(tagTallies)
    .where(and(inArray(tagTallies.tag, tags), whereVisible(actor, { ...tagTallies, ...withoutAuthor })))
    .groupBy(tagTallies.tag);
  // An author also sees their own items in teams that are hidden from them.
  const ownItems = await db
    .select({ tags: items.tags, status: items.status })
    .from(items)
    .where(
      and(
        eq(items.companyId, actor.companyId),
        eq(items.userId, actor.userId),
        isNull(items.deletedAt),
        not(whereVisible(actor, { ...items, ...withoutAuthor })),
      ),
    );

  return (tag) => {
    const inTeams = teamCounts.find((counts) => counts.tag === tag);
    const ownTagged = ownItems.filter((item) => item.tags.includes(tag));
    const itemCount = (inTeams?.itemCount ?? 0) + ownTagged.length;
    const doneCount = (inTeams?.doneCount ?? 0) + ownTagged.filter(({ status }) => status === "done").length;
    return { tag, itemCount, doneCount, progress: ratio(doneCount, itemCount) };
  };
}
