import { randomUUID } from "node:crypto";

import { beforeEach, expect, test } from "vitest";

import { ok, outcome } from "../../../test/support/client";
import { runWhilePrivate } from "../../../test/support/organisation";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { THIS_WEEK } from "../../../test/support/testServer";
import { ask, comment } from "./feedback";

const server = serverForTests();
let company = null;
let team = null;
let jonas = null;
let mina = null;
let lea = null;
let item = null;
beforeEach(async () => {
  company = await createCompany(server);
  team = await company.addTeam("Product", { visibility: "team" });
  jonas = await company.addPerson("Jonas Berg", { role: "manager", teamId: team.id });
  mina = await company.addPerson("Mina Okafor", { teamId: team.id });
  lea = await company.addPerson("Léa Costa", { teamId: team.id });
  item = await mina.addItem("problems", "Waiting on legal");
});

const list = async (viewer) => (await ok(viewer.get(`/items/${item.id}/comments`))).data;
const seen = () => ok(mina.get(`/items/${item.id}`));
const setVisibility = (visibility) => ok(company.admin.patch(`/teams/${team.id}`, { visibility }));

async function listOpenQuestions(person) {
  return (await ok(person.get("/inbox"))).questions.map(({ text }) => text);
}

test("a question is unanswered until the person asked replies, and again if the reply is deleted", async () => {
  await comment(mina, item, "Said before the question");
  await ask(jonas, item, "Can I help?");
  await comment(lea, item, "I wonder too");
  expect(await seen()).toMatchObject({ hasUnansweredQuestion: true, commentCount: 3 });
  expect(await listOpenQuestions(mina)).toEqual(["Can I help?"]);

  const reply = await comment(mina, item, "Yes, please");
  expect((await list(jonas))[1]).toMatchObject({ isQuestion: true, answered: true });
  expect(await listOpenQuestions(mina)).toEqual([]);

  await ok(mina.delete(`/comments/${reply.id}`));
  expect((await seen()).hasUnansweredQuestion).toBe(true);
  await ok(mina.post(`/comments/${reply.id}/restore`));
  expect((await seen()).hasUnansweredQuestion).toBe(false);
});

test("a question goes to whoever it opens by naming, and one's own to anyone", async () => {
  await ask(jonas, item, "@Léa Costa do you know them?");
  await ask(mina, item, "Has anyone seen this before?");
  expect([await listOpenQuestions(lea), await listOpenQuestions(mina)]).toEqual([
    ["@Léa Costa do you know them?"],
    [],
  ]);
  await comment(jonas, item, "Last spring");
  expect((await list(mina)).map(({ answered }) => answered)).toEqual([false, true, false]);
});

test("a question about a whole week stays among the person and their managers", async () => {
  const path = `/weeks/${THIS_WEEK}/people/${mina.id}/comments`;
  const text = "@Léa Costa says that it was a hard week?";
  const question = await ok(jonas.post(path, { id: randomUUID(), text, isQuestion: true }));
  expect(question).toMatchObject({ mentions: [], asked: { id: mina.id } });
  expect(await listOpenQuestions(mina)).toEqual([text]);
  expect(await outcome(lea.patch(`/comments/${question.id}`, { text: "Mine" }))).toBe("404 not_found");

  await ok(mina.post(path, { id: randomUUID(), text: "It was" }));
  expect((await ok(jonas.get(path))).data[0].answered).toBe(true);
});

test("a mention reaches only people who can see the item, and only they are suggested", async () => {
  await company.addPerson("Leo Outside");
  const namesake = await company.addPerson("Léa Costa", { teamId: team.id });
  const mentioned = async (text, fields = {}) =>
    (await comment(mina, item, text, fields)).mentions.map(({ id }) => id);

  expect(await mentioned("@Leo Outside and @jonas berg, look")).toEqual([jonas.id]);
  expect(await mentioned("@Léa Costa", { mentionIds: [namesake.id] })).toEqual([namesake.id]);
  expect(await mentioned("Nobody", { mentionIds: [jonas.id] })).toEqual([]);
  const { data } = await ok(mina.get(`/items/${item.id}/mentionable?q=le`));
  expect(data.map(({ name }) => name)).toEqual(["Léa Costa", "Léa Costa"]);
});

test("comments stay open on a locked week, and can be edited", async () => {
  server.clock.set("2027-03-10T10:00:00Z");
  const { id } = await comment(jonas, item, "Late thought");
  const edited = await ok(jonas.patch(`/comments/${id}`, { text: "Late thought, @Mina Okafor" }));
  expect(edited).toMatchObject({ editedAt: expect.any(String), mentions: [{ id: mina.id }] });
});

test("a replay adds nothing and brings nothing back, and another's id is refused", async () => {
  const body = { id: randomUUID(), text: "Once", isQuestion: false };
  const post = (author) => outcome(author.post(`/items/${item.id}/comments`, body));
  expect([await post(jonas), await post(jonas), await post(lea)]).toEqual(["201", "200", "409 id_taken"]);
  await ok(jonas.delete(`/comments/${body.id}`));
  expect(await post(jonas)).toBe("200");
  expect(await list(mina)).toEqual([]);
});

test("what an admin deletes cannot be restored", async () => {
  const { id } = await comment(lea, item, "Something unkind");
  await ok(company.admin.delete(`/comments/${id}`));
  expect(await outcome(lea.post(`/comments/${id}/restore`))).toBe("404 not_found");
});

test("what was said while a team was private stays in it when it opens up", async () => {
  const outsider = await company.addPerson("Outsider");
  await comment(jonas, item, "In the open");
  await setVisibility("private");
  await comment(jonas, item, "In private");
  await setVisibility("company");
  expect((await list(outsider)).map(({ text }) => text)).toEqual(["In the open"]);
  expect(await list(lea)).toHaveLength(2);
});

test("an item's counts exclude private comments that the viewer cannot read", async () => {
  const outsider = await company.addPerson("Outsider");
  await comment(jonas, item, "In the open");
  await setVisibility("private");
  await ask(jonas, item, "In private?");
  await setVisibility("company");

  const path = `/items/${item.id}`;
  expect(await ok(outsider.get(path))).toMatchObject({ commentCount: 1, hasUnansweredQuestion: false });
  expect(await ok(lea.get(path))).toMatchObject({ commentCount: 2, hasUnansweredQuestion: true });
});

test("a comment edited while its team was private stays in the team after it opens up", async () => {
  const { id } = await comment(jonas, item, "In the open");
  await runWhilePrivate(company.admin, team, () => ok(jonas.patch(`/comments/${id}`, { text: "Merger" })));
  expect(await list(await company.addPerson("Outsider"))).toEqual([]);
});

test("a comment on a private item stays in the team when the item moves to an open one", async () => {
  item = await runWhilePrivate(company.admin, team, () => mina.addItem("plans", "Prepare the offer"));
  await comment(jonas, item, "Merger");
  const teams = [team.id, company.firstTeamId].map((teamId) => ({ teamId, role: "member" }));
  await ok(company.admin.patch(`/members/${mina.id}`, { teams }));

  await ok(mina.patch(`/items/${item.id}`, { teamId: company.firstTeamId }));
  expect(await list(await company.addPerson("Outsider"))).toEqual([]);
});

test("deleting an item removes its questions from the Inbox", async () => {
  await ask(jonas, item, "Can I help?");
  await ok(mina.delete(`/items/${item.id}`));
  expect(await listOpenQuestions(mina)).toEqual([]);
});

test("an empty, overlong or unstorable comment is refused", async () => {
  for (const text of ["  ", "x".repeat(4001), "a\0b"])
    expect(await outcome(jonas.post(`/items/${item.id}/comments`, { id: randomUUID(), text }))).toBe(
      "400 invalid_input",
    );
});
