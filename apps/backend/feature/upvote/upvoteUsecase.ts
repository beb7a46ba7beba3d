import type { Page } from "@quarterbeat/contract/page";
import { feedbackTopic } from "@quarterbeat/contract/review";
import type { GiveUpvote, Upvote, UpvoteFilter } from "@quarterbeat/contract/upvote";
import { takesUpvotes } from "@quarterbeat/domain/feedback/upvote";
import type { UserId } from "@quarterbeat/domain/ids";
import { weekAt } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import { placeIn } from "../../access/audience";
import { canUpvote, knownTeamIds, orHiddenPerson, toPerson } from "../../access/colleagues";
import type { Dependencies } from "../../dependencies";
import { invalidField, orNotFound, Refusal } from "../../error";
import { type Creation, createOnce } from "../../lib/createOnce";
import { toPage } from "../../lib/paging";
import { makeUpvoteRepository, type StoredUpvote } from "./upvoteRepository";

declare module "../../activity" {
  interface Activities {
    upvoted: { actor: Actor; upvote: StoredUpvote };
  }
}

export function makeUpvoteUsecase({ db, transaction, clock, actors, record, announce }: Dependencies) {
  const upvotes = makeUpvoteRepository(db);

  async function getReceiver(actor: Actor, userId: UserId): Promise<Actor> {
    return orHiddenPerson(actor, await actors.find(actor.companyId, userId));
  }

  async function write(actor: Actor, input: GiveUpvote): Promise<StoredUpvote | undefined> {
    if (input.toId === actor.userId) throw invalidField("toId", t("feedback.errors.upvoteSelf"));
    const person = await getReceiver(actor, input.toId);
    if (!canUpvote(actor, person))
      throw invalidField("toId", t("feedback.errors.hasLeft", { name: person.name }));
    const createdAt = clock.now();
    if (!takesUpvotes(input.weekStart, weekAt(createdAt, actor.timezone)))
      throw new Refusal("week_locked", t("feedback.errors.upvoteClosed"));

    const { companyId, userId: fromId } = actor;
    const placement = placeIn(actor, orNotFound(knownTeamIds(actor, person)[0]));
    const upvote = await upvotes.add({
      ...input,
      ...placement,
      companyId,
      fromId,
      note: input.note || null,
      createdAt,
    });
    if (!upvote) {
      if (await upvotes.find(input.id)) return undefined;
      throw new Refusal("conflict", t("feedback.errors.upvotedAlready", { name: person.name }));
    }
    await record("upvoted", { actor, upvote });
    await announce(companyId, [feedbackTopic(upvote.toId)], { ...placement, userId: upvote.toId });
    return upvote;
  }

  return {
    async list(actor: Actor, filter: UpvoteFilter): Promise<Page<Upvote>> {
      await getReceiver(actor, filter.toId);
      return toPage(await upvotes.list(actor, filter), ({ createdAt, id }) => [createdAt, id]);
    },

    give(actor: Actor, input: GiveUpvote): Promise<Creation<Upvote>> {
      assertCan(actor, "write");
      return transaction(async () => {
        const creation = await createOnce({
          find: () => upvotes.find(input.id),
          isOwn: (upvote) => upvote.fromId === actor.userId && upvote.companyId === actor.companyId,
          create: () => write(actor, input),
        });
        const { companyId, teamId, writtenInPrivate, ...upvote } = creation.record;
        return { ...creation, record: { ...upvote, from: toPerson(actor) } };
      });
    },
  };
}

export type UpvoteUsecase = ReturnType<typeof makeUpvoteUsecase>;
