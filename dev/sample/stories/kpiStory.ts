import { randomUUID } from "node:crypto";

import type { TeamName } from "../cast";
import { chance } from "../chance";
import type { Story } from "../story";

/** Its values drift by `weekly`, give or take as much again, and end at `latest`. */
type SampleKpi = {
  name: string;
  lead: string;
  of: TeamName | "company" | "lead";
  unit?: string;
  target: number;
  threshold: number;
  latest: number;
  weekly: number;
};

const KPIS: SampleKpi[] = [
  {
    name: "Monthly recurring revenue",
    lead: "Nora",
    of: "company",
    unit: "$",
    target: 200_000,
    threshold: 150_000,
    latest: 184_300,
    weekly: 2100,
  },
  {
    name: "Monthly churn",
    lead: "Nora",
    of: "company",
    unit: "%",
    target: 2,
    threshold: 3.5,
    latest: 2.4,
    weekly: -0.1,
  },
  { name: "Weekly demos", lead: "Jonas", of: "Product", target: 15, threshold: 10, latest: 8, weekly: -1 },
  {
    name: "Page load time",
    lead: "Kavya",
    of: "Platform",
    unit: "ms",
    target: 300,
    threshold: 500,
    latest: 362,
    weekly: -12,
  },
  {
    name: "Support escalations",
    lead: "Priya",
    of: "Engineering",
    target: 20,
    threshold: 40,
    latest: 47,
    weekly: 2,
  },
  { name: "Qualified leads", lead: "Sam", of: "Sales", target: 40, threshold: 25, latest: 37, weekly: 1 },
  { name: "Trial sign-ups", lead: "Mina", of: "lead", target: 120, threshold: 80, latest: 112, weekly: 3 },
];

export const kpiStory: Story = async ({ admin, companyId, person, teamId }) => {
  const kpis = KPIS.map((kpi) => ({ ...kpi, id: randomUUID(), leadId: person(kpi.lead).id }));

  function ownerOf({ of, lead }: SampleKpi): object {
    if (of === "company") return { ownerLevel: "company", ownerId: companyId };
    return of === "lead"
      ? { ownerLevel: "person", ownerId: person(lead).id }
      : { ownerLevel: "team", ownerId: teamId(of) };
  }

  for (const kpi of kpis)
    await admin.call("POST", "/kpis", {
      ...kpi,
      ...ownerOf(kpi),
      direction: kpi.target > kpi.threshold ? "up" : "down",
    });

  return ({ week, weekday, weeksAgo }) =>
    Promise.all(
      kpis
        .filter(({ lead }) => weekday === 0 && !(weeksAgo === 0 && lead === "Mina"))
        .map(({ id, name, lead, latest, weekly }) => {
          const wobble = weeksAgo === 0 ? 0 : chance(name, week) * 2 - 1;
          const value = Number(
            (latest - weekly * (weeksAgo + wobble)).toFixed(Number.isInteger(weekly) ? 0 : 1),
          );
          return person(lead).call("PUT", `/kpis/${id}/values/${week}`, { value });
        }),
    );
};
