import { randomUUID } from "node:crypto";

import { DAY } from "@quarterbeat/domain/time/instant";
import { expect, test } from "vitest";

import { ok, outcome } from "../../../test/support/client";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { THIS_WEEK } from "../../../test/support/testServer";

const server = serverForTests();
const addCategory = (person, name, fields = {}) =>
  person.post("/categories", { id: randomUUID(), name, ...fields });
const sections = async (person, week) => (await person.week(week)).categories.map(({ name }) => name);

test("a manager's category reaches their team alone, and the company's form is not theirs to edit", async () => {
  const { admin, addTeam, addPerson, firstTeamId } = await createCompany(server);
  const { id: teamId } = await addTeam("Sales");
  const grace = await addPerson("Grace", { role: "manager", teamId });
  await ok(addCategory(grace, "Deals", { teamId }));
  expect(await sections(grace)).toEqual(["Progress", "Plans", "Problems", "Deals"]);
  expect(await sections(admin)).toEqual(["Progress", "Plans", "Problems"]);

  const form = await ok(grace.get("/report-form"));
  expect(form).toMatchObject({ teamId, editable: [teamId] });
  expect(await outcome(addCategory(grace, "For all"))).toBe("403 forbidden");
  expect(await outcome(addCategory(grace, "For others", { teamId: firstTeamId }))).toBe("403 forbidden");
  expect(await outcome(grace.patch(`/categories/${form.categories[0].id}`, { name: "Wins" }))).toBe(
    "403 forbidden",
  );
  expect(await outcome(addCategory(grace, "Wins", { teamId, id: form.categories[0].id }))).toBe(
    "409 id_taken",
  );
});

test("built-in categories can be renamed and moved but not switched off, and names do not repeat", async () => {
  const { admin } = await createCompany(server);
  const [progress, , problems] = (await admin.week()).categories;
  const edit = ({ id }, edits, person = admin) => outcome(person.patch(`/categories/${id}`, edits));
  await edit(progress, { name: "Wins", order: 99 });
  await edit(problems, { order: 0 });
  await ok(addCategory(admin, "Learnings"));
  expect(await sections(admin)).toEqual(["Problems", "Plans", "Wins", "Learnings"]);
  expect(await edit(problems, { active: false })).toBe("400 invalid_input");
  expect(await outcome(addCategory(admin, "wins"))).toBe("400 invalid_input");
  expect(await edit(problems, { name: "Ours" }, (await createCompany(server)).admin)).toBe("404 not_found");
});

test("what is switched off keeps its past items and answers, and leaves later weeks", async () => {
  const { admin } = await createCompany(server);
  const category = await ok(addCategory(admin, "Learnings"));
  const question = await ok(
    admin.post("/questions", { id: randomUUID(), text: "What slowed you?", kind: "text" }),
  );
  await admin.addItem("custom", "Ask earlier");
  await ok(admin.put(`/weeks/${THIS_WEEK}/pulse/${question.id}`, { answer: "Meetings" }));

  server.clock.advance(7 * DAY);
  await ok(admin.patch(`/categories/${category.id}`, { active: false }));
  await ok(admin.patch(`/questions/${question.id}`, { active: false }));
  expect(await admin.week(THIS_WEEK)).toMatchObject({
    items: [{ categoryName: "Learnings" }],
    pulse: [{ isHappiness: true }, { isHappiness: false, answer: "Meetings" }],
  });
  expect(await admin.week()).toMatchObject({
    categories: [{}, {}, {}],
    items: [],
    pulse: [{ isHappiness: true }],
  });
});
