import { teamWeekTopic, weekTopic } from "@quarterbeat/contract/week";
import { type Report, toReport } from "@quarterbeat/domain/report/report";
import { type Instant, timeOfTap } from "@quarterbeat/domain/time/instant";
import { type WeekStart, weekAt } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import { weekPlacement } from "../../access/weeks";
import type { Dependencies } from "../../dependencies";
import { orNotFound, Refusal } from "../../error";
import { makeWeekRepository } from "./weekRepository";

declare module "../../activity" {
  interface Activities {
    weekSubmitted: { actor: Actor; week: WeekStart };
  }
}

export function makeSubmitUsecase({ db, transaction, clock, record, announce }: Dependencies) {
  const weeks = makeWeekRepository(db);

  return {
    /** `at` is the time of the tap, so that a Friday without a network is not late on Monday. */
    async submit(actor: Actor, week: WeekStart, at?: Instant): Promise<Report> {
      assertCan(actor, "write");
      const { companyId, userId, timezone } = actor;
      const now = clock.now();
      const submittedAt = timeOfTap(at, now);
      const tappedIn = weekAt(submittedAt, timezone);
      if (tappedIn < week) throw new Refusal("week_locked", t("week.errors.notBegun"));

      return transaction(async () => {
        const isFirst = await weeks.addSubmission({
          companyId,
          userId,
          weekStart: week,
          submittedAt,
          late: tappedIn > week,
        });
        const facts = orNotFound((await weeks.listFacts(actor, [week]))[0]);
        if (isFirst) {
          await record("weekSubmitted", { actor, week });
          const teamTopics = facts.teamId ? [teamWeekTopic(facts.teamId)] : [];
          await announce(companyId, [weekTopic(userId), ...teamTopics], weekPlacement(actor, facts.teamId));
        }
        return toReport(facts, weekAt(now, timezone));
      });
    },
  };
}

export type SubmitUsecase = ReturnType<typeof makeSubmitUsecase>;
