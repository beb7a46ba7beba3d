import type { Membership, User } from "@quarterbeat/contract/account";
import type { AddItem, Item } from "@quarterbeat/contract/item";
import type { Category } from "@quarterbeat/contract/week";
import { beginLife } from "@quarterbeat/domain/item/item";
import { extractTags } from "@quarterbeat/domain/item/tags";

import { now } from "../../session/clock";

export type OwnTeam = Membership["teams"][number];

export function placedIn(team: OwnTeam): Pick<Item, "teamId" | "audience"> {
  return { teamId: team.id, audience: { teamName: team.name, visibility: team.visibility } };
}

/** A new item as the server will describe it, to show until it has. */
export function draftItem(request: AddItem, author: User, category: Category, team: OwnTeam): Item {
  return {
    ...beginLife(category.kind, request.weekStart),
    ...placedIn(team),
    id: request.id,
    userId: author.id,
    author: { id: author.id, name: author.name },
    categoryId: category.id,
    categoryName: category.name,
    text: request.text,
    tags: extractTags(request.text),
    dueDate: request.dueDate ?? null,
    keyResultId: null,
    keyResult: null,
    source: "app",
    externalRef: null,
    externalKey: null,
    externalUrl: null,
    unassigned: false,
    likeCount: 0,
    likedByMe: false,
    commentCount: 0,
    hasUnansweredQuestion: false,
    createdAt: now(),
    updatedAt: now(),
    can: { edit: true, move: true, removeText: false },
  };
}
