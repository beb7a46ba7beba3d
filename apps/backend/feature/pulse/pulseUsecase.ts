import { type AnswerPulse, type PulseAnswer, teamPulseTopic } from "@quarterbeat/contract/pulse";
import { weekTopic } from "@quarterbeat/contract/week";
import type { QuestionId } from "@quarterbeat/domain/ids";
import { timeOfTap } from "@quarterbeat/domain/time/instant";
import { type WeekStart, weekAt } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import { makeManagerLookup } from "../../access/managerLookup";
import { isOnFormOf } from "../../access/reportForm";
import type { Dependencies } from "../../dependencies";
import { invalidField, orNotFound, Refusal } from "../../error";
import { makeReportFormRepository, type StoredQuestion } from "../reportForm/reportFormRepository";
import { makePulseRepository } from "./pulseRepository";

declare module "../../activity" {
  interface Activities {
    pulseAnswered: { actor: Actor; week: WeekStart; question: StoredQuestion };
  }
}

function readAnswer(
  question: StoredQuestion,
  { stars, answer }: AnswerPulse,
): Pick<PulseAnswer, "stars" | "answer"> {
  if (question.kind === "stars") {
    if (stars === undefined) throw invalidField("stars", t("pulse.errors.stars"));
    return { stars, answer: null };
  }
  if (answer === undefined) throw invalidField("answer", t("errors.field.required"));
  return { stars: null, answer: answer || null };
}

export function makePulseUsecase(dependencies: Dependencies) {
  const { db, transaction, clock, actors, record, announce } = dependencies;
  const pulse = makePulseRepository(db);
  const reportForm = makeReportFormRepository(db);
  const managers = makeManagerLookup(db, actors);

  return {
    async answer(
      actor: Actor,
      week: WeekStart,
      questionId: QuestionId,
      input: AnswerPulse,
    ): Promise<PulseAnswer> {
      assertCan(actor, "write");
      const { companyId, userId, homeTeamId } = actor;
      const found = await reportForm.findQuestion(companyId, questionId);
      const question = orNotFound(found?.active && isOnFormOf(actor, found) && found);
      const { stars, answer } = readAnswer(question, input);
      const answeredAt = timeOfTap(input.at, clock.now());
      if (weekAt(answeredAt, actor.timezone) !== week)
        throw new Refusal("week_locked", t("pulse.errors.closed"));

      await transaction(async () => {
        await pulse.save({ companyId, userId, questionId, weekStart: week, stars, text: answer, answeredAt });
        await record("pulseAnswered", { actor, week, question });
        // Teammates are not told: the moment at which the average moves would give the answer away.
        const only = [actor, ...(await managers.listOverseers(actor))].map((reader) => reader.userId);
        await announce(companyId, [weekTopic(userId), ...(homeTeamId ? [teamPulseTopic(homeTeamId)] : [])], {
          only,
        });
      });
      return { questionId, weekStart: week, stars, answer };
    },
  };
}

export type PulseUsecase = ReturnType<typeof makePulseUsecase>;
