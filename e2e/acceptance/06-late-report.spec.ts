import { THIS_WEEK } from "@quarterbeat/backend/test/support/testServer";

import { expect, PHONE, test } from "../support/fixtures";
import { button, link, text } from "../support/steps";

test("a draft turns late as Monday begins, and the Team report flags it", async ({
  open,
  company,
  server,
}) => {
  const mina = await company.addPerson("Mina Okafor");
  const manager = await open(company.admin, `/team?week=${THIS_WEEK}`);
  server.clock.set("2027-02-21T23:59:00Z");
  await manager.reload();
  await expect(link(manager, "Mina Okafor")).toContainText("Missing");

  server.clock.set("2027-02-22T00:00:00Z");
  await manager.reload();
  await expect(link(manager, "Mina Okafor")).toContainText("Late");
  expect((await mina.week(THIS_WEEK)).report.state).toBe("late");

  const member = await open(mina, "/", PHONE);
  await button(member, "Finish last week").click();
  await expect(text(member, "This is last week")).toBeVisible();
  await button(member, "Submit").click();
  await expect.poll(async () => (await mina.week(THIS_WEEK)).report.submittedAt).not.toBeNull();
  await manager.reload();
  await expect(link(manager, "Mina Okafor")).toContainText("Submitted late");
});
