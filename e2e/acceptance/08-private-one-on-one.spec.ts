import { randomUUID } from "node:crypto";

import { connect } from "@quarterbeat/backend/feature/live/test/liveClient";
import { ok, outcome } from "@quarterbeat/backend/test/support/client";
import { FEED_TOPIC } from "@quarterbeat/contract/feed";
import { noticesTopic } from "@quarterbeat/contract/notice";
import { ONE_ON_ONES_TOPIC, threadTopic } from "@quarterbeat/contract/oneOnOne";
import { ORGANISATION_TOPIC } from "@quarterbeat/contract/topic";

import { expect, PHONE, test } from "../support/fixtures";
import { button, expectAccessible, field, heading, saved, text } from "../support/steps";

const SECRET = "I am thinking about a sabbatical";

test("a member's one-on-one can be neither found nor loaded by another member or an admin", async ({
  open,
  company,
  server,
}) => {
  const { id: teamId } = await company.addTeam("Product");
  const jonas = await company.addPerson("Jonas Berg", { role: "manager", teamId });
  const mina = await company.addPerson("Mina Okafor", { teamId });
  const others = [await company.addPerson("Lea Costa", { teamId }), company.admin];

  const page = await open(mina, "/one-on-ones", PHONE);
  await button(page, "Start a one-on-one").click();
  await page.getByRole("button", { name: "Jonas Berg" }).click();
  await expect(heading(page, "Jonas Berg")).toBeVisible();
  const [thread] = (await ok(jonas.get("/one-on-ones"))).data;
  const path = `/one-on-ones/${thread.id}`;
  const topics = [
    ONE_ON_ONES_TOPIC,
    threadTopic(thread.id),
    noticesTopic(jonas.id),
    FEED_TOPIC,
    ORGANISATION_TOPIC,
  ];
  const apps = await Promise.all(others.map((other) => connect(server.url, other, topics)));
  for (const app of apps) app.events.length = 0;

  await field(page, "Write a private message").fill(SECRET);
  await button(page, "Send").click();
  await saved(page);
  await expectAccessible(page);
  await expect(text(await open(jonas, path), SECRET)).toBeVisible();

  // Events keep their order, so once this one has arrived, none about the message is still on its way.
  await company.addTeam("Marker");
  for (const app of apps) await expect.poll(app.changes).toEqual([ORGANISATION_TOPIC]);

  for (const other of others) {
    await expect(text(await open(other, path), "Not found")).toBeVisible();
    for (const part of ["", "/messages", "/talking-points"])
      expect(await outcome(other.get(path + part))).toBe("404 not_found");
    expect(await outcome(other.post(`${path}/messages`, { id: randomUUID(), text: "Hello" }))).toBe(
      "404 not_found",
    );
    for (const list of ["/one-on-ones", "/search?q=sabbatical", "/feed", "/inbox", "/notifications"])
      expect(JSON.stringify(await ok(other.get(list)))).not.toMatch(new RegExp(`${SECRET}|${thread.id}`));
  }
  await server.runJobs();
  expect(
    JSON.stringify([await ok(jonas.get("/notifications")), server.catcher.mails, server.log]),
  ).not.toContain(SECRET);
});
