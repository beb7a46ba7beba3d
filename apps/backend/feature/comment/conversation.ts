import type { CommentSubject } from "@quarterbeat/contract/comment";
import { getReactionTopics } from "@quarterbeat/contract/feed";
import { feedbackTopic } from "@quarterbeat/contract/review";
import type { ItemId, TeamId } from "@quarterbeat/domain/ids";
import { t } from "@quarterbeat/i18n";

import type { Actor } from "../../access/actor";
import { canSee, isPrivateEdit, placeIn } from "../../access/audience";
import { requireVisibleItem } from "../../access/items";
import { makeManagerLookup } from "../../access/managerLookup";
import { canSeeMeasures } from "../../access/people";
import { weekPlacement } from "../../access/weeks";
import type { Dependencies } from "../../dependencies";
import { orNotFound, Refusal } from "../../error";
import { makeItemRepository, type StoredItem } from "../item/itemRepository";
import { makeGetVisibleWeek, type WeekKey } from "../review/visibleWeek";

/** The place where comments gather: under an item, or under a person's week. */
export type Conversation = {
  subject: CommentSubject;
  item: StoredItem | null;
  teamId: TeamId;
  /** Whether text written now stays in the team: the team is private, or the item is. */
  writtenInPrivate: boolean;
  isReader(person: Actor): boolean;
  /** Tells its readers' apps that it has changed. */
  announce(): Promise<void>;
};

/** Finds a conversation that the actor may read. */
export function makeConversations(dependencies: Dependencies) {
  const { db, actors, announce } = dependencies;
  const items = makeItemRepository(db);
  const managers = makeManagerLookup(db, actors);
  const getVisibleWeek = makeGetVisibleWeek(dependencies);

  async function aboutItem(actor: Actor, itemId: ItemId): Promise<Conversation> {
    const item = requireVisibleItem(actor, await items.find(itemId));
    return {
      subject: { userId: item.userId, itemId, weekStart: null },
      item,
      teamId: item.teamId,
      writtenInPrivate: isPrivateEdit(actor, item),
      isReader: (other) => canSee(other, item),
      announce: () => announce(item.companyId, getReactionTopics(item), item),
    };
  }

  async function aboutWeek(actor: Actor, { userId, weekStart }: WeekKey): Promise<Conversation> {
    const { person, teamId } = await getVisibleWeek(actor, { userId, weekStart });
    const isReader = (other: Actor): boolean =>
      canSeeMeasures(other, person) && canSee(other, weekPlacement(person, teamId));
    if (!isReader(actor)) throw new Refusal("forbidden", t("feedback.errors.notYourWeek"));
    return {
      subject: { userId, itemId: null, weekStart },
      item: null,
      ...placeIn(actor, teamId),
      isReader,
      async announce() {
        const readers = [person, ...(await managers.listOverseers(person))].filter(isReader);
        await announce(actor.companyId, [feedbackTopic(userId)], {
          only: readers.map((reader) => reader.userId),
        });
      },
    };
  }

  return {
    aboutItem,
    aboutWeek,
    about: (actor: Actor, { userId, itemId, weekStart }: CommentSubject): Promise<Conversation> =>
      weekStart ? aboutWeek(actor, { userId, weekStart }) : aboutItem(actor, orNotFound(itemId)),
  };
}

export type Conversations = ReturnType<typeof makeConversations>;
