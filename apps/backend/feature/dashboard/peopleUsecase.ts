import type {
  CountedItem,
  CountedItemsFilter,
  PeopleFilter,
  PersonMeasures,
} from "@quarterbeat/contract/dashboard";
import type { Page } from "@quarterbeat/contract/page";
import { toReport } from "@quarterbeat/domain/report/report";
import { dateAt } from "@quarterbeat/domain/time/calendar";
import { weekOf } from "@quarterbeat/domain/time/week";

import type { Actor } from "../../access/actor";
import { canSeeMeasures } from "../../access/people";
import type { Dependencies } from "../../dependencies";
import { orNotFound } from "../../error";
import { mapPage, toPage } from "../../lib/paging";
import { toMeasures } from "../../query/itemCounts";
import { toItemView } from "../../query/itemQuery";
import { makeOpenTalliedWeek } from "../../query/talliedWeek";
import { chooseView } from "./chooseView";
import { makeCountedItemRepository } from "./countedItemRepository";
import { makePeopleRepository } from "./peopleRepository";

export function makePeopleUsecase(dependencies: Dependencies) {
  const { db, clock, actors } = dependencies;
  const people = makePeopleRepository(db);
  const countedItems = makeCountedItemRepository(db);
  const openWeek = makeOpenTalliedWeek(dependencies);

  return {
    /** Those in scope whose measures the actor may see. */
    async list(actor: Actor, filter: PeopleFilter): Promise<Page<PersonMeasures>> {
      const now = clock.now();
      const { week, scope } = chooseView(actor, filter, now);
      const rows = await people.list(actor, await openWeek(actor.companyId, week), scope, filter);
      const page = toPage(rows, ({ person, rank }) => ({ ...person, rank }));
      return mapPage(page, ({ person, teamId, timezone, happiness, counted, ...facts }) => {
        const today = dateAt(now, timezone);
        return {
          person,
          team: { id: teamId, name: actor.tree.get(teamId)?.name ?? "" },
          report: toReport({ ...facts, weekStart: week }, weekOf(today)),
          happiness,
          measures: toMeasures(counted, week, today),
        };
      });
    },

    /** The items behind a number, for one person or for all that `list` gives. */
    async listItems(actor: Actor, filter: CountedItemsFilter): Promise<Page<CountedItem>> {
      const now = clock.now();
      const { week, scope } = chooseView(actor, filter, now);
      if (filter.userId) {
        const person = await actors.find(actor.companyId, filter.userId);
        orNotFound(person && canSeeMeasures(actor, person));
      }
      const rows = await countedItems.list(actor, await openWeek(actor.companyId, week), scope, filter);
      const counted = rows.map(({ timezone, ...row }) => {
        const today = dateAt(now, timezone);
        return { item: toItemView(actor, row, weekOf(today), week), today };
      });
      return toPage(counted, ({ item }) => ({ ...item.author, itemId: item.id }));
    },
  };
}

export type PeopleUsecase = ReturnType<typeof makePeopleUsecase>;
