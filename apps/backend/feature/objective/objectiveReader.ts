import type { Item } from "@quarterbeat/contract/item";
import type { Objective, ObjectiveFilter, ObjectiveSummary } from "@quarterbeat/contract/objective";
import type { Page, PageQuery } from "@quarterbeat/contract/page";
import { forecastOf, type QuarterTime } from "@quarterbeat/domain/goal/pace";
import type { ObjectiveId, UserId } from "@quarterbeat/domain/ids";
import { type Quarter, quarterOf, weeksOfQuarter } from "@quarterbeat/domain/time/quarter";
import { type WeekStart, weekAt } from "@quarterbeat/domain/time/week";
import { keyResults, objectives } from "@quarterbeat/drizzle/goalSchema";
import { items } from "@quarterbeat/drizzle/itemSchema";
import { and, eq, isNull, type SQL, sql } from "drizzle-orm";

import type { Actor } from "../../access/actor";
import type { Dependencies } from "../../dependencies";
import { orNotFound } from "../../error";
import { mapPage, PAGE_SIZE, toPage } from "../../lib/paging";
import { byLevel } from "../../query/goalOrder";
import { whereGoalVisible, whereGoalWithin } from "../../query/goalOwner";
import { quarterTimeFor, selectKeyResults, toKeyResultView } from "../../query/keyResultQuery";
import { makeLinkedItemQuery } from "../../query/linkedItemQuery";
import { measuredProgress, whereExisted } from "../../query/objectiveProgress";
import {
  selectObjectives,
  toObjectiveSummary,
  whereNeedsAttention,
  whereUnaligned,
  whereUncopied,
} from "../../query/objectiveQuery";
import { whereContains } from "../../query/whereContains";
import { visibleGoal } from "../goal/goalGuards";
import { makeObjectiveRepository } from "./objectiveRepository";

const order = byLevel(objectives);

function whereInvolves(userId: UserId): SQL {
  return sql`${objectives.id} in (
    select own.id from ${objectives} own where own.user_id = ${userId}
    union select ${keyResults.objectiveId} from ${keyResults} where ${keyResults.ownerId} = ${userId})`;
}

type Subset = NonNullable<ObjectiveFilter["only"]>;

function whereInSubset(subset: Subset, actor: Actor, quarter: Quarter, time: QuarterTime): SQL {
  switch (subset) {
    case "unaligned":
      return whereUnaligned(actor, quarter);
    case "attention":
      return whereNeedsAttention(time);
    case "open":
      return isNull(objectives.closedAt);
    case "uncopied":
      return whereUncopied;
  }
}

export function makeObjectiveReader(dependencies: Dependencies) {
  const { db, clock } = dependencies;
  const repository = makeObjectiveRepository(db);
  const linkedItems = makeLinkedItemQuery(dependencies);
  const selectItsKeyResults = selectKeyResults(db)
    .where(eq(keyResults.objectiveId, sql.placeholder("id")))
    .orderBy(keyResults.createdAt, keyResults.id)
    .prepare("key_result_views");

  async function readHistory(id: ObjectiveId, weeks: WeekStart[]): Promise<Objective["history"]> {
    const at = { week: sql`past.week`, place: sql`past.place` };
    const { rows } = await db.execute<Objective["history"][number]>(sql`
      select past.week as "weekStart", coalesce(${measuredProgress(at)}, 0) as progress
      from ${objectives}, unnest(${sql.param(weeks)}::date[]) with ordinality past (week, place)
      where ${objectives.id} = ${id} and ${whereExisted(at)} order by past.week`);
    return rows;
  }

  return {
    async get(actor: Actor, id: ObjectiveId): Promise<Objective> {
      const [found] = await selectObjectives(db, actor).where(
        and(eq(objectives.id, id), whereGoalVisible(actor, objectives)),
      );
      const row = orNotFound(found);
      const time = quarterTimeFor(actor, row.quarter, clock.now());
      const weeks = weeksOfQuarter(row.quarter, actor.quarterStartMonth).slice(0, time.weeksBegun);
      return {
        ...toObjectiveSummary(actor, row, time),
        keyResults: (await selectItsKeyResults.execute({ id })).map((each) =>
          toKeyResultView(actor, each, time),
        ),
        forecast: row.measured === null || row.closedAt ? null : forecastOf(row.measured, time),
        history: await readHistory(id, weeks),
        closingNote: row.closingNote,
      };
    },

    async list(actor: Actor, filter: ObjectiveFilter): Promise<Page<ObjectiveSummary>> {
      const { level, parentId, userId, teamId, only, q, cursor } = filter;
      const parent = parentId && visibleGoal(actor, await repository.find(parentId));
      const week = weekAt(clock.now(), actor.timezone);
      const quarter = filter.quarter ?? parent?.quarter ?? quarterOf(week, actor.quarterStartMonth);
      const time = quarterTimeFor(actor, quarter, clock.now());
      const rows = await selectObjectives(db, actor)
        .where(
          and(
            eq(objectives.quarter, quarter),
            level && eq(objectives.level, level),
            parent && eq(objectives.parentId, parent.id),
            userId && whereInvolves(userId),
            teamId && whereGoalWithin(actor, objectives, teamId, week),
            only && whereInSubset(only, actor, quarter, time),
            whereContains(q, objectives.title),
            whereGoalVisible(actor, objectives),
            order.whereAfter(cursor),
          ),
        )
        .orderBy(order.columns)
        .limit(PAGE_SIZE + 1);
      const page = toPage(rows, (row) => [row.goal.level, row.createdAt, row.id]);
      return mapPage(page, (row) => toObjectiveSummary(actor, row, time));
    },

    /** The items linked to its key results. */
    async listItems(actor: Actor, id: ObjectiveId, page: PageQuery): Promise<Page<Item>> {
      visibleGoal(actor, await repository.find(id));
      const itsKeyResults = db
        .select({ id: keyResults.id })
        .from(keyResults)
        .where(eq(keyResults.objectiveId, id));
      return linkedItems.list(actor, sql`${items.keyResultId} = any(array${itsKeyResults})`, page);
    },
  };
}

export type ObjectiveReader = ReturnType<typeof makeObjectiveReader>;
