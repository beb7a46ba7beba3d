import type { Direction } from "@quarterbeat/domain/goal/levels";

import type { TeamName } from "./cast";

/** `reach` is the share of the way to its target that it will have come by the quarter's end. */
export type SampleKeyResult = {
  title: string;
  owner: string;
  startValue: number;
  targetValue: number;
  unit: string;
  reach: number;
  direction?: Direction;
};

/** A team's or, without one, its author's own. Those at the top are the company's. */
export type SampleObjective = {
  title: string;
  author: string;
  team?: TeamName;
  keyResults?: SampleKeyResult[];
  children?: SampleObjective[];
  learnt?: string;
};

function measure(
  title: string,
  owner: string,
  [startValue, targetValue, unit]: [number, number, string],
  reach: number,
): SampleKeyResult {
  return { title, owner, startValue, targetValue, unit, reach };
}

export const OBJECTIVES: SampleObjective[] = [
  {
    title: "Become the obvious choice for small teams",
    author: "Nora",
    learnt: "Onboarding moved the numbers more than any new feature did.",
    children: [
      {
        title: "Make the first week effortless",
        author: "Jonas",
        team: "Product",
        learnt: "The checklist lifted conversion. The import step is still where people give up.",
        keyResults: [
          measure("Trial conversion", "Mina", [8, 13, "%"], 1.1),
          measure("Time to first report", "Mina", [30, 10, "min"], 0.5),
        ],
        children: [
          {
            title: "Learn why trials stall",
            author: "Mina",
            keyResults: [measure("Customer interviews", "Mina", [0, 20, ""], 0.7)],
          },
          {
            title: "Get the new pricing right",
            author: "Tomas",
            keyResults: [measure("Pricing experiments run", "Tomas", [0, 6, ""], 0.5)],
          },
          {
            title: "Make every release land",
            author: "Lea",
            keyResults: [measure("Release notes opened", "Lea", [22, 40, "%"], 1)],
          },
        ],
      },
      {
        title: "Feel at home on a phone",
        author: "Inês",
        team: "Design",
        keyResults: [
          measure("Screens redesigned", "Felix", [0, 24, ""], 1.05),
          measure("App store rating", "Zoë", [3.9, 4.6, "stars"], 0.85),
        ],
      },
      {
        title: "Win the mid-market",
        author: "Grace",
        team: "Sales",
        learnt: "Pilots close twice as often as demos. Start the security review on day one.",
        keyResults: [
          measure("New yearly revenue", "Grace", [0, 240_000, "$"], 1),
          measure("Pilots signed", "Luis", [0, 12, ""], 1.1),
        ],
        children: [
          {
            title: "Keep every renewal",
            author: "Chloe",
            keyResults: [measure("Renewals signed", "Chloe", [0, 18, ""], 0.95)],
          },
        ],
      },
    ],
  },
  {
    title: "Run a service people can rely on",
    author: "Nora",
    learnt: "We took on too much. Next time reliability gets people of its own.",
    children: [
      {
        title: "Ship without fear",
        author: "Priya",
        team: "Engineering",
        keyResults: [
          measure("Time from merge to production", "Marek", [95, 20, "min"], 0.6),
          measure("Open bugs", "Sofia", [140, 40, ""], 0.35),
        ],
        children: [
          {
            title: "Make the tests trustworthy",
            author: "Hana",
            keyResults: [measure("Flaky tests", "Hana", [31, 0, ""], 0.9)],
          },
        ],
      },
      {
        title: "Sleep through the night",
        author: "Arjun",
        team: "Platform",
        keyResults: [
          measure("Uptime", "Kavya", [99.5, 99.95, "%"], 0.55),
          measure("Night-time pages a month", "Ivan", [14, 2, ""], 0.25),
        ],
      },
    ],
  },
  {
    title: "Be a place where people stay",
    author: "Nora",
    keyResults: [
      measure("Would recommend working here", "Nora", [64, 80, "%"], 0.9),
      { ...measure("Regretted leavers", "Nora", [0, 0, ""], 1), direction: "down" },
    ],
    children: [
      {
        title: "Hire well, and pay fairly",
        author: "Amara",
        team: "People Ops",
        keyResults: [measure("Roles filled", "Ewan", [0, 5, ""], 0.8)],
      },
    ],
  },
];
