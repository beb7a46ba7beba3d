import type { UserId } from "@quarterbeat/domain/ids";
import type { comments } from "@quarterbeat/drizzle/feedbackSchema";

import type { Actor } from "../../access/actor";
import type { StoredItem } from "../item/itemRepository";

export type StoredComment = typeof comments.$inferSelect;

/** `item` is null for a comment about a whole week. */
type CommentActivity = { actor: Actor; comment: StoredComment; item: StoredItem | null };

// Each list holds only active people who can read the comment, and never the actor.
declare module "../../activity" {
  interface Activities {
    commentPosted: CommentActivity & {
      mentionedIds: UserId[];
      /** Those whose questions it answers. */
      answeredIds: UserId[];
      /** The person whose item or week it is, and all who have commented there. */
      participantIds: UserId[];
    };
    /** `mentionedIds` are those whom it did not mention before. */
    commentEdited: CommentActivity & { mentionedIds: UserId[] };
    commentDeleted: CommentActivity;
    commentRestored: CommentActivity;
  }
}
