import { instantSchema } from "@quarterbeat/contract/fields";
import type { CheckIn } from "@quarterbeat/contract/keyResult";
import type { Page, PageQuery } from "@quarterbeat/contract/page";
import type { CheckInId, ObjectiveId, UserId } from "@quarterbeat/domain/ids";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { checkIns, objectives } from "@quarterbeat/drizzle/goalSchema";
import { and, desc, eq, type SQL, sql } from "drizzle-orm";
import { z } from "zod";

import type { Actor } from "../../access/actor";
import { orHiddenPerson } from "../../access/colleagues";
import type { Dependencies } from "../../dependencies";
import { orNotFound } from "../../error";
import { mapPage, PAGE_SIZE, readCursor, toPage } from "../../lib/paging";
import { selectCheckIns, toCheckInView } from "../../query/checkInQuery";
import { whereGoalVisible } from "../../query/goalOwner";
import { visibleGoal } from "../goal/goalGuards";
import { makeObjectiveRepository } from "../objective/objectiveRepository";

const cursorSchema = z.tuple([instantSchema, z.int()]);

export function makeCheckInReader({ db, actors }: Dependencies) {
  const repository = makeObjectiveRepository(db);
  const selectOne = selectCheckIns(db)
    .where(eq(checkIns.id, sql.placeholder("id")))
    .prepare("check_in_view");

  async function listNewestFirst(
    actor: Actor,
    conditions: SQL[],
    { cursor }: PageQuery,
  ): Promise<Page<CheckIn>> {
    const last = readCursor(cursor, cursorSchema);
    const rows = await selectCheckIns(db)
      .where(and(...conditions, last && sql`(${checkIns.at}, ${checkIns.arrival}) < ${last}`))
      .orderBy(desc(checkIns.at), desc(checkIns.arrival))
      .limit(PAGE_SIZE + 1);
    const page = toPage(rows, (row) => [row.at, row.arrival]);
    return mapPage(page, (row) => toCheckInView(actor, row));
  }

  return {
    /** For the response to a write that has checked access. */
    async getUnchecked(actor: Actor, id: CheckInId): Promise<CheckIn> {
      return toCheckInView(actor, orNotFound((await selectOne.execute({ id }))[0]));
    },

    async listForObjective(actor: Actor, id: ObjectiveId, page: PageQuery): Promise<Page<CheckIn>> {
      visibleGoal(actor, await repository.find(id));
      return listNewestFirst(actor, [eq(objectives.id, id)], page);
    },

    async listForWeek(
      actor: Actor,
      userId: UserId,
      week: WeekStart,
      page: PageQuery,
    ): Promise<Page<CheckIn>> {
      orHiddenPerson(actor, await actors.find(actor.companyId, userId));
      const ofWeek = [eq(checkIns.authorId, userId), eq(checkIns.weekStart, week)];
      return listNewestFirst(actor, [...ofWeek, whereGoalVisible(actor, objectives)], page);
    },
  };
}

export type CheckInReader = ReturnType<typeof makeCheckInReader>;
