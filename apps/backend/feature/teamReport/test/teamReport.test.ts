import { beforeEach, expect, test } from "vitest";

import { ok } from "../../../test/support/client";
import { invite } from "../../../test/support/organisation";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { NEXT_WEEK, THIS_WEEK } from "../../../test/support/testServer";
import { review } from "../../comment/test/feedback";

const server = serverForTests();
let company = null;
let product = null;
let jonas = null;
let mina = null;
beforeEach(async () => {
  company = await createCompany(server);
  product = await company.addTeam("Product");
  jonas = await company.addPerson("Jonas", { role: "manager", teamId: product.id });
  mina = await company.addPerson("Mina", { teamId: product.id });
});

const page = (viewer, query = "") => ok(viewer.get(`/weeks/${THIS_WEEK}/team-report?${query}`));
const names = async (viewer, query = "") => (await page(viewer, query)).data.map(({ person }) => person.name);
const summary = (viewer, query = "") => ok(viewer.get(`/weeks/${THIS_WEEK}/team-report/summary?${query}`));

test("a manager's people are their team, its sub-teams' leads and leaderless sub-teams; admins get the rest", async () => {
  const below = (name, fields = {}) => company.addTeam(name, { parentTeamId: product.id, ...fields });
  const [design, research, secret] = [
    await below("Design"),
    await below("Research"),
    await below("Secret", { visibility: "private" }),
  ];
  await company.addPerson("Co-manager", { role: "manager", teamId: product.id });
  const ines = await company.addPerson("Inês", { role: "manager", teamId: design.id });
  await company.addPerson("Felix", { teamId: design.id });
  await company.addPerson("Rita", { teamId: research.id });
  await company.addPerson("Sam", { teamId: secret.id });

  expect(await names(jonas)).toEqual(["Inês", "Mina", "Rita"]);
  expect(await names(ines)).toEqual(["Felix"]);
  expect(await names(company.admin)).toEqual(["Co-manager", "Jonas", "Sam"]);

  await ok(company.admin.post(`/members/${ines.id}/deactivate`, { successorId: jonas.id }));
  expect(await names(jonas)).toContain("Felix");
});

test("figures go to a person's managers and admins, and count only items that the viewer can see", async () => {
  const secret = await company.addTeam("Secret", { visibility: "private" });
  await ok(mina.account.post("/invites/accept", await invite(company.admin, { teamId: secret.id })));
  await mina.addItem("problems", "Hidden", { teamId: secret.id });
  await mina.addItem("plans", "Overdue", { dueDate: THIS_WEEK });
  await mina.answerPulse(2);
  const observer = await company.addPerson("Victor", { role: "observer", observerTeamIds: [product.id] });
  const otherManager = await company.addPerson("Grace", { role: "manager", teamId: secret.id });
  const figuresFor = async (viewer) => (await page(viewer, `teamId=${product.id}&q=mina`)).data[0].figures;

  expect(await figuresFor(jonas)).toEqual({ plans: 1, plansDone: 0, overdue: 1, problems: 0, happiness: 2 });
  expect((await figuresFor(company.admin)).problems).toBe(1);
  for (const viewer of [observer, otherManager]) {
    expect(await figuresFor(viewer)).toBeNull();
    expect(await names(viewer, `teamId=${product.id}&filter=needsHelp`)).toEqual([]);
    expect(await summary(viewer, `teamId=${product.id}`)).toMatchObject({
      figures: null,
      counts: { needsHelp: 0 },
    });
  }
});

test("the summary counts what each filter lists, and hides an average of fewer than three", async () => {
  const lea = await company.addPerson("Lea", { teamId: product.id });
  const omar = await company.addPerson("Omar", { teamId: product.id });
  await Promise.all([
    mina.submit(),
    lea.addItem("problems", "Blocked"),
    mina.answerPulse(5),
    lea.answerPulse(4),
  ]);
  expect((await summary(jonas)).figures.happiness).toBeNull();
  await omar.answerPulse(3);

  expect(await summary(jonas)).toMatchObject({
    expected: 3,
    submitted: 1,
    counts: { all: 3, toReview: 1, missing: 2, needsHelp: 1, leftOver: 1 },
    figures: { problems: 1, happiness: 4 },
  });
  expect(await names(jonas, "filter=needsHelp")).toEqual(["Lea"]);
  server.clock.set(`${NEXT_WEEK}T00:00:00Z`);
  await ok(review(jonas, mina));
  expect(await names(jonas, "filter=leftOver")).toEqual(["Lea", "Omar"]);
});

test("an observer gets the teams on their list, which may be none", async () => {
  const observing = (observerTeamIds) => company.addPerson("Victor", { role: "observer", observerTeamIds });
  expect(await names(await observing([product.id]))).toEqual(["Jonas", "Mina"]);
  expect(await names(await observing([]))).toEqual([]);
});

test("a large team comes in pages, without gaps or repeats", async () => {
  await Promise.all(Array.from({ length: 52 }, () => company.addPerson("Namesake", { teamId: product.id })));
  const first = await page(jonas);
  const second = await page(jonas, `cursor=${first.nextCursor}`);
  expect(new Set([...first.data, ...second.data].map(({ person }) => person.id)).size).toBe(53);
  expect([second.data.length, second.nextCursor]).toEqual([3, null]);
});
