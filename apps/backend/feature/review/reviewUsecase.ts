import { owedTopic } from "@quarterbeat/contract/comment";
import { feedbackTopic, type Review, type ReviewQueue, type WeekReview } from "@quarterbeat/contract/review";
import { teamWeekTopic } from "@quarterbeat/contract/week";
import type { UserId } from "@quarterbeat/domain/ids";
import { type WeekStart, weekAt } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";

import type { Actor } from "../../access/actor";
import { canUpvote } from "../../access/colleagues";
import { makeManagerLookup } from "../../access/managerLookup";
import { canSeeMeasures } from "../../access/people";
import { weekPlacement } from "../../access/weeks";
import type { Dependencies } from "../../dependencies";
import { orNotFound, Refusal } from "../../error";
import { makeOwedQuery } from "../../query/owedQuery";
import { makePairLookup } from "../oneOnOne/pairLookup";
import { makeReviewRepository } from "./reviewRepository";
import { makeGetVisibleWeek, type WeekKey } from "./visibleWeek";

declare module "../../activity" {
  interface Activities {
    weekReviewed: { actor: Actor; userId: UserId; week: WeekStart };
  }
}

export function makeReviewUsecase(dependencies: Dependencies) {
  const { db, transaction, clock, actors, record, announce } = dependencies;
  const reviews = makeReviewRepository(db);
  const owed = makeOwedQuery(db);
  const managers = makeManagerLookup(db, actors);
  const pairs = makePairLookup(dependencies);
  const getVisibleWeek = makeGetVisibleWeek(dependencies);

  const hasBegun = (person: Actor, week: WeekStart): boolean => week <= weekAt(clock.now(), person.timezone);

  async function announceToManagers(person: Actor): Promise<void> {
    for (const { userId } of await managers.listManagers(person))
      await announce(person.companyId, [owedTopic(userId)], { only: [userId] });
  }

  return {
    readQueue: (actor: Actor): Promise<ReviewQueue> => owed.readReviewQueue(actor, clock.now()),

    async read(actor: Actor, week: WeekKey): Promise<WeekReview> {
      const { person } = await getVisibleWeek(actor, week);
      const pair = await pairs.find(actor, person);
      const discuss = canSeeMeasures(actor, person);
      return {
        review: discuss ? await reviews.find(actor.companyId, week) : null,
        oneOnOne: pair,
        can: {
          review: pair?.managerId === actor.userId && hasBegun(person, week.weekStart),
          discuss,
          upvote: canUpvote(actor, person),
        },
      };
    },

    review(actor: Actor, week: WeekKey): Promise<Review> {
      const { companyId } = actor;
      return transaction(async () => {
        const { person, teamId } = await getVisibleWeek(actor, week);
        if (!(await pairs.isManagerOf(actor, person)))
          throw new Refusal("forbidden", t("feedback.errors.notReviewer"));
        if (!hasBegun(person, week.weekStart)) throw new Refusal("week_locked", t("week.errors.notBegun"));
        if (await reviews.add({ ...week, companyId, reviewerId: actor.userId, reviewedAt: clock.now() })) {
          await record("weekReviewed", { actor, userId: week.userId, week: week.weekStart });
          await announce(
            companyId,
            [feedbackTopic(week.userId), teamWeekTopic(teamId)],
            weekPlacement(person, teamId),
          );
          await announceToManagers(person);
        }
        return orNotFound(await reviews.find(companyId, week));
      });
    },

    /** A submitted report waits for review, even if a manager has been through its draft. */
    async request(person: Actor, weekStart: WeekStart): Promise<void> {
      const { companyId, userId } = person;
      if (await reviews.remove(companyId, { userId, weekStart }))
        await announce(companyId, [feedbackTopic(userId)], weekPlacement(person, null));
      await announceToManagers(person);
    },
  };
}

export type ReviewUsecase = ReturnType<typeof makeReviewUsecase>;
