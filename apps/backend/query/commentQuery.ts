import type { Comment } from "@quarterbeat/contract/comment";
import type { Person } from "@quarterbeat/contract/fields";
import type { Item } from "@quarterbeat/contract/item";
import type { UserId } from "@quarterbeat/domain/ids";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { comments } from "@quarterbeat/drizzle/feedbackSchema";
import { items } from "@quarterbeat/drizzle/itemSchema";
import { members } from "@quarterbeat/drizzle/organisationSchema";
import { eq, getTableColumns, type SQL, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { sumBy } from "es-toolkit";

import { abilitiesOf } from "../access/abilities";
import type { Actor } from "../access/actor";
import { canSee, type Placement, whereVisible } from "../access/audience";
import { whereMeasuresVisible } from "../access/people";
import type { Database } from "../infra/database/database";
import { isOfMember } from "./isOfMember";
import { personColumns } from "./personColumns";

const asked = alias(users, "asked");

/** Comments with all that `toCommentView` needs. Add `whereCommentVisible` and the order. */
export function selectComments(db: Database) {
  return db
    .select({
      ...getTableColumns(comments),
      author: personColumns,
      asked: { id: asked.id, name: asked.name },
      itemText: items.text,
      mentions: sql<Person[]>`(
        select coalesce(json_agg(json_build_object('id', named.id, 'name', named.name)), '[]')
        from ${users} named where named.id = any(${comments.mentionIds}))`,
    })
    .from(comments)
    .innerJoin(users, eq(users.id, comments.authorId))
    .leftJoin(asked, eq(asked.id, comments.askedId))
    .leftJoin(items, eq(items.id, comments.itemId));
}

export type CommentRow = Awaited<ReturnType<typeof selectComments>>[number];

/**
 * For a query that left-joins `items`. An item's comments go to its readers, and a week's to the
 * person, their managers and admins. What was said in a private team stays in it.
 */
export function whereCommentVisible(actor: Actor): SQL {
  const inItsTeam = whereVisible(actor, comments);
  return sql`(${comments.deletedAt} is null and case
    when ${comments.itemId} is null then ${inItsTeam} and exists (
      select from ${members} where ${isOfMember(comments)} and ${whereMeasuresVisible(actor, members)})
    else ${items.deletedAt} is null and ${whereVisible(actor, items)}
      and (not ${comments.writtenInPrivate} or ${inItsTeam}) end)`;
}

export function toCommentView(actor: Actor, row: CommentRow): Comment {
  const { companyId, teamId, writtenInPrivate, mentionIds, askedId, deletedAt, itemText, ...comment } = row;
  const { write, administer } = abilitiesOf(actor);
  const isAuthor = write && comment.authorId === actor.userId;
  return { ...comment, can: { edit: isAuthor, delete: isAuthor || administer } };
}

type CommentGroup = Omit<Placement, "userId"> & { count: number; hasUnansweredQuestion: boolean };

const itemComments = sql`from ${comments} where ${comments.itemId} = ${items.id} and ${comments.deletedAt} is null`;

/**
 * A column for a query on `items`. Grouping by audience keeps the statement independent of the viewer.
 * Most items have no comments, and skip the grouping. With `not exists`, the planner may read every comment.
 */
export const commentGroupsColumn = sql<
  CommentGroup[]
>`case when (select 1 ${itemComments} limit 1) is null then '[]' else (
  select json_agg(comment_group) from (
    select ${comments.teamId} as "teamId", ${comments.writtenInPrivate} as "writtenInPrivate", count(*),
      bool_or(${comments.isQuestion} and not ${comments.answered}) as "hasUnansweredQuestion"
    ${itemComments} group by 1, 2) comment_group) end`;

/** Applies the rule of `whereCommentVisible` to the groups of an item that `actor` can see. */
export function countVisibleComments(
  actor: Actor,
  itemAuthorId: UserId,
  groups: CommentGroup[],
): Pick<Item, "commentCount" | "hasUnansweredQuestion"> {
  const visibleGroups = groups.filter(
    (group) => !group.writtenInPrivate || canSee(actor, { ...group, userId: itemAuthorId }),
  );
  return {
    commentCount: sumBy(visibleGroups, (group) => group.count),
    hasUnansweredQuestion: visibleGroups.some((group) => group.hasUnansweredQuestion),
  };
}
