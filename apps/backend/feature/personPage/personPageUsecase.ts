import type { Period, PersonPage } from "@quarterbeat/contract/personPage";
import type { UserId } from "@quarterbeat/domain/ids";
import { dueDateIn, showsIn } from "@quarterbeat/domain/item/item";
import { measureWeek } from "@quarterbeat/domain/item/measures";
import { roleOf } from "@quarterbeat/domain/organisation/standing";
import { toReport } from "@quarterbeat/domain/report/report";
import { dateAt } from "@quarterbeat/domain/time/calendar";
import { weekOf, weekRange } from "@quarterbeat/domain/time/week";
import { sumBy } from "es-toolkit";

import type { Actor } from "../../access/actor";
import { canSee } from "../../access/audience";
import { canUpvote, knownTeamIds, orHiddenPerson, takesPart, toPerson } from "../../access/colleagues";
import { canSeeMeasures } from "../../access/people";
import { weekPlacement } from "../../access/weeks";
import type { Dependencies } from "../../dependencies";
import { listHappiness } from "../../query/happinessQuery";
import { makePairLookup } from "../oneOnOne/pairLookup";
import { makeUpvoteRepository } from "../upvote/upvoteRepository";
import { makeWeekRepository } from "../week/weekRepository";
import { type CountedItem, makePersonPageRepository } from "./personPageRepository";

export function makePersonPageUsecase(dependencies: Dependencies) {
  const { db, clock, actors } = dependencies;
  const pages = makePersonPageRepository(db);
  const weeks = makeWeekRepository(db);
  const upvotes = makeUpvoteRepository(db);
  const pairs = makePairLookup(dependencies);

  async function listWeeks(
    actor: Actor,
    person: Actor,
    { first, last }: Period,
    items: CountedItem[],
  ): Promise<PersonPage["weeks"]> {
    const today = dateAt(clock.now(), person.timezone);
    const answers = canSeeMeasures(actor, person) && (await listHappiness(db, person, first, last));
    const reported = (await weeks.listFacts(person, weekRange(first, last))).filter(
      ({ reporting, weekStart, teamId }) =>
        reporting && weekStart <= today && canSee(actor, weekPlacement(person, teamId)),
    );
    return reported.reverse().map((facts) => {
      const week = facts.weekStart;
      const report = toReport(facts, weekOf(today));
      if (!answers) return { report, figures: null };
      const shown = items
        .filter((item) => showsIn(item, week))
        .map((item) => ({ ...item, dueDate: dueDateIn(item, week) }));
      const { plans, plansDone, overdue, problems } = measureWeek(shown, week, today);
      const happiness = answers.find(({ weekStart }) => weekStart === week)?.stars ?? null;
      return { report, figures: { plans, plansDone, overdue, problems, happiness } };
    });
  }

  return {
    async read(actor: Actor, userId: UserId, period: Period): Promise<PersonPage> {
      const person = orHiddenPerson(actor, await actors.find(actor.companyId, userId));
      const teamIds = knownTeamIds(actor, person);
      const items = await pages.listItems(actor, userId, period);
      const seeMeasures = canSeeMeasures(actor, person);
      return {
        person: toPerson(person),
        // Leading a hidden team is hidden too.
        role: roleOf(
          { ...person, teams: person.teams.filter(({ teamId }) => teamIds.includes(teamId)) },
          actor.tree,
        ),
        active: person.active,
        teams: teamIds.map((id) => ({ id, name: actor.tree.get(id)?.name ?? "" })),
        weeks: await listWeeks(actor, person, period, items),
        upvoteCount: await upvotes.count(actor, { toId: userId, ...period }),
        likeCount: sumBy(items, (item) => item.likeCount),
        oneOnOne: await pairs.find(actor, person),
        can: { upvote: canUpvote(actor, person), setAway: seeMeasures && takesPart(person), seeMeasures },
      };
    },
  };
}

export type PersonPageUsecase = ReturnType<typeof makePersonPageUsecase>;
