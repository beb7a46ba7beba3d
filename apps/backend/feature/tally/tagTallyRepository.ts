import type { CompanyId } from "@quarterbeat/domain/ids";
import { items } from "@quarterbeat/drizzle/itemSchema";
import { tagTallies } from "@quarterbeat/drizzle/tallySchema";
import { eq, sql } from "drizzle-orm";
import { isEqual } from "es-toolkit";

import type { Database } from "../../infra/database/database";
import { bindRows, selectBoundRows } from "../../infra/database/placeholders";
import type { StoredItem } from "../item/itemRepository";
import type { ItemChange } from "../item/itemWriter";

type TagTally = typeof tagTallies.$inferSelect;

function toTallies(item: StoredItem | null, sign: 1 | -1): TagTally[] {
  if (!item || item.deletedAt) return [];
  const { companyId, teamId, writtenInPrivate } = item;
  const doneCount = item.status === "done" ? sign : 0;
  return item.tags.map((tag) => ({ companyId, tag, teamId, writtenInPrivate, itemCount: sign, doneCount }));
}

function toDeltas({ before, after }: ItemChange): TagTally[] {
  const added = toTallies(after, 1);
  return isEqual(toTallies(before, 1), added) ? [] : [...toTallies(before, -1), ...added];
}

export function makeTagTallyRepository(db: Database) {
  const insertDeltas = db.insert(tagTallies).select(selectBoundRows(tagTallies)).prepare("add_tag_tallies");

  return {
    async recordChanges(changes: ItemChange[]): Promise<void> {
      const deltas = changes.flatMap(toDeltas);
      if (deltas.length > 0) await insertDeltas.execute(bindRows(deltas));
    },

    /** Replaces the rows of each tag and team with their sum. */
    async compactRows(): Promise<void> {
      const key = sql`company_id, tag, team_id, written_in_private`;
      await db.execute(sql`
        with removed as (
          delete from ${tagTallies}
          where (${key}) in (select ${key} from ${tagTallies} group by ${key} having count(*) > 1) returning *)
        insert into ${tagTallies} (${key}, item_count, done_count)
        select ${key}, sum(item_count), sum(done_count) from removed group by ${key}`);
    },

    /** For a company whose items nobody is changing. */
    async rebuildRows(companyId: CompanyId): Promise<void> {
      await db.delete(tagTallies).where(eq(tagTallies.companyId, companyId));
      await db.insert(tagTallies).select(sql`
        select ${items.companyId}, tag, ${items.teamId}, ${items.writtenInPrivate},
          count(*), count(*) filter (where ${items.status} = 'done')
        from ${items}, unnest(${items.tags}) tag
        where ${items.companyId} = ${companyId} and ${items.deletedAt} is null
        group by 1, 2, 3, 4`);
    },
  };
}
