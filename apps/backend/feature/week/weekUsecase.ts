import type { PersonWeek } from "@quarterbeat/contract/week";
import type { UserId } from "@quarterbeat/domain/ids";
import { isNextWeeksPlan, showsIn } from "@quarterbeat/domain/item/item";
import { measureWeek } from "@quarterbeat/domain/item/measures";
import { toReport } from "@quarterbeat/domain/report/report";
import { dateAt } from "@quarterbeat/domain/time/calendar";
import { quarterOf, weeksOfQuarter } from "@quarterbeat/domain/time/quarter";
import { addWeeks, type WeekStart, weekOf } from "@quarterbeat/domain/time/week";

import type { Actor } from "../../access/actor";
import { canSee } from "../../access/audience";
import { canSeeMeasures } from "../../access/people";
import { writingTeamIds } from "../../access/reportForm";
import { canSeeTeam } from "../../access/teams";
import { weekPlacement } from "../../access/weeks";
import type { Dependencies } from "../../dependencies";
import { orNotFound, Refusal } from "../../error";
import { makeItemQuery, toItemView } from "../../query/itemQuery";
import { makePulseUsecase } from "../pulse/pulseUsecase";
import { makeWeekRepository } from "./weekRepository";

export function makeWeekUsecase(dependencies: Dependencies) {
  const { db, clock, actors } = dependencies;
  const weeks = makeWeekRepository(db);
  const itemQuery = makeItemQuery(db);
  const pulse = makePulseUsecase(dependencies);

  return {
    async read(actor: Actor, userId: UserId, week: WeekStart): Promise<PersonWeek> {
      const person = userId === actor.userId ? actor : orNotFound(await actors.find(actor.companyId, userId));
      const today = dateAt(clock.now(), person.timezone);
      const currentWeek = weekOf(today);

      const quarter = weeksOfQuarter(quarterOf(week, actor.quarterStartMonth), actor.quarterStartMonth);
      const [lastWeekFacts, ...quarterFacts] = await weeks.listFacts(person, [
        addWeeks(currentWeek, -1),
        ...quarter,
      ]);
      const facts = orNotFound(quarterFacts.find(({ weekStart }) => weekStart === week));
      const placement = weekPlacement(person, facts.teamId);
      if (!canSee(actor, placement)) throw new Refusal("not_found");

      const teamIds = writingTeamIds(person).filter((id) => canSeeTeam(actor, id));
      const areMeasuresVisible = canSeeMeasures(actor, person);
      const [itemRows, pulseEntries] = await Promise.all([
        itemQuery.listForPerson(person, week, addWeeks(week, 1)),
        areMeasuresVisible ? pulse.list(actor, { userId, week, teamIds, homeTeamId: placement.teamId }) : [],
      ]);
      const items = itemRows
        .filter((row) => (showsIn(row, week) || isNextWeeksPlan(row, week)) && canSee(actor, row))
        .map((row) => toItemView(actor, row, currentWeek, week));

      return {
        weekStart: week,
        person: { id: person.userId, name: person.name, timezone: person.timezone, teamId: placement.teamId },
        report: toReport(facts, currentWeek),
        quarterReports: quarterFacts.map((each) => toReport(each, currentWeek)),
        lastWeekReport: toReport(orNotFound(lastWeekFacts), currentWeek),
        categories: await weeks.listCategories(actor.companyId, teamIds, [
          ...new Set(items.map((item) => item.categoryId)),
        ]),
        items,
        pulse: pulseEntries,
        measures: areMeasuresVisible ? measureWeek(items, week, today) : null,
      };
    },
  };
}

export type WeekUsecase = ReturnType<typeof makeWeekUsecase>;
