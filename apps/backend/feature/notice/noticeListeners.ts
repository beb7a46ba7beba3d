import type { UserId } from "@quarterbeat/domain/ids";
import type { NoticeKind } from "@quarterbeat/domain/notice/kinds";
import { difference } from "es-toolkit";

import type { Actor } from "../../access/actor";
import type { ActivityListeners } from "../../activity";
import type { Dependencies } from "../../dependencies";
import type { StoredComment } from "../comment/commentActivity";
import type { StoredItem } from "../item/itemRepository";
import type { ItemChange } from "../item/itemWriter";
import { makeInboxUsecase } from "./inboxUsecase";
import { makeNoticeRepository } from "./noticeRepository";
import { makeNotifier, type News } from "./notifier";
import { makePreferenceRepository } from "./preferenceRepository";

function newsFrom({ companyId, userId }: Actor, kind: NoticeKind): News {
  return { kind, companyId, fromId: userId };
}

function changesItsNotices({ before, after }: ItemChange): boolean {
  const shown = ["text", "teamId", "deletedAt"] as const;
  return (
    before !== null && (before.dueDate !== null || shown.some((field) => before[field] !== after[field]))
  );
}

export function makeNoticeListeners(dependencies: Dependencies): ActivityListeners {
  const { notify, refreshInboxes } = makeNotifier(dependencies);
  const inbox = makeInboxUsecase(dependencies);
  const notices = makeNoticeRepository(dependencies.db);
  const preferences = makePreferenceRepository(dependencies.db);

  /** Each person hears of a comment once, for the first reason that applies to them. */
  async function tellOfComment(
    actor: Actor,
    { id, itemId, weekStart }: StoredComment,
    reasons: [NoticeKind, UserId[]][],
  ): Promise<void> {
    const told: UserId[] = [];
    for (const [kind, userIds] of reasons) {
      await notify({ ...newsFrom(actor, kind), commentId: id, itemId, weekStart }, difference(userIds, told));
      told.push(...userIds);
    }
  }

  async function refreshThoseToldOf(items: StoredItem[]): Promise<void> {
    const [first] = items;
    if (first) await refreshInboxes(first.companyId, await notices.listToldOf(items.map((item) => item.id)));
  }

  function refreshAfterComment({
    comment,
    item,
  }: {
    comment: StoredComment;
    item: StoredItem | null;
  }): Promise<void> {
    return item ? refreshThoseToldOf([item]) : refreshInboxes(comment.companyId, [comment.userId]);
  }

  return {
    commentPosted: ({ actor, comment, mentionedIds, answeredIds, participantIds }) =>
      tellOfComment(actor, comment, [
        ["question", comment.askedId ? [comment.askedId] : []],
        ["answer", answeredIds],
        ["mention", mentionedIds],
        ["comment", participantIds],
      ]),

    async commentEdited(edit) {
      await tellOfComment(edit.actor, edit.comment, [["mention", edit.mentionedIds]]);
      await refreshAfterComment(edit);
    },

    commentDeleted: refreshAfterComment,
    commentRestored: refreshAfterComment,

    itemsChanged: (changes) =>
      refreshThoseToldOf(changes.filter(changesItsNotices).map(({ after }) => after)),

    itemLiked: ({ actor, item }) => notify({ ...newsFrom(actor, "like"), itemId: item.id }, [item.userId]),

    itemUnliked: ({ item }) => refreshInboxes(item.companyId, [item.userId]),

    upvoted: ({ actor, upvote }) =>
      notify({ ...newsFrom(actor, "upvote"), upvoteId: upvote.id }, [upvote.toId]),

    weekReviewed: ({ actor, userId, week }) =>
      notify({ ...newsFrom(actor, "review"), weekStart: week }, [userId]),

    weekSubmitted: ({ actor }) => refreshInboxes(actor.companyId, [actor.userId]),

    messageSent: ({ actor, threadId, toId }) => notify({ ...newsFrom(actor, "oneOnOne"), threadId }, [toId]),

    messagesRead: ({ actor, threadId }) => inbox.markRead(actor, { threadId }),

    async accountDeleted({ userId }) {
      await notices.erase(userId);
      await preferences.erase(userId);
    },
  };
}
