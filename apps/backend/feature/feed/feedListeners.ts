import { FEED_TOPIC } from "@quarterbeat/contract/feed";
import { newId, uuidSchema } from "@quarterbeat/domain/ids";

import type { Actor } from "../../access/actor";
import type { ActivityListeners } from "../../activity";
import type { Dependencies } from "../../dependencies";
import { makeFeedRepository, type NewEntry } from "./feedRepository";
import { filingOf, makeFollowItems } from "./itemEntries";

type EntryContent = Omit<NewEntry, "id" | "at" | "companyId" | "personId">;

export function makeFeedListeners(dependencies: Dependencies): ActivityListeners {
  const { db, clock, announce } = dependencies;
  const feed = makeFeedRepository(db);

  function addEntry({ companyId, userId }: Actor, entry: EntryContent): Promise<void> {
    return feed.add([{ ...entry, id: newId(uuidSchema), at: clock.now(), companyId, personId: userId }]);
  }

  // Item and like use cases announce FEED_TOPIC themselves.
  return {
    itemsChanged: makeFollowItems(dependencies),

    itemLiked: ({ actor, item }) => addEntry(actor, { ...filingOf(item), kind: "like" }),

    itemUnliked: ({ actor, item }) =>
      feed.remove({ subjectId: item.id, kind: "like", personId: actor.userId }),

    async upvoted({ actor, upvote: { id, teamId, writtenInPrivate, toId } }) {
      const audience = { teamId, writtenInPrivate, userId: toId };
      await addEntry(actor, { ...audience, kind: "upvote", subjectId: id, tags: [] });
      await announce(actor.companyId, [FEED_TOPIC], audience);
    },

    async checkedIn({ actor, audience, before, after }) {
      if (after && !before)
        await addEntry(actor, { ...audience, kind: "checkIn", subjectId: after.id, tags: [] });
      if (before && !after) await feed.take([before.id]);
      await announce(actor.companyId, [FEED_TOPIC], audience);
    },
  };
}
