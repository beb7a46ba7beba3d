import { beginLife } from "@quarterbeat/domain/item/item";
import { extractTags } from "@quarterbeat/domain/item/tags";
import type { Instant } from "@quarterbeat/domain/time/instant";

import type { Membership } from "./account";
import type { Person } from "./fields";
import type { AddItem, Item } from "./item";
import type { Category } from "./week";

type ItemTeam = Omit<Membership["teams"][number], "role">;
type ItemContext = { author: Person; category: Category; team: ItemTeam; at: Instant };

export function getTeamFields(team: ItemTeam): Pick<Item, "teamId" | "audience"> {
  return { teamId: team.id, audience: { teamName: team.name, visibility: team.visibility } };
}

/** Predicts the item that the server will return to the author of `request`. */
export function buildNewItem(request: AddItem, { author, category, team, at }: ItemContext): Item {
  return {
    ...beginLife(category.kind, request.weekStart),
    ...getTeamFields(team),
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
    createdAt: at,
    updatedAt: at,
    can: { edit: true, move: true, removeText: false },
  };
}
