import { randomUUID } from "node:crypto";

import { ok } from "@quarterbeat/backend/test/support/client";
import { inCompany as actingIn } from "@quarterbeat/backend/test/support/people";
import { inCompany } from "@quarterbeat/contract/companyLink";
import { pathTo } from "@quarterbeat/contract/links";

import { expect, test } from "./support/fixtures";
import { button, expectAccessible, heading, text } from "./support/steps";

/** A headless browser has no tray to show a notification in, or to tap it from. */
function recordNotifications() {
  window.notifications = [];
  window.Notification = class {
    static permission = "default";
    static async requestPermission() {
      Notification.permission = "granted";
      return "granted";
    }
    constructor(title) {
      this.title = title;
      window.notifications.push(this);
    }
    close() {}
  };
}

test("a link or a notification from a person's other company opens there", async ({
  open,
  server,
  company: { admin },
}) => {
  const { id } = await ok(
    admin.account.post("/companies", { id: randomUUID(), name: "Side Project", quarterStartMonth: 1 }),
  );
  const item = await actingIn(server, admin, id).addItem("plans", "Register the name");
  const page = await open(admin, inCompany(id, pathTo("Item", { id: item.id })));
  await expect(text(page, "Register the name")).toBeVisible();
  await expect(page).toHaveURL(`/items/${item.id}`);

  await page.addInitScript(recordNotifications);
  await page.goto(pathTo("NotificationSettings"));
  await button(page, "Turn on notifications").click();
  await button(page, "Send a test notification").click();
  const titles = () => page.evaluate(() => window.notifications.map(({ title }) => title));
  await expect.poll(titles).toEqual(["Notifications work"]);
  await expectAccessible(page);

  await page.getByRole("link", { name: "My Week" }).click();
  await ok(admin.post("/test-push"));
  await expect.poll(titles).toHaveLength(2);
  await page.evaluate(() => window.notifications[1].onclick());
  await expect(text(page.getByRole("navigation"), "Acme Test")).toBeVisible();
  await expect(page).toHaveURL(pathTo("NotificationSettings"));
});

test("an error in the browser reaches the server's log without its words", async ({ open, server }) => {
  const page = await open(null);
  await expect(heading(page, "Sign in")).toBeVisible();
  await page.evaluate(() => dispatchEvent(new ErrorEvent("error", { error: new RangeError("Secret plan") })));
  await expect.poll(() => server.log.join()).toContain("RangeError");
  expect(server.log.join()).not.toContain("Secret plan");
});
