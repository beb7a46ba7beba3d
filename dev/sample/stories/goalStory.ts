import { randomUUID } from "node:crypto";

import { shareGoneBy } from "@quarterbeat/domain/goal/pace";
import { type Quarter, quarterDates, quarterOf } from "@quarterbeat/domain/time/quarter";

import { chance, cycle } from "../chance";
import { OBJECTIVES, type SampleKeyResult, type SampleObjective } from "../goals";
import type { Sample, Story, Workday } from "../story";

type Running = {
  quarter: Quarter;
  objectives: (SampleObjective & { id: string })[];
  keyResults: (SampleKeyResult & { id: string })[];
};

const GOOD_NEWS = [
  "Last week's change is paying off.",
  "Steady. Nothing in the way.",
  "Better than we planned for.",
];
const BAD_NEWS = [
  "Slower than hoped: two of us were on support.",
  "Waiting on another team.",
  "The quick wins are used up.",
];

async function setObjectives(sample: Sample, quarter: Quarter): Promise<Running> {
  const running: Running = { quarter, objectives: [], keyResults: [] };

  async function set(objective: SampleObjective, parentId?: string): Promise<void> {
    const { title, team, keyResults = [], children = [] } = objective;
    const author = sample.person(objective.author);
    const below = team
      ? { level: "team", ownerId: sample.teamId(team) }
      : { level: "person", ownerId: author.id };
    const owner = parentId ? below : { level: "company", ownerId: sample.companyId };
    const id = randomUUID();
    await author.call("POST", "/objectives", { id, ...owner, quarter, title, parentId });
    running.objectives.push({ ...objective, id });
    for (const planned of keyResults) {
      const keyResult = { ...planned, id: randomUUID(), ownerId: sample.person(planned.owner).id };
      await author.call("POST", `/objectives/${id}/key-results`, keyResult);
      running.keyResults.push(keyResult);
    }
    for (const child of children) await set(child, id);
  }

  for (const objective of OBJECTIVES) await set(objective);
  return running;
}

function checkInOf(
  { title, startValue, targetValue, unit, reach }: SampleKeyResult,
  quarter: Quarter,
  { date }: Workday,
): object {
  const share = shareGoneBy(date, quarterDates(quarter, 1)) * reach * (0.92 + chance(title, date) * 0.16);
  const decimals = String(targetValue).split(".")[1]?.length ?? Number(unit === "%");
  const roll = chance(title, date, "note");
  return {
    id: randomUUID(),
    value: Number((startValue + (targetValue - startValue) * share).toFixed(decimals)),
    note: roll < 0.3 ? cycle(reach < 0.8 ? BAD_NEWS : GOOD_NEWS, roll * 10) : undefined,
  };
}

function isDue({ title, owner, reach }: SampleKeyResult, { week, weekday, weeksAgo }: Workday): boolean {
  // Two people have let one slip, so that there is something stale to see.
  const hasSlipped = weeksAgo <= 1 && reach <= 0.5 && ["Mina", "Tomas"].includes(owner);
  return !hasSlipped && weekday === Math.floor(chance(title) * 4) && chance(title, week, "skip") > 0.08;
}

export const goalStory: Story = async (sample) => {
  let running: Running | undefined;
  return async (day) => {
    const quarter = quarterOf(day.week, 1);
    if (running?.quarter !== quarter) {
      for (const { id, author, learnt } of running?.objectives ?? [])
        await sample.person(author).call("POST", `/objectives/${id}/close`, { note: learnt });
      running = await setObjectives(sample, quarter);
    }
    await Promise.all(
      running.keyResults
        .filter((keyResult) => isDue(keyResult, day))
        .map((keyResult) =>
          sample
            .person(keyResult.owner)
            .call("POST", `/key-results/${keyResult.id}/check-ins`, checkInOf(keyResult, quarter, day)),
        ),
    );
  };
};
