import { DAY } from "@quarterbeat/domain/time/instant";
import { expect, test } from "vitest";

import { ok } from "../../../test/support/client";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { NEXT_WEEK, THIS_WEEK } from "../../../test/support/testServer";
import { ask } from "../../comment/test/feedback";
import { FRIDAY } from "../../scheduledMail/test/mailServer";

const server = serverForTests();

/** `leaver` has an open plan, and is active until `deactivateLeaver` is called. */
async function createCompanyWithLeaver() {
  const { admin, addPerson } = await createCompany(server);
  const [colleague, leaver] = [await addPerson("Colin"), await addPerson("Lea")];
  return {
    admin,
    colleague,
    leaver,
    plan: await leaver.addItem("plans", "Plan", { dueDate: "2027-02-20" }),
    deactivateLeaver: () => ok(admin.post(`/members/${leaver.id}/deactivate`, {})),
  };
}

test.each([
  "/directory",
  "/one-on-ones/partners",
  "/items/:id/mentionable",
  `/weeks/${THIS_WEEK}/team-report`,
  "/dashboard/people",
])("GET C%s omits a deactivated member", async (template) => {
  const { admin, colleague, leaver, plan, deactivateLeaver } = await createCompanyWithLeaver();
  await deactivateLeaver();
  const body = JSON.stringify(await ok(admin.get(template.replace(":id", plan.id))));
  expect(body).toContain(colleague.id);
  expect(body).not.toContain(leaver.id);
});

test("a deactivated member counts in the dashboard's earlier weeks only", async () => {
  const { admin, deactivateLeaver } = await createCompanyWithLeaver();
  server.clock.advance(7 * DAY);
  await deactivateLeaver();
  const readDashboard = (week) => ok(admin.get(`/dashboard?week=${week}`));
  expect(await readDashboard(THIS_WEEK)).toMatchObject({ reports: { expected: 3 }, items: { open: 1 } });
  expect(await readDashboard(NEXT_WEEK)).toMatchObject({ reports: { expected: 2 }, items: { open: 0 } });
});

test("a deactivated member receives no reminder or notification mail", async () => {
  const { admin, colleague, leaver, plan, deactivateLeaver } = await createCompanyWithLeaver();
  await ask(admin, plan, "When?");
  await deactivateLeaver();
  server.clock.set(FRIDAY);
  await server.runSchedules();
  expect(server.mailsTo(colleague.email)).not.toEqual([]);
  expect(server.mailsTo(leaver.email)).toEqual([]);
});
