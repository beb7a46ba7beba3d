import type { Backend } from "@quarterbeat/backend/backend";
import { addDays } from "@quarterbeat/domain/time/calendar";
import { HOUR } from "@quarterbeat/domain/time/instant";
import { addWeeks, weekAt } from "@quarterbeat/domain/time/week";
import { sessions, users } from "@quarterbeat/drizzle/accountSchema";
import { eq, sql } from "drizzle-orm";

import type { SettableClock } from "../settableClock";
import { addressOf, FOUNDER } from "./cast";
import { foundCompany } from "./foundCompany";
import { STORIES } from "./stories";
import type { Workday } from "./story";

const WEEKS_OF_HISTORY = 14;

// At this hour it is the same day in every zone of the cast.
const middleOf = (date: string): number => Date.parse(`${date}T10:00:00Z`);

function workdaysUntil(now: number): Workday[] {
  const currentWeek = weekAt(new Date(now).toISOString(), "UTC");
  return Array.from({ length: (WEEKS_OF_HISTORY + 1) * 5 }, (_, index) => {
    const weeksAgo = WEEKS_OF_HISTORY - Math.floor(index / 5);
    const week = addWeeks(currentWeek, -weeksAgo);
    return { week, weeksAgo, weekday: index % 5, date: addDays(week, index % 5) };
  }).filter(({ date }) => middleOf(date) < now - HOUR);
}

/** False for a database that already had users when `loadSampleOnce` first ran. */
export async function hasSampleCompany({ dependencies: { db } }: Backend): Promise<boolean> {
  return (await db.$count(users, eq(users.email, addressOf(FOUNDER.name)))) > 0;
}

export async function loadSampleOnce(backend: Backend, clock: SettableClock): Promise<void> {
  const { db } = backend.dependencies;
  if ((await db.$count(users)) > 0) return;
  console.log(`Loading the sample company, with ${WEEKS_OF_HISTORY} weeks of history. This happens once.`);

  const offset = Date.parse(clock.now()) - Date.now();
  const days = workdaysUntil(Date.now() + offset);
  clock.set(Math.min(...days.map(({ date }) => middleOf(date))) - HOUR);
  const sample = await foundCompany(backend);
  const strands = [];
  for (const story of STORIES) strands.push(await story(sample));

  for (const day of days) {
    clock.set(middleOf(day.date));
    for (const live of strands) await live(day);
  }
  clock.set(Date.now() + offset);

  // The past's mail and pushes are not sent now, and its sign-ins are over.
  await db.execute(
    sql`select from graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`,
  );
  await db.delete(sessions);
}
