import type { ItemExportFilter } from "@quarterbeat/contract/export";
import { isDropped } from "@quarterbeat/domain/item/item";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { keyResults, objectives } from "@quarterbeat/drizzle/goalSchema";
import { items } from "@quarterbeat/drizzle/itemSchema";
import { categories } from "@quarterbeat/drizzle/reportFormSchema";
import { t } from "@quarterbeat/i18n";
import { and, eq, getTableColumns, sql } from "drizzle-orm";
import { pick } from "es-toolkit";

import type { Actor } from "../../access/actor";
import { whereVisible } from "../../access/audience";
import { isAnyOf } from "../../infra/database/conditions";
import type { Database } from "../../infra/database/database";
import { encodeCsv } from "../../infra/spreadsheet/csvWriter";
import { whereGoalVisible } from "../../query/goalOwner";
import { whereShownBetween } from "../../query/itemQuery";
import { readInBatches } from "./readInBatches";

function readItems(db: Database, actor: Actor, { firstWeek, lastWeek, teamId, userId }: ItemExportFilter) {
  const whereExported = and(
    whereVisible(actor, items),
    whereShownBetween(firstWeek ?? sql`'-infinity'`, lastWeek ?? sql`'infinity'`),
    teamId && isAnyOf(items.teamId, actor.tree.subtree(teamId)),
    userId && eq(items.userId, userId),
  );
  const visibleKeyResult = db
    .select({ title: keyResults.title })
    .from(keyResults)
    .innerJoin(objectives, eq(objectives.id, keyResults.objectiveId))
    .where(and(eq(keyResults.id, items.keyResultId), whereGoalVisible(actor, objectives)));

  return readInBatches([items.createdAt, items.id], ({ key, whereAfter, order, limit }) =>
    db
      .select({
        ...pick(getTableColumns(items), [
          "weekStart",
          "lastWeek",
          "teamId",
          "kind",
          "status",
          "text",
          "tags",
          "dueDate",
          "source",
          "externalUrl",
        ]),
        key,
        person: users.name,
        category: categories.name,
        keyResult: sql<string | null>`${visibleKeyResult}`,
      })
      .from(items)
      .innerJoin(users, eq(users.id, items.userId))
      .innerJoin(categories, eq(categories.id, items.categoryId))
      .where(and(whereExported, whereAfter))
      .orderBy(order)
      .limit(limit),
  );
}

export function encodeItems(db: Database, actor: Actor, filter: ItemExportFilter): AsyncGenerator<Buffer> {
  async function* generateRecords() {
    for await (const rows of readItems(db, actor, filter)) {
      yield rows.map((row) => ({
        ...row,
        team: actor.tree.get(row.teamId)?.name,
        status: isDropped(row) ? "dropped" : row.status,
        tags: row.tags.map((tag) => `#${tag}`).join(" "),
      }));
    }
  }
  return encodeCsv(t("export.headings.items", { returnObjects: true }), generateRecords());
}
