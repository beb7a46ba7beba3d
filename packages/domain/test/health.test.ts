import { expect, test } from "vitest";

import { rankConcerns } from "../health/attention";
import { scoreHealth } from "../health/health";
import { DEFAULT_HEALTH_WEIGHTS } from "../health/weights";
import { pulseAverage } from "../pulse/pulse";

const NOTHING = {
  objectives: { progress: null },
  happiness: { average: null },
  reports: { expected: 0, submitted: 0 },
  items: { count: 0, open: 0, overdue: 0 },
};

const scoreOf = (facts, weights = DEFAULT_HEALTH_WEIGHTS) =>
  scoreHealth({ ...NOTHING, ...facts }, weights).score;

test("a week with items but none open has nothing overdue", () => {
  expect(scoreOf({ items: { count: 3, open: 0, overdue: 0 } })).toBe(100);
});

test("there is no score where reports are only expected, or only parts of no weight have data", () => {
  expect(scoreOf({ reports: { expected: 4, submitted: 0 } })).toBeNull();
  expect(
    scoreOf({ objectives: { progress: 0.5 } }, { objectives: 0, happiness: 100, submission: 0, overdue: 0 }),
  ).toBeNull();
});

test("from 20 answers on, an average has one decimal place, and still comes without its count", () => {
  expect(pulseAverage({ answers: 19, stars: 80 }, false).average).toBe(4);
  expect(pulseAverage({ answers: 20, stars: 84 }, false)).toEqual({
    average: 4.2,
    approximate: false,
    answers: null,
  });
});

test("subtracting a sub-team's average from its parent's does not identify the one answer between them", () => {
  const subTeam = { answers: 30, stars: 120 };
  const getParentAverage = (leadStars) =>
    pulseAverage({ answers: subTeam.answers + 1, stars: subTeam.stars + leadStars }, false);
  expect(getParentAverage(3)).toEqual(getParentAverage(5));
});

test("many concerns of one kind do not crowd out another", () => {
  const kpis = Array.from({ length: 20 }, (_, number) => ({ reason: "redKpi", number }));
  expect(rankConcerns([{ reason: "missedReports" }, ...kpis])).toEqual([
    ...kpis.slice(0, 7),
    { reason: "missedReports" },
  ]);
});
