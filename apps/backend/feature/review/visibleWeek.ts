import type { TeamId, UserId } from "@quarterbeat/domain/ids";
import type { WeekStart } from "@quarterbeat/domain/time/week";

import type { Actor } from "../../access/actor";
import { canSee } from "../../access/audience";
import { weekPlacement } from "../../access/weeks";
import type { Dependencies } from "../../dependencies";
import { orNotFound } from "../../error";
import { makeWeekRepository } from "../week/weekRepository";

export type WeekKey = { userId: UserId; weekStart: WeekStart };

/** Gives whose week it is and the team that it was reported in, or answers 404. */
type GetVisibleWeek = (actor: Actor, week: WeekKey) => Promise<{ person: Actor; teamId: TeamId }>;

export function makeGetVisibleWeek({ db, actors }: Dependencies): GetVisibleWeek {
  const weeks = makeWeekRepository(db);

  return async (actor, { userId, weekStart }) => {
    const person = userId === actor.userId ? actor : orNotFound(await actors.find(actor.companyId, userId));
    const [facts] = await weeks.listFacts(person, [weekStart]);
    const placement = weekPlacement(person, facts?.teamId ?? null);
    return { person, teamId: orNotFound(canSee(actor, placement) && placement.teamId) };
  };
}
