import type { Away, MarkAway } from "@quarterbeat/contract/away";
import { teamWeekTopic, weekTopic } from "@quarterbeat/contract/week";
import type { UserId } from "@quarterbeat/domain/ids";
import { LIMITS } from "@quarterbeat/domain/limits";
import { awayWindow, toPeriods } from "@quarterbeat/domain/organisation/away";
import { weekAt } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";

import { abilitiesOf } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import { canSee } from "../../access/audience";
import { toPerson } from "../../access/colleagues";
import { canSeeMeasures } from "../../access/people";
import { weekPlacement } from "../../access/weeks";
import type { Dependencies } from "../../dependencies";
import { invalidField, orNotFound, Refusal } from "../../error";
import { makeAwayRepository } from "./awayRepository";

export function makeAwayUsecase({ db, transaction, clock, actors, record, announce }: Dependencies) {
  const awayWeeks = makeAwayRepository(db);

  async function getPerson(actor: Actor, userId: UserId): Promise<Actor> {
    const found = await actors.find(actor.companyId, userId);
    const person = orNotFound(found?.active && canSee(actor, weekPlacement(found, null)) && found);
    if (!canSeeMeasures(actor, person)) throw new Refusal("forbidden", t("away.errors.notYours"));
    if (!abilitiesOf(person).write) throw new Refusal("forbidden", t("away.errors.observer"));
    return person;
  }

  async function readAway(person: Actor): Promise<Away> {
    const currentWeek = weekAt(clock.now(), person.timezone);
    const periods = toPeriods(await awayWeeks.list(person, awayWindow(currentWeek)));
    return { person: toPerson(person), currentWeek, periods };
  }

  return {
    async read(actor: Actor, userId: UserId): Promise<Away> {
      return readAway(await getPerson(actor, userId));
    },

    async mark(actor: Actor, userId: UserId, { away, ...period }: MarkAway): Promise<Away> {
      const person = await getPerson(actor, userId);
      const { companyId, homeTeamId } = person;
      const open = awayWindow(weekAt(clock.now(), person.timezone));
      if (period.firstWeek < open.firstWeek) throw new Refusal("week_locked");
      if (period.lastWeek > open.lastWeek)
        throw invalidField("lastWeek", t("away.errors.tooFar", { weeks: LIMITS.awayWeeksAhead }));

      return transaction(async () => {
        await (away ? awayWeeks.add(person, period) : awayWeeks.remove(person, period));
        await record("reportingChanged", { companyId, userIds: [userId], fromWeek: period.firstWeek });
        const teamTopics = homeTeamId ? [teamWeekTopic(homeTeamId)] : [];
        await announce(companyId, [weekTopic(userId), ...teamTopics], weekPlacement(person, null));
        return readAway(person);
      });
    },
  };
}

export type AwayUsecase = ReturnType<typeof makeAwayUsecase>;
