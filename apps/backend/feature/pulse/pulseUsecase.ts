import type { Person } from "@quarterbeat/contract/fields";
import {
  type AnswerPulse,
  type PulseAnswer,
  type PulseEntry,
  teamPulseTopic,
} from "@quarterbeat/contract/pulse";
import { weekTopic } from "@quarterbeat/contract/week";
import type { QuestionId } from "@quarterbeat/domain/ids";
import { pulseAverage } from "@quarterbeat/domain/pulse/pulse";
import { timeOfTap } from "@quarterbeat/domain/time/instant";
import { type WeekStart, weekAt } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";
import { sum } from "es-toolkit";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import { makeManagerLookup } from "../../access/managerLookup";
import { canSeeMeasures } from "../../access/people";
import { isOnFormOf } from "../../access/reportForm";
import type { Dependencies } from "../../dependencies";
import { invalidField, orNotFound, Refusal } from "../../error";
import { makeReportFormRepository, type StoredQuestion } from "../reportForm/reportFormRepository";
import { makePulseRepository, type PulseScope } from "./pulseRepository";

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

  async function listReaders(actor: Actor): Promise<Person[]> {
    const readers = await managers.listOverseers(actor);
    return readers.map(({ userId, name }) => ({ id: userId, name }));
  }

  return {
    /** Who, besides the actor, sees the actor's answers. */
    listReaders,

    /** For an actor who may see this person's answers. */
    async list(actor: Actor, scope: PulseScope): Promise<PulseEntry[]> {
      const questions = await pulse.listAsked(actor.companyId, scope);
      return questions.map(({ respondents, ...question }) => {
        const stars = respondents.flatMap((respondent) => respondent.stars ?? []);
        const seesEveryAnswer =
          respondents.length > 0 && respondents.every((each) => canSeeMeasures(actor, each));
        return {
          ...question,
          team: pulseAverage({ answers: stars.length, stars: sum(stars) }, seesEveryAnswer),
        };
      });
    },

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
        const only = [userId, ...(await listReaders(actor)).map((reader) => reader.id)];
        await announce(companyId, [weekTopic(userId), ...(homeTeamId ? [teamPulseTopic(homeTeamId)] : [])], {
          only,
        });
      });
      return { questionId, weekStart: week, stars, answer };
    },
  };
}

export type PulseUsecase = ReturnType<typeof makePulseUsecase>;
