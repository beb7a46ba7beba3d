import { randomUUID } from "node:crypto";

import { feedEntrySchema } from "@quarterbeat/contract/feed";
import type { Item } from "@quarterbeat/contract/item";
import { threadSchema } from "@quarterbeat/contract/oneOnOne";
import { pageOf } from "@quarterbeat/contract/page";
import { reviewQueueSchema } from "@quarterbeat/contract/review";
import { personWeekSchema } from "@quarterbeat/contract/week";

import { chance, cycle } from "../chance";
import { EXCHANGES, ONE_ON_ONES, PRAISE, UPVOTE_NOTES } from "../feedbackLines";
import type { Sample, SamplePerson, Story, Workday } from "../story";

const WEEKS_REVIEWED = 2;
const DAILY_READER_SHARE = 0.08;

function comment(author: SamplePerson, item: Item, text: string): Promise<unknown> {
  return author.call("POST", `/items/${item.id}/comments`, {
    id: randomUUID(),
    text,
    isQuestion: text.endsWith("?"),
  });
}

async function readReports(
  { people, person, admin }: Sample,
  manager: SamplePerson,
  { weeksAgo }: Workday,
): Promise<void> {
  // The test logins find last week's reports still waiting for them.
  const isBehind = weeksAgo === 0 && [admin.id, person("Jonas").id].includes(manager.id);
  const { weeks } = reviewQueueSchema.parse(await manager.call("GET", "/review-queue"));
  for (const {
    person: { id, name },
    weekStart,
  } of weeks) {
    const path = `/weeks/${weekStart}/people/${id}`;
    const { items } = personWeekSchema.parse(await manager.call("GET", path));
    const member = people.find((each) => each.id === id);
    const roll = chance(name, weekStart) * 100;

    const done = items.find(({ status }) => status === "done");
    const teammate = cycle(
      people.filter(({ team }) => team === member?.team),
      roll,
    );
    const fans = [manager, teammate].filter((fan) => fan !== member);
    if (done) for (const fan of fans) await fan.call("PUT", `/items/${done.id}/like`);
    if (done && roll < 35) await comment(manager, done, cycle(PRAISE, roll));

    const problem = items.find(
      (item) => item.kind === "problems" && item.lastWeek === null && item.commentCount === 0,
    );
    const { question, answer } = cycle(EXCHANGES, roll);
    if (problem) await comment(manager, problem, question);
    if (problem && member && !isBehind) await comment(member, problem, answer);
    if (!isBehind) await manager.call("PUT", `${path}/review`);
  }
}

async function likeFinishedItems({ people }: Sample, { date }: Workday): Promise<void> {
  for (const reader of people.filter(({ name }) => chance(name, date) < DAILY_READER_SHARE)) {
    const { data } = pageOf(feedEntrySchema).parse(await reader.call("GET", "/feed"));
    const finishedItems = data
      .flatMap((entry) => (entry.kind === "itemFinished" ? entry.item : []))
      .filter((item) => item.userId !== reader.id);
    for (const item of finishedItems.slice(0, 2)) await reader.call("PUT", `/items/${item.id}/like`);
  }
}

async function askAboutWeek({ person }: Sample, { week }: Workday): Promise<void> {
  const question = {
    id: randomUUID(),
    text: "What is the one thing that must be finished this week?",
    isQuestion: true,
  };
  await person("Jonas").call("POST", `/weeks/${week}/people/${person("Mina").id}/comments`, question);
}

async function giveUpvote(
  { people, person }: Sample,
  { date, week, weekday, weeksAgo }: Workday,
): Promise<void> {
  const receiver = weekday === 4 && weeksAgo % 3 === 1 ? person("Mina") : cycle(people, chance(date) * 100);
  const teammates = people.filter((each) => each.team === receiver.team && each.id !== receiver.id);
  // With two teammates or more, Thursday's giver is never Friday's.
  if (teammates.length < 2) return;
  const note = cycle(UPVOTE_NOTES, weeksAgo * 2 + weekday);
  await cycle(teammates, weeksAgo + weekday).call("POST", "/upvotes", {
    id: randomUUID(),
    toId: receiver.id,
    weekStart: week,
    note,
  });
}

async function talk({ person }: Sample, day: Workday): Promise<void> {
  for (const { manager, member, lines } of ONE_ON_ONES) {
    const pair = { managerId: person(manager).id, memberId: person(member).id };
    for (const [weeksAgo, weekday, by, text] of lines) {
      if (weeksAgo !== day.weeksAgo || weekday !== day.weekday) continue;
      const { call } = person(by);
      const thread = threadSchema.parse(await call("POST", "/one-on-ones", { id: randomUUID(), ...pair }));
      await call("POST", `/one-on-ones/${thread.id}/messages`, {
        id: randomUUID(),
        text,
        isQuestion: text.endsWith("?"),
      });
    }
  }
}

export const feedbackStory: Story = async (sample) => {
  const managers = sample.people.filter(({ role }) => role !== "member");
  return async (day) => {
    if (day.weekday === 0 && day.weeksAgo < WEEKS_REVIEWED)
      await Promise.all(managers.map((manager) => readReports(sample, manager, day)));
    if (day.weeksAgo === 0) await likeFinishedItems(sample, day);
    if (day.weekday >= 3) await giveUpvote(sample, day);
    if (day.weekday === 0 && day.weeksAgo === 0) await askAboutWeek(sample, day);
    await talk(sample, day);
  };
};
