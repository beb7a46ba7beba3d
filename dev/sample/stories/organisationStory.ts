import { randomUUID } from "node:crypto";

import { inviteSchema } from "@quarterbeat/contract/invite";
import { pageOf } from "@quarterbeat/contract/page";
import { addWeeks, type WeekStart } from "@quarterbeat/domain/time/week";

import { addressOf } from "../cast";
import { chance, cycle } from "../chance";
import type { Sample, Story } from "../story";

const LEARNINGS = [
  "Small pull requests get reviewed the same day",
  "The flaky tests all share one fixture",
  "A feature flag made the rollback a non-event",
  "Pairing on the migration saved a day",
];
const WISHES = [
  "A one-page security summary that I can forward",
  "Faster answers from legal on contract changes",
  "A demo account with realistic data",
];

async function revokeFoundingLinks({ admin }: Sample): Promise<void> {
  const { data } = pageOf(inviteSchema).parse(await admin.call("GET", "/invites"));
  for (const { id } of data) await admin.call("DELETE", `/invites/${id}`);
}

async function inviteNewHires({ admin, teamId }: Sample): Promise<void> {
  const people = ["Noah Fischer", "Yara Mansour"].map((name) => ({ name, email: addressOf(name) }));
  await admin.call("POST", "/invites/batch", { role: "member", teamId: teamId("Engineering"), people });
  await admin.call("POST", "/invites", { id: randomUUID(), role: "member", teamId: teamId("Sales") });
}

async function seatInSecondTeam({ admin, person, teamId }: Sample): Promise<void> {
  const teams = [teamId("Product"), teamId("Design")].map((id) => ({ teamId: id, role: "member" }));
  await admin.call("PATCH", `/members/${person("Mina").id}`, { teams });
  await admin.call("PATCH", `/members/${person("Victor").id}`, {
    observerTeamIds: [teamId("Product"), teamId("Design")],
  });
}

async function planHoliday({ person }: Sample, name: string, firstWeek: WeekStart): Promise<void> {
  const { id, call } = person(name);
  await call("PATCH", `/people/${id}/away`, { firstWeek, lastWeek: addWeeks(firstWeek, 1), away: true });
}

/** Two teams extend their reports, people move and plan holidays, and new hires are on their way. */
export const organisationStory: Story = async (sample) => {
  const { people, person, teamId } = sample;
  const [categoryId, questionId] = [randomUUID(), randomUUID()];
  await revokeFoundingLinks(sample);
  await person("Priya").call("POST", "/categories", {
    id: categoryId,
    teamId: teamId("Engineering"),
    name: "Learnings",
  });
  await person("Grace").call("POST", "/questions", {
    id: questionId,
    teamId: teamId("Sales"),
    text: "What would help you close more deals?",
    kind: "text",
  });

  return async ({ week, weekday, weeksAgo }) => {
    if (weekday !== 3) return;
    for (const { name, team, call } of people) {
      const roll = chance(name, week, "extra");
      if (roll > 0.4) continue;
      if (team === "Engineering")
        await call("POST", "/items", {
          id: randomUUID(),
          weekStart: week,
          categoryId,
          text: cycle(LEARNINGS, roll * 100),
        });
      if (team === "Sales")
        await call("PUT", `/weeks/${week}/pulse/${questionId}`, { answer: cycle(WISHES, roll * 100) });
    }
    if (weeksAgo === 3) await seatInSecondTeam(sample);
    if (weeksAgo !== 1) return;
    await inviteNewHires(sample);
    await planHoliday(sample, "Omar", addWeeks(week, 2));
    await planHoliday(sample, "Mina", addWeeks(week, 5));
  };
};
