import type { TalkingPoint } from "@quarterbeat/contract/oneOnOne";
import {
  ageInWeeks,
  findFallInHappiness,
  HAPPINESS_WEEKS_COMPARED,
  isDraggingOn,
} from "@quarterbeat/domain/feedback/talkingPoints";
import type { ThreadId } from "@quarterbeat/domain/ids";
import { dateAt } from "@quarterbeat/domain/time/calendar";
import { quarterOf } from "@quarterbeat/domain/time/quarter";
import { addWeeks, type WeekStart, weekAt } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";
import { formatPercent, formatWeek } from "@quarterbeat/i18n/format";
import { sortBy, uniqBy } from "es-toolkit";

import type { Actor } from "../../access/actor";
import { canSee } from "../../access/audience";
import { canSeeMeasures } from "../../access/people";
import type { Dependencies } from "../../dependencies";
import { listHappiness } from "../../query/happinessQuery";
import { makeItemQuery } from "../../query/itemQuery";
import { listOwnedKeyResults } from "../../query/ownedKeyResults";
import type { ThreadUsecase } from "./threadUsecase";

const MOST_OF_A_KIND = 3;
const KINDS = { problems: "problem", plans: "plan" } as const;

export function makeTalkingPointUsecase({ db, clock, actors }: Dependencies, threads: ThreadUsecase) {
  const items = makeItemQuery(db);

  async function listHappinessPoints(member: Actor, week: WeekStart): Promise<TalkingPoint[]> {
    const answers = await listHappiness(db, member, addWeeks(week, -HAPPINESS_WEEKS_COMPARED), week);
    const fall = findFallInHappiness(answers, week);
    if (!fall) return [];
    return [
      {
        kind: "happiness",
        title: t("oneOnOne.points.happiness.title"),
        reason: t("oneOnOne.points.happiness.reason", { count: fall.stars, from: fall.from }),
        question: t("oneOnOne.points.happiness.question", { week: formatWeek(fall.weekStart) }),
      },
    ];
  }

  async function listItemPoints(manager: Actor, member: Actor, week: WeekStart): Promise<TalkingPoint[]> {
    const oldestFirst = (await items.listForPerson(member, week, week))
      .filter(
        (item) => isDraggingOn(item, week) && item.text !== "" && !item.unassigned && canSee(manager, item),
      )
      .sort((a, b) => a.weekStart.localeCompare(b.weekStart));
    return Object.entries(KINDS).flatMap(([section, kind]) =>
      oldestFirst
        .filter((item) => item.kind === section)
        .slice(0, MOST_OF_A_KIND)
        .map((item) => ({
          kind,
          title: item.text,
          reason: t(`oneOnOne.points.${kind}.reason`, {
            age: t("item.age", { count: ageInWeeks(item, week), ordinal: true }),
          }),
          question: t(`oneOnOne.points.${kind}.question`, { title: item.text }),
        })),
    );
  }

  async function listKeyResultPoints(manager: Actor, member: Actor): Promise<TalkingPoint[]> {
    const now = clock.now();
    const quarter = quarterOf(dateAt(now, member.timezone), member.quarterStartMonth);
    const ownedKeyResults = await listOwnedKeyResults(
      db,
      { owner: member, viewers: [manager, member], quarter },
      now,
    );
    return sortBy(ownedKeyResults, ["progress", "id"])
      .filter(({ pace }) => pace === "off_track")
      .slice(0, MOST_OF_A_KIND)
      .map(({ title, progress }) => ({
        kind: "keyResult",
        title,
        reason: t("oneOnOne.points.keyResult.reason", { progress: formatPercent(progress) }),
        question: t("oneOnOne.points.keyResult.question", { title }),
      }));
  }

  return {
    /** Both get the same points, drawn only from what both may see now. */
    async list(actor: Actor, threadId: ThreadId): Promise<TalkingPoint[]> {
      const { managerId, memberId, can } = await threads.get(actor, threadId);
      const manager = await actors.find(actor.companyId, managerId);
      const member = await actors.find(actor.companyId, memberId);
      if (!can.write || !manager || !member || !canSeeMeasures(manager, member)) return [];
      const week = weekAt(clock.now(), member.timezone);
      const points = [
        ...(await listHappinessPoints(member, week)),
        ...(await listKeyResultPoints(manager, member)),
        ...(await listItemPoints(manager, member, week)),
      ];
      return uniqBy(points, ({ question }) => question);
    },
  };
}

export type TalkingPointUsecase = ReturnType<typeof makeTalkingPointUsecase>;
