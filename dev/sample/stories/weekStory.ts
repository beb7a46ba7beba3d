import { randomUUID } from "node:crypto";

import { personWeekSchema } from "@quarterbeat/contract/week";
import type { CategoryKind } from "@quarterbeat/domain/item/item";
import { addDays } from "@quarterbeat/domain/time/calendar";
import { addWeeks, type WeekStart, weekAt } from "@quarterbeat/domain/time/week";

import { chance, cycle } from "../chance";
import type { SamplePerson, Story, Workday } from "../story";
import { WORK } from "../work";

/** Tomas's happiness by `weeksAgo`. The fall in the current week puts him under "Needs attention". */
const STRUGGLING_STARS = [2, 4, 3, 3];

/** `openProblems` is shared by all reporters, so that no two people have the same problem open. */
async function createReporter(
  person: SamplePerson,
  firstWeek: WeekStart,
  openProblems: Set<string>,
): Promise<(day: Workday) => Promise<void>> {
  const { call, name } = person;
  const { tasks, subjects, problems } = WORK[person.team];
  const { categories, pulse } = personWeekSchema.parse(
    await call("GET", `/weeks/${firstWeek}/people/${person.id}`),
  );
  const open = new Map<string, string>();
  let turn = Math.floor(chance(name) * 100);

  function nextTask(tense: 0 | 1): string {
    turn += 1;
    return `${cycle(tasks, turn)[tense]} ${cycle(subjects, turn)}`;
  }

  async function add(
    kind: CategoryKind,
    text: string,
    weekStart: WeekStart,
    dueDate?: string,
  ): Promise<void> {
    const id = randomUUID();
    await call("POST", "/items", {
      id,
      text,
      weekStart,
      dueDate,
      categoryId: categories.find((category) => category.kind === kind)?.id,
    });
    if (kind !== "progress") open.set(id, text);
  }

  return async ({ date, week, weekday, weeksAgo }) => {
    const roll = (what: string): number => chance(name, date, what);
    // One person has had a hard month, so that a manager has someone to help.
    const isStruggling = name.startsWith("Tomas") && weeksAgo <= 3;
    // The member login keeps the current week as a draft with an unanswered pulse.
    const keepsDraft = name.startsWith("Mina") && weeksAgo === 0;

    for (const [id, text] of open) {
      if (roll(text) > (isStruggling ? 0.06 : 0.24)) continue;
      await call("POST", `/items/${id}/finish`, { weekStart: week });
      open.delete(id);
      openProblems.delete(text);
    }
    if (roll("progress") < 0.2) await add("progress", nextTask(1), week);
    const problem = cycle(problems, turn);
    if (roll("problem") < (isStruggling ? 0.3 : 0.07) && !openProblems.has(problem)) {
      openProblems.add(problem);
      await add("problems", problem, week);
    }

    const pulseWeekday = isStruggling ? 0 : Math.floor(chance(name, week) * 5);
    if (weekday === pulseWeekday && !keepsDraft) {
      const stars = isStruggling
        ? cycle(STRUGGLING_STARS, weeksAgo)
        : cycle([3, 4, 4, 4, 5, 5], roll("mood") * 6);
      await call("PUT", `/weeks/${week}/pulse/${pulse.find((entry) => entry.isHappiness)?.questionId}`, {
        stars,
      });
    }

    const isLate = (reportWeek: WeekStart): boolean => chance(name, reportWeek, "late") < 0.08;
    const lastWeek = addWeeks(week, -1);
    if (weekday === 1 && week > firstWeek && isLate(lastWeek))
      await call("POST", `/weeks/${lastWeek}/submit`, {});
    if (weekday < 4 || keepsDraft) return;
    const nextWeek = addWeeks(week, 1);
    const dueDate = addDays(nextWeek, 2 + Math.floor(roll("due") * 3));
    for (const hasDueDate of [true, isStruggling, isStruggling]) {
      if (open.size < 7) await add("plans", nextTask(0), nextWeek, hasDueDate ? dueDate : undefined);
    }
    if (!isLate(week) && !(isStruggling && weeksAgo <= 1)) await call("POST", `/weeks/${week}/submit`, {});
  };
}

export const weekStory: Story = async ({ people, backend }) => {
  const firstWeek = weekAt(backend.dependencies.clock.now(), "UTC");
  const openProblems = new Set<string>();
  const reporters = await Promise.all(
    people.map((person) => createReporter(person, firstWeek, openProblems)),
  );
  return (day) => Promise.all(reporters.map((live) => live(day)));
};
