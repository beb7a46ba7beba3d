import type { ThreadId, UserId } from "@quarterbeat/domain/ids";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import type { upvotes } from "@quarterbeat/drizzle/feedbackSchema";

import type { Actor } from "../../access/actor";
import type { StoredItem } from "../item/itemRepository";

declare module "../../activity" {
  interface Activities {
    itemLiked: { actor: Actor; item: StoredItem };
    itemUnliked: { actor: Actor; item: StoredItem };
    upvoted: { actor: Actor; upvote: typeof upvotes.$inferSelect };
    weekReviewed: { actor: Actor; userId: UserId; week: WeekStart };
    messageSent: { actor: Actor; threadId: ThreadId; toId: UserId; isQuestion: boolean };
    messagesRead: { actor: Actor; threadId: ThreadId };
  }
}
