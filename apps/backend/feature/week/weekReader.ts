import type { PersonWeek } from "@quarterbeat/contract/week";
import type { TeamId, UserId } from "@quarterbeat/domain/ids";
import { isNextWeeksPlan, showsIn } from "@quarterbeat/domain/item/item";
import { measureWeek } from "@quarterbeat/domain/item/measures";
import { type Report, toReport } from "@quarterbeat/domain/report/report";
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
import { makePulseReader } from "../pulse/pulseReader";
import { makeWeekRepository, type WeekFacts } from "./weekRepository";

/** A week that `person` spent in a team hidden from `actor` looks like one without a report. */
function toVisibleReport(actor: Actor, person: Actor, facts: WeekFacts, currentWeek: WeekStart): Report {
  if (canSee(actor, weekPlacement(person, facts.teamId))) return toReport(facts, currentWeek);
  return { weekStart: facts.weekStart, state: "draft", submittedAt: null, expected: false, away: false };
}

/** `teamIds` are those of the person's teams that the actor can see. */
type WeekRequest = {
  actor: Actor;
  person: Actor;
  week: WeekStart;
  currentWeek: WeekStart;
  teamIds: TeamId[];
};

export function makeWeekReader(dependencies: Dependencies) {
  const { db, clock, actors } = dependencies;
  const weeks = makeWeekRepository(db);
  const itemQuery = makeItemQuery(db);
  const pulse = makePulseReader(dependencies);

  /** Throws `not_found` if the actor may not see the week. */
  async function readReports({
    actor,
    person,
    week,
    currentWeek,
    teamIds,
  }: WeekRequest): Promise<Omit<PersonWeek, "items" | "categories" | "measures">> {
    const { userId, name, timezone } = person;
    const quarter = weeksOfQuarter(quarterOf(week, actor.quarterStartMonth), actor.quarterStartMonth);
    const [lastWeekFacts, ...quarterFacts] = await weeks.listFacts(person, [
      addWeeks(currentWeek, -1),
      ...quarter,
    ]);
    const facts = orNotFound(quarterFacts.find(({ weekStart }) => weekStart === week));
    const placement = weekPlacement(person, facts.teamId);
    if (!canSee(actor, placement)) throw new Refusal("not_found");

    return {
      weekStart: week,
      person: { id: userId, name, timezone, teamId: placement.teamId },
      report: toReport(facts, currentWeek),
      quarterReports: quarterFacts.map((each) => toVisibleReport(actor, person, each, currentWeek)),
      lastWeekReport: toVisibleReport(actor, person, orNotFound(lastWeekFacts), currentWeek),
      pulse: canSeeMeasures(actor, person)
        ? await pulse.list(actor, { userId, week, teamIds, homeTeamId: placement.teamId })
        : [],
    };
  }

  async function readItems({
    actor,
    person,
    week,
    currentWeek,
    teamIds,
  }: WeekRequest): Promise<Pick<PersonWeek, "items" | "categories">> {
    const items = (await itemQuery.listForPerson(person, week, addWeeks(week, 1)))
      .filter((row) => (showsIn(row, week) || isNextWeeksPlan(row, week)) && canSee(actor, row))
      .map((row) => toItemView(actor, row, currentWeek, week));
    const usedCategoryIds = [...new Set(items.map((item) => item.categoryId))];
    return { items, categories: await weeks.listCategories(actor.companyId, teamIds, usedCategoryIds) };
  }

  return {
    async get(actor: Actor, userId: UserId, week: WeekStart): Promise<PersonWeek> {
      const person = userId === actor.userId ? actor : orNotFound(await actors.find(actor.companyId, userId));
      const today = dateAt(clock.now(), person.timezone);
      const teamIds = writingTeamIds(person).filter((id) => canSeeTeam(actor, id));
      const request = { actor, person, week, currentWeek: weekOf(today), teamIds };

      const [reports, { items, categories }] = await Promise.all([readReports(request), readItems(request)]);
      const measures = canSeeMeasures(actor, person) ? measureWeek(items, week, today) : null;
      return { ...reports, categories, items, measures };
    },
  };
}

export type WeekReader = ReturnType<typeof makeWeekReader>;
