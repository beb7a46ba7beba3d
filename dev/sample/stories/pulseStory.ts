import { randomUUID } from "node:crypto";

import { chance, cycle } from "../chance";
import type { Story } from "../story";

const THURSDAY = 3;

/** A second star question, for Engineering, whose average dips in the three weeks of a release. */
export const pulseStory: Story = async ({ people, person, teamId }) => {
  const questionId = randomUUID();
  await person("Priya").call("POST", "/questions", {
    id: questionId,
    teamId: teamId("Engineering"),
    text: "How manageable was your workload?",
    kind: "stars",
  });
  const engineers = people.filter(({ team }) => team === "Engineering");

  return async ({ week, weekday, weeksAgo }) => {
    if (weekday !== THURSDAY) return;
    const starChoices = weeksAgo >= 4 && weeksAgo <= 6 ? [2, 3, 3] : [3, 4, 5];
    for (const { name, call } of engineers) {
      const stars = cycle(starChoices, chance(name, week, "workload") * starChoices.length);
      await call("PUT", `/weeks/${week}/pulse/${questionId}`, { stars });
    }
  };
};
