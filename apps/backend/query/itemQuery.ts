import type { Item } from "@quarterbeat/contract/item";
import type { CompanyId, ItemId, UserId } from "@quarterbeat/domain/ids";
import { dueDateIn, lifeIn, sectionOf } from "@quarterbeat/domain/item/item";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { likes } from "@quarterbeat/drizzle/feedbackSchema";
import { keyResults, objectives } from "@quarterbeat/drizzle/goalSchema";
import { items } from "@quarterbeat/drizzle/itemSchema";
import { categories } from "@quarterbeat/drizzle/reportFormSchema";
import { and, eq, getTableColumns, isNull, type SQL, type SQLWrapper, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import type { Actor } from "../access/actor";
import type { Placement } from "../access/audience";
import { canSee, goalPlacement } from "../access/audience";
import { itemAbilities } from "../access/items";
import type { Database } from "../infra/database/database";
import { makeOpaquePlaceholder } from "../infra/database/placeholders";
import { commentGroupsColumn, countVisibleComments } from "./commentQuery";

const progress = alias(categories, "progress");

type Link = { keyResult: NonNullable<Item["keyResult"]>; audience: Placement };

const goal = goalPlacement(objectives);

// One column rather than two joins, because most items have no key result.
const linkColumn = sql<Link | null>`case when ${items.keyResultId} is not null then (
  select json_build_object(
    'keyResult', json_build_object('title', ${keyResults.title}, 'objectiveId', ${keyResults.objectiveId}),
    'audience', json_build_object(
      'teamId', ${goal.teamId}, 'userId', ${goal.userId}, 'writtenInPrivate', ${goal.writtenInPrivate}))
  from ${keyResults} join ${objectives} on ${objectives.id} = ${keyResults.objectiveId}
  where ${keyResults.id} = ${items.keyResultId}) end`;

/** Items with all that `toItemView` needs. Add the conditions, `whereVisible` among them, and the order. */
export function selectItems(db: Database) {
  return db
    .select({
      ...getTableColumns(items),
      authorName: users.name,
      categoryName: categories.name,
      progressCategoryId: progress.id,
      progressCategoryName: progress.name,
      link: linkColumn,
      likedBy: sql<
        UserId[]
      >`array(select ${likes.userId}::text from ${likes} where ${likes.itemId} = ${items.id})`,
      commentGroups: commentGroupsColumn,
    })
    .from(items)
    .innerJoin(users, eq(users.id, items.userId))
    .innerJoin(categories, eq(categories.id, items.categoryId))
    .innerJoin(progress, and(eq(progress.companyId, items.companyId), sql`${progress.kind} = 'progress'`));
}

export type ItemRow = Awaited<ReturnType<typeof selectItems>>[number];

/** The items that any week from `first` to `last` shows, spelled as the index on them is. */
export function whereShownBetween(first: WeekStart | SQLWrapper, last: WeekStart | SQLWrapper): SQL {
  return sql`(coalesce(${items.lastWeek}, 'infinity') >= ${first} and ${items.weekStart} <= ${last} and ${isNull(items.deletedAt)})`;
}

/** An item as the actor gets it: as it is now, or as it stood in `week`. */
export function toItemView(actor: Actor, row: ItemRow, currentWeek: WeekStart, week?: WeekStart): Item {
  const state = week ? lifeIn(row, week) : row;
  const isUnderProgress = sectionOf(state) === "progress";
  const team = actor.tree.get(row.teamId);
  const { edit, move, removeText } = itemAbilities(actor, row, currentWeek);
  const keyResult = row.link && canSee(actor, row.link.audience) ? row.link.keyResult : null;
  const { commentCount, hasUnansweredQuestion } = countVisibleComments(actor, row.userId, row.commentGroups);
  // Every field is named, because rest and spread on an object this wide cost more than reading it.
  return {
    id: row.id,
    userId: row.userId,
    author: { id: row.userId, name: row.authorName },
    teamId: row.teamId,
    audience: {
      teamName: team?.name ?? "",
      visibility: team && !row.writtenInPrivate ? team.visibility : "private",
    },
    weekStart: row.weekStart,
    lastWeek: state.lastWeek,
    categoryId: isUnderProgress ? row.progressCategoryId : row.categoryId,
    categoryName: isUnderProgress ? row.progressCategoryName : row.categoryName,
    kind: row.kind,
    status: state.status,
    text: row.text,
    tags: row.tags,
    dueDate: week ? dueDateIn(row, week) : row.dueDate,
    keyResultId: keyResult ? row.keyResultId : null,
    keyResult,
    source: row.source,
    externalRef: row.externalRef,
    externalKey: row.externalKey,
    externalUrl: row.externalUrl,
    unassigned: row.unassigned,
    likeCount: row.likedBy.length,
    likedByMe: row.likedBy.includes(actor.userId),
    commentCount,
    hasUnansweredQuestion,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
    // An earlier week shows a finished item as open, and is no place to finish it again.
    can: { edit, move: move && state === row, removeText },
  };
}

export function makeItemQuery(db: Database) {
  const inCompany = eq(items.companyId, sql.placeholder("companyId"));
  const selectOne = selectItems(db)
    .where(and(inCompany, eq(items.id, sql.placeholder("id"))))
    .prepare("item_view");
  const selectForPerson = selectItems(db)
    .where(
      and(
        inCompany,
        eq(items.userId, makeOpaquePlaceholder("userId", "uuid")),
        whereShownBetween(makeOpaquePlaceholder("first", "date"), makeOpaquePlaceholder("last", "date")),
      ),
    )
    .orderBy(items.createdAt, items.id)
    .prepare("items_of_person");

  return {
    /** Deleted items too. */
    async find(companyId: CompanyId, id: ItemId): Promise<ItemRow | undefined> {
      const [row] = await selectOne.execute({ companyId, id });
      return row;
    },

    listForPerson({ companyId, userId }: Actor, first: WeekStart, last: WeekStart): Promise<ItemRow[]> {
      return selectForPerson.execute({ companyId, userId, first, last });
    },
  };
}
