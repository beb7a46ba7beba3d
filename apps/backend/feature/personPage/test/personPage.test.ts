import { expect, test } from "vitest";

import { ok, outcome } from "../../../test/support/client";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { LAST_WEEK, NEXT_WEEK, THIS_WEEK } from "../../../test/support/testServer";
import { upvote } from "../../comment/test/feedback";

const server = serverForTests();

const pageOf = (viewer, person, first, last) =>
  viewer.get(`/people/${person.id}/overview?first=${first}&last=${last}`);

test("a person's page has the weeks since they joined and the period's recognition; figures are for managers", async () => {
  const company = await createCompany(server);
  const mina = await company.addPerson("Mina");
  const lea = await company.addPerson("Lea");
  const plan = await mina.addItem("plans", "Carried", { dueDate: THIS_WEEK });
  await Promise.all([
    mina.answerPulse(4),
    mina.submit(),
    ok(upvote(lea, mina)),
    ok(lea.put(`/items/${plan.id}/like`)),
  ]);
  server.clock.set(`${NEXT_WEEK}T10:00:00Z`);
  await ok(mina.post(`/items/${plan.id}/finish`, { weekStart: NEXT_WEEK }));

  expect(await ok(pageOf(company.admin, mina, LAST_WEEK, "2027-03-29"))).toMatchObject({
    upvoteCount: 1,
    likeCount: 1,
    oneOnOne: { managerId: company.admin.id, memberId: mina.id },
    can: { setAway: true },
    weeks: [
      { report: { weekStart: NEXT_WEEK }, figures: { plansDone: 1, overdue: 0, happiness: null } },
      { report: { state: "submitted" }, figures: { plansDone: 0, overdue: 1, happiness: 4 } },
    ],
  });
  expect(await ok(pageOf(lea, mina, NEXT_WEEK, NEXT_WEEK))).toMatchObject({
    upvoteCount: 0,
    oneOnOne: null,
    can: { setAway: false, upvote: true },
    weeks: [{ figures: null }],
  });
});

test("a period runs forwards, for at most a year", async () => {
  const { admin } = await createCompany(server);
  for (const first of [NEXT_WEEK, "2025-01-06", "soon"])
    expect(await outcome(pageOf(admin, admin, first, THIS_WEEK))).toBe("400 invalid_input");
});
