import { randomUUID } from "node:crypto";

import { itemSchema } from "@quarterbeat/contract/item";
import { keyResultSchema } from "@quarterbeat/contract/keyResult";
import { pageOf } from "@quarterbeat/contract/page";
import type { ProjectStatus } from "@quarterbeat/domain/goal/project";
import { addDays } from "@quarterbeat/domain/time/calendar";
import { quarterOf } from "@quarterbeat/domain/time/quarter";

import type { TeamName } from "../cast";
import type { Story } from "../story";

/** `serves` is the key result to which its items are linked. */
type SampleProject = {
  name: string;
  tag: string;
  lead: string;
  team?: TeamName;
  status?: ProjectStatus;
  weeksLeft?: number;
  serves?: string;
};

const PROJECTS: SampleProject[] = [
  { name: "Launch the new checkout", tag: "launch", lead: "Jonas", weeksLeft: 4, serves: "Trial conversion" },
  {
    name: "Guided onboarding",
    tag: "onboarding",
    lead: "Mina",
    team: "Product",
    weeksLeft: 8,
    serves: "Time to first report",
  },
  { name: "Mobile app 2.0", tag: "mobile", lead: "Inês", team: "Design", serves: "Screens redesigned" },
  {
    name: "Failover and backups",
    tag: "reliability",
    lead: "Arjun",
    team: "Platform",
    weeksLeft: -1,
    serves: "Uptime",
  },
  { name: "Usage-based pricing", tag: "pricing", lead: "Tomas", team: "Product", status: "paused" },
  { name: "Partner programme", tag: "partners", lead: "Grace", team: "Sales", status: "planned" },
];

/** On the last Monday, names projects for the tags in use and links their recent items to key results. */
export const projectStory: Story = async ({ admin, companyId, people, person, teamId }) => {
  async function linkItems(tag: string, keyResultId: string, since: string): Promise<void> {
    const { data } = pageOf(itemSchema).parse(await admin.call("GET", `/tags/${tag}/items`));
    for (const { id, userId } of data.filter((item) => item.weekStart >= since))
      await people.find((author) => author.id === userId)?.call("PATCH", `/items/${id}`, { keyResultId });
  }

  return async ({ week, weekday, weeksAgo }) => {
    if (weeksAgo > 0 || weekday > 0) return;
    const { data } = pageOf(keyResultSchema).parse(
      await admin.call("GET", `/key-results?quarter=${quarterOf(week, 1)}`),
    );
    for (const { team, lead, weeksLeft, serves, ...project } of PROJECTS) {
      const keyResult = data.find(({ title }) => title === serves);
      await admin.call("POST", "/projects", {
        ...project,
        ...(team ? { level: "team", ownerId: teamId(team) } : { level: "company", ownerId: companyId }),
        id: randomUUID(),
        leadId: person(lead).id,
        dueDate: weeksLeft && addDays(week, weeksLeft * 7 + 4),
        objectiveId: keyResult?.objectiveId,
      });
      if (keyResult) await linkItems(project.tag, keyResult.id, addDays(week, -7));
    }
  };
};
