import { type Comment, type EditComment, owedTopic, type PostComment } from "@quarterbeat/contract/comment";
import type { Person } from "@quarterbeat/contract/fields";
import type { Page, PageQuery } from "@quarterbeat/contract/page";
import { personAsked } from "@quarterbeat/domain/feedback/mentions";
import type { CommentId, UserId } from "@quarterbeat/domain/ids";
import { mention } from "@quarterbeat/domain/organisation/audit";
import { t } from "@quarterbeat/i18n";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import { canSee } from "../../access/audience";
import { toPerson } from "../../access/colleagues";
import type { Dependencies } from "../../dependencies";
import { orNotFound, Refusal } from "../../error";
import { type Creation, createOnce } from "../../lib/createOnce";
import { toPage } from "../../lib/paging";
import { toCommentView } from "../../query/commentQuery";
import type { StoredComment } from "./commentActivity";
import { makeCommentReaders } from "./commentReaders";
import { makeCommentRepository } from "./commentRepository";
import type { Conversation, Conversations } from "./conversation";

const idsOf = (people: Person[]): UserId[] => people.map(({ id }) => id);

export function makeCommentUsecase(dependencies: Dependencies, conversations: Conversations) {
  const { db, transaction, clock, actors, record, announce } = dependencies;
  const comments = makeCommentRepository(db);
  const readers = makeCommentReaders(dependencies);

  async function show(actor: Actor, id: CommentId): Promise<Comment> {
    return toCommentView(actor, orNotFound(await comments.findRow(id)));
  }

  async function getAllowed(
    actor: Actor,
    id: CommentId,
    action: keyof Comment["can"],
  ): Promise<StoredComment> {
    const row = orNotFound(await comments.findRow(id, actor));
    assertCan(actor, "write");
    if (!toCommentView(actor, row).can[action]) throw new Refusal("forbidden", t("feedback.errors.notYours"));
    return row;
  }

  /** Follows every change. Gives the authors of the questions that it has answered. */
  async function settle(conversation: Conversation, comment: StoredComment): Promise<UserId[]> {
    const changed = await comments.settleQuestionsBeside(comment);
    const askedIds = [...new Set([comment, ...changed].flatMap(({ askedId }) => askedId ?? []))];
    if (askedIds.length > 0) await announce(comment.companyId, askedIds.map(owedTopic), { only: askedIds });
    await conversation.announce();
    return changed.filter(({ answered }) => answered).map(({ authorId }) => authorId);
  }

  async function write(
    actor: Actor,
    conversation: Conversation,
    input: PostComment,
  ): Promise<StoredComment | undefined> {
    const { subject, item, teamId, writtenInPrivate } = conversation;
    const { companyId, userId: authorId } = actor;
    const mentions = await readers.mentionedIn(actor, conversation, input);
    const owner = input.isQuestion && (await actors.find(companyId, subject.userId));
    const comment = await comments.add({
      ...input,
      ...subject,
      teamId,
      writtenInPrivate,
      companyId,
      authorId,
      mentionIds: idsOf(mentions),
      askedId: owner ? personAsked({ text: input.text, authorId, mentions }, toPerson(owner))?.id : null,
      createdAt: clock.now(),
    });
    if (!comment) return undefined;
    const askerIds = await settle(conversation, comment);
    const involvedIds = [subject.userId, ...(await comments.listAuthorIdsBeside(comment))];
    const participantIds = idsOf(await readers.among(actor, conversation, involvedIds));
    const answeredIds = participantIds.filter((id) => askerIds.includes(id));
    await record("commentPosted", {
      actor,
      comment,
      item,
      mentionedIds: comment.mentionIds,
      answeredIds,
      participantIds,
    });
    return comment;
  }

  async function change(
    conversation: Conversation,
    id: CommentId,
    changes: Partial<StoredComment>,
  ): Promise<StoredComment> {
    const comment = orNotFound(await comments.change(id, changes));
    await settle(conversation, comment);
    return comment;
  }

  return {
    suggestMentions: readers.suggest,

    async list(actor: Actor, { subject }: Conversation, { cursor }: PageQuery): Promise<Page<Comment>> {
      const rows = await comments.list(actor, subject, cursor);
      return toPage(
        rows.map((row) => toCommentView(actor, row)),
        ({ createdAt, id }) => [createdAt, id],
      );
    },

    /** Comments stay open after their week has locked. */
    post(actor: Actor, conversation: Conversation, input: PostComment): Promise<Creation<Comment>> {
      assertCan(actor, "write");
      return transaction(async () => {
        const { isNew } = await createOnce({
          find: () => comments.find(input.id),
          isOwn: ({ authorId, companyId }) => authorId === actor.userId && companyId === actor.companyId,
          create: () => write(actor, conversation, input),
        });
        return { record: await show(actor, input.id), isNew };
      });
    },

    edit(actor: Actor, id: CommentId, { text, mentionIds = [] }: EditComment): Promise<Comment> {
      return transaction(async () => {
        const before = await getAllowed(actor, id, "edit");
        const conversation = await conversations.about(actor, before);
        const isReader = (person: Actor): boolean =>
          conversation.isReader(person) && (!before.writtenInPrivate || canSee(person, before));
        const mentionInput = { text, mentionIds: [...mentionIds, ...before.mentionIds] };
        const mentions = await readers.mentionedIn(actor, { ...conversation, isReader }, mentionInput);
        const becomesPrivate =
          text !== before.text && conversation.writtenInPrivate && !before.writtenInPrivate;
        const comment = await change(conversation, id, {
          ...(becomesPrivate && { teamId: conversation.teamId, writtenInPrivate: true }),
          text,
          mentionIds: idsOf(mentions),
          editedAt: clock.now(),
        });
        const mentionedIds = comment.mentionIds.filter((userId) => !before.mentionIds.includes(userId));
        await record("commentEdited", { actor, comment, item: conversation.item, mentionedIds });
        return show(actor, id);
      });
    },

    /** An author can undo it. What an admin deletes is erased. */
    remove(actor: Actor, id: CommentId): Promise<void> {
      return transaction(async () => {
        const earlier = await comments.find(id);
        const isOwn = earlier?.authorId === actor.userId;
        if (isOwn && earlier.deletedAt) return;
        const conversation = await conversations.about(actor, await getAllowed(actor, id, "delete"));
        const comment = await change(conversation, id, {
          deletedAt: clock.now(),
          ...(!isOwn && { text: "" }),
        });
        await record("commentDeleted", { actor, comment, item: conversation.item });
        if (isOwn) return;
        const text = t("feedback.audit.commentErased", { person: mention(comment.authorId) });
        await record("audited", { actor, area: "privacy", text });
      });
    },

    restore(actor: Actor, id: CommentId): Promise<Comment> {
      return transaction(async () => {
        const found = await comments.find(id);
        const isOwn = found?.authorId === actor.userId && found.companyId === actor.companyId;
        const conversation = await conversations.about(
          actor,
          orNotFound(isOwn && found.text !== "" && found),
        );
        assertCan(actor, "write");
        const comment = await change(conversation, id, { deletedAt: null });
        await record("commentRestored", { actor, comment, item: conversation.item });
        return show(actor, id);
      });
    },
  };
}

export type CommentUsecase = ReturnType<typeof makeCommentUsecase>;
