import { FEED_TOPIC } from "@quarterbeat/contract/feed";
import { newId, uuidSchema } from "@quarterbeat/domain/ids";

import type { Actor } from "../../access/actor";
import type { ActivityListeners } from "../../activity";
import type { Dependencies } from "../../dependencies";
import { makeFeedRepository, type NewEntry } from "./feedRepository";
import { filingOf, makeFollowItems } from "./itemEntries";

export function makeFeedListeners(dependencies: Dependencies): ActivityListeners {
  const { db, clock, announce } = dependencies;
  const feed = makeFeedRepository(db);

  async function post(
    { companyId, userId }: Actor,
    entry: Omit<NewEntry, "id" | "at" | "companyId" | "personId">,
  ): Promise<void> {
    await feed.add([{ ...entry, id: newId(uuidSchema), at: clock.now(), companyId, personId: userId }]);
    await announce(companyId, [FEED_TOPIC], entry);
  }

  return {
    itemsChanged: makeFollowItems(dependencies),

    itemLiked: ({ actor, item }) => post(actor, { ...filingOf(item), kind: "like" }),

    async itemUnliked({ actor, item }) {
      await feed.remove({ subjectId: item.id, kind: "like", personId: actor.userId });
      await announce(actor.companyId, [FEED_TOPIC], item);
    },

    upvoted: ({ actor, upvote: { id, teamId, writtenInPrivate, toId } }) =>
      post(actor, { kind: "upvote", subjectId: id, teamId, writtenInPrivate, userId: toId, tags: [] }),

    async checkedIn({ actor, audience, before, after }) {
      if (after && !before)
        return post(actor, { ...audience, kind: "checkIn", subjectId: after.id, tags: [] });
      if (before && !after) await feed.take([before.id]);
      await announce(actor.companyId, [FEED_TOPIC], audience);
    },
  };
}
