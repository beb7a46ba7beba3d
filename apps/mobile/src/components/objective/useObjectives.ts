import type { ObjectiveRoute } from "@quarterbeat/backend/feature/objective/objectiveRoute";
import {
  type Objective,
  type ObjectiveFilter,
  type ObjectiveSummary,
  OKRS_TOPIC,
  objectiveTopic,
} from "@quarterbeat/contract/objective";
import type { Topic } from "@quarterbeat/contract/topic";
import { forecastOf, paceOf, quarterTime } from "@quarterbeat/domain/goal/pace";
import { meanOf } from "@quarterbeat/domain/goal/progress";
import type { ObjectiveId } from "@quarterbeat/domain/ids";

import { type PagedRead, type Read, usePagedRead, useRead } from "../../api/useRead";
import { now, useToday } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { useShownKeyResults } from "../goal/checkInWrites";

/** What loads again after a change to an objective. */
export const topicsOf = (id: ObjectiveId): Topic[] => [OKRS_TOPIC, objectiveTopic(id)];

export function useObjectives(filter: ObjectiveFilter): PagedRead<ObjectiveSummary> {
  return usePagedRead({
    key: ["objectives", filter],
    topics: [OKRS_TOPIC],
    keepOffline: !filter.q,
    keepPrevious: Boolean(filter.q),
    fetch: (api, cursor) => api<ObjectiveRoute>().objectives.$get({ query: { ...filter, cursor } }),
  });
}

/** The objectives matching `filter` that the user may close or copy. */
export function useManageableObjectives(filter: ObjectiveFilter): PagedRead<ObjectiveSummary> {
  const { role, user } = useMember();
  const read = useObjectives(role === "member" ? { ...filter, userId: user.id } : filter);
  return { ...read, data: read.data?.filter(({ can }) => can.manage) };
}

/** An objective, with the check-ins that are still in the outbox counted in. */
export function useObjective(id: ObjectiveId): Read<Objective> {
  const { user, quarterStartMonth } = useMember();
  const { currentWeek } = useToday();
  const read = useRead({
    key: ["objective", id],
    topics: [objectiveTopic(id)],
    keepOffline: true,
    fetch: (api) => api<ObjectiveRoute>().objectives[":id"].$get({ param: { id } }),
  });
  const { data } = read;
  const keyResults = useShownKeyResults(data?.keyResults, read.readAt);
  const progress = meanOf(keyResults.map((each) => each.progress));
  if (!data || progress === null || keyResults.every((each) => data.keyResults.includes(each))) return read;

  const time = quarterTime(data.quarter, quarterStartMonth, now(), user.timezone);
  const pace = paceOf(
    progress,
    time.shareGone,
    keyResults.map((each) => each.call),
  );
  const history = data.history.map((week) => (week.weekStart === currentWeek ? { ...week, progress } : week));
  const stale = keyResults.some((each) => each.stale);
  return {
    ...read,
    data: { ...data, keyResults, progress, pace, stale, history, forecast: forecastOf(progress, time) },
  };
}
