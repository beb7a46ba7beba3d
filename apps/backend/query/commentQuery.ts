import type { Comment } from "@quarterbeat/contract/comment";
import type { Person } from "@quarterbeat/contract/fields";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { comments } from "@quarterbeat/drizzle/feedbackSchema";
import { items } from "@quarterbeat/drizzle/itemSchema";
import { members } from "@quarterbeat/drizzle/organisationSchema";
import { eq, getTableColumns, type SQL, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import { abilitiesOf } from "../access/abilities";
import type { Actor } from "../access/actor";
import { whereVisible } from "../access/audience";
import { whereMeasuresVisible } from "../access/people";
import type { Database } from "../infra/database/database";
import { isOfMember } from "./isOfMember";

const asked = alias(users, "asked");

/** Comments with all that `toCommentView` needs. Add `whereCommentVisible` and the order. */
export function selectComments(db: Database) {
  return db
    .select({
      ...getTableColumns(comments),
      author: { id: users.id, name: users.name },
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
