import type { WeekRoute } from "@quarterbeat/backend/feature/week/weekRoute";
import { type PersonWeek, weekTopic } from "@quarterbeat/contract/week";
import type { UserId } from "@quarterbeat/domain/ids";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";

import { type Read, useRead } from "../../api/useRead";
import { usePendingWrites } from "../../outbox/useWrites";
import { useToday } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { itemWrite } from "../item/itemWrites";
import { pulseWrite, type ShownWeek, submitWrite, withWeekWrites } from "./weekWrites";

type CachedWeek = { readAt: number; body: PersonWeek };

export function useWeekRead(userId: UserId, weekStart: WeekStart): Read<PersonWeek> {
  const { user } = useMember();
  return useRead({
    key: ["week", userId, weekStart],
    topics: [weekTopic(userId)],
    keepOffline: userId === user.id,
    fetch: (api) =>
      api<WeekRoute>().weeks[":weekStart"].people[":userId"].$get({ param: { weekStart, userId } }),
  });
}

/** A person's week. One's own also shows what is still in the outbox. */
export function usePersonWeek(userId: UserId, weekStart: WeekStart): Read<ShownWeek> {
  const isOwn = useMember().user.id === userId;
  const { currentWeek } = useToday();
  const read = useWeekRead(userId, weekStart);
  const items = usePendingWrites(itemWrite, read.readAt);
  const answers = usePendingWrites(pulseWrite, read.readAt);
  const submissions = usePendingWrites(submitWrite, read.readAt);
  const data = useMemo(
    () =>
      read.data && isOwn
        ? withWeekWrites(read.data, { items, answers, submissions }, currentWeek)
        : read.data,
    [read.data, isOwn, items, answers, submissions, currentWeek],
  );
  return { ...read, data };
}

/** Every week that has been read, the latest week first. */
export function useCachedWeeks(): CachedWeek[] {
  const { companyId } = useMember();
  return useQueryClient()
    .getQueriesData<CachedWeek>({ queryKey: [companyId, "week"] })
    .flatMap(([, week]) => week ?? [])
    .sort((a, b) => b.body.weekStart.localeCompare(a.body.weekStart));
}
