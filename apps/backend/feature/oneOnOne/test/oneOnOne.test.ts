import { randomUUID } from "node:crypto";

import { sql } from "drizzle-orm";
import { beforeEach, expect, test } from "vitest";

import { ok, outcome } from "../../../test/support/client";
import { invite } from "../../../test/support/organisation";
import { createCompany, PASSWORD } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { LAST_WEEK, NEXT_WEEK } from "../../../test/support/testServer";
import { openThread, say } from "./threads";

const server = serverForTests();
let company = null;
let team = null;
let jonas = null;
let mina = null;
let thread = null;
beforeEach(async () => {
  company = await createCompany(server);
  team = await company.addTeam("Product");
  jonas = await company.addPerson("Jonas", { role: "manager", teamId: team.id });
  mina = await company.addPerson("Mina", { teamId: team.id });
  thread = await ok(openThread(mina, jonas, mina));
});

const read = async (viewer, part) => (await ok(viewer.get(`/one-on-ones/${thread.id}/${part}`))).data;
const unread = async (viewer) => (await ok(viewer.get("/one-on-ones/unread"))).count;

async function tablesHolding(words) {
  const { rows } =
    await server.db.execute(sql`select table_schema as schema, table_name as name from information_schema.tables
    where table_schema in ('public', 'graphile_worker') and table_type = 'BASE TABLE' order by 1`);
  const holding = [];
  for (const { schema, name } of rows) {
    const { rowCount } = await server.db.execute(
      sql`select from ${sql.identifier(schema)}.${sql.identifier(name)} whole_row where strpos(whole_row::text, ${words}) > 0`,
    );
    if (rowCount) holding.push(name);
  }
  return holding;
}

test("two people have one thread, whoever opens it, and only a manager and their person can", async () => {
  const lea = await company.addPerson("Lea", { teamId: team.id });
  expect(await openThread(jonas, jonas, mina)).toMatchObject({ status: 200, body: { id: thread.id } });
  expect(await outcome(openThread(lea, mina, lea))).toBe("403 forbidden");
  expect(await outcome(openThread(mina, mina, mina))).toBe("403 forbidden");
  expect(await outcome(openThread(lea, jonas, lea, thread.id))).toBe("409 id_taken");
  expect(await outcome(openThread(company.admin, company.admin, mina))).toBe("403 forbidden");
  expect(await outcome(openThread(jonas, company.admin, jonas))).toBe("201");
  const { data } = await ok(jonas.get("/one-on-ones/partners"));
  expect(data.map(({ person }) => person.name)).toEqual(["Ada Admin", "Lea", "Mina"]);
});

test("messages are unread until they are seen, and a question is unanswered until the other replies", async () => {
  const question = await ok(say(jonas, thread, "How are you?", { isQuestion: true }));
  await ok(say(jonas, thread, "No hurry"));
  expect([await unread(mina), await unread(jonas)]).toEqual([2, 0]);
  await ok(mina.post(`/one-on-ones/${thread.id}/read`, { upTo: question.id }));
  expect((await ok(mina.get("/one-on-ones"))).data).toMatchObject([
    { unreadCount: 1, questionCount: 1, lastMessage: { text: "No hurry" } },
  ]);

  await ok(say(mina, thread, "Fine"));
  expect((await read(jonas, "messages")).map(({ answered }) => answered)).toEqual([false, false, true]);
});

test("a long thread comes in pages, newest first", async () => {
  for (let number = 1; number <= 52; number++) await ok(say(mina, thread, String(number)));
  const { nextCursor } = await ok(jonas.get(`/one-on-ones/${thread.id}/messages`));
  expect((await read(jonas, `messages?cursor=${nextCursor}`)).map(({ text }) => text)).toEqual(["2", "1"]);
});

test("a later manager gets a thread of their own, and the earlier one keeps the messages but gets no new data", async () => {
  await ok(say(mina, thread, "Between us"));
  await mina.addItem("problems", "Old problem", { weekStart: LAST_WEEK });
  await ok(company.admin.patch(`/members/${mina.id}`, { homeTeamId: company.firstTeamId }));

  expect((await ok(openThread(company.admin, company.admin, mina))).id).not.toBe(thread.id);
  expect(await outcome(company.admin.get(`/one-on-ones/${thread.id}/messages`))).toBe("404 not_found");
  expect([(await read(jonas, "messages")).length, await read(jonas, "talking-points")]).toEqual([1, []]);
});

test("a message's text reaches no other table, mail or log, and goes with its author's account", async () => {
  const [first, second] = [randomUUID(), randomUUID()];
  await ok(say(mina, thread, first, { isQuestion: true }));
  expect(await tablesHolding(first)).toEqual(["one_on_one_messages"]);
  await server.runJobs();
  expect(JSON.stringify([server.log, server.catcher.mails])).not.toContain(first);

  const keyed = () => ({ "Idempotency-Key": randomUUID() });
  await ok(mina.post(`/one-on-ones/${thread.id}/messages`, { id: randomUUID(), text: second }, keyed()));
  await ok(jonas.post("/one-on-ones", { id: randomUUID(), managerId: jonas.id, memberId: mina.id }, keyed()));
  await ok(say(jonas, thread, "Mine stays"));
  await ok(mina.account.post("/me/delete", { password: PASSWORD }));

  expect(await tablesHolding(second)).toEqual([]);
  expect((await read(jonas, "messages")).map(({ text }) => text)).toEqual(["Mine stays"]);
  expect(await outcome(say(jonas, thread, "Anyone there?"))).toBe("403 forbidden");
});

test("talking points come from the member's data, as far as the manager can see it", async () => {
  const secret = await company.addTeam("Secret", { visibility: "private" });
  await ok(mina.account.post("/invites/accept", await invite(company.admin, { teamId: secret.id })));
  await mina.addItem("problems", "Hidden problem", { teamId: secret.id });
  await mina.addItem("problems", "Old problem");
  await mina.addItem("plans", "Third week", { weekStart: LAST_WEEK });
  await mina.addItem("plans", "Second week");
  await mina.answerPulse(5);
  const objective = {
    id: randomUUID(),
    level: "person",
    ownerId: mina.id,
    quarter: "2027-Q1",
    title: "Learn",
  };
  await ok(mina.post("/objectives", objective));
  const keyResult = { id: randomUUID(), title: "Interviews", startValue: 0, targetValue: 10, unit: "" };
  await ok(mina.post(`/objectives/${objective.id}/key-results`, keyResult));
  server.clock.set(`${NEXT_WEEK}T10:00:00Z`);
  await mina.addItem("problems", "New problem");
  await mina.answerPulse(3);

  const points = await read(jonas, "talking-points");
  expect(points.map(({ title, reason }) => `${title}: ${reason}`)).toEqual([
    "Happiness has fallen: 3 stars, down from 5",
    "Interviews: Off track at 0%",
    "Old problem: Problem in its 2nd week",
    "Third week: Plan in its 3rd week",
  ]);
  expect(await read(mina, "talking-points")).toEqual(points);
});
