import { NEXT_WEEK, THIS_WEEK } from "@quarterbeat/backend/test/support/testServer";
import { DAY } from "@quarterbeat/domain/time/instant";

import { expect, PHONE, test } from "./support/fixtures";
import { button, card, expectAccessible, field, heading, link, quickAdd, saved, text } from "./support/steps";

test("a member reports their week, and their manager reads it", async ({ open, company }) => {
  const page = await open(await company.addPerson("Mina Okafor"));
  await quickAdd(page, "Add progress", "- Shipped the checkout\n- Interviewed five customers");
  await quickAdd(page, "Add a problem", "Waiting on legal");
  await quickAdd(page, "Add a plan for next week", "Plan the launch");
  await expect(field(page, "Add a plan for next week")).toBeFocused();
  await expect(card(page, "Progress").getByRole("link")).toHaveText([
    "Shipped the checkout",
    "Interviewed five customers",
  ]);
  await button(page, "Submit report").click();
  await saved(page);
  await expectAccessible(page);

  const manager = await open(company.admin, "/team", PHONE);
  await expect(link(manager, "Mina Okafor")).toContainText("Submitted");
  await link(manager, "Mina Okafor").click();
  await expect(link(card(manager, "Problems"), "Waiting on legal")).toBeVisible();
  await expect(link(card(manager, "Next week"), "Plan the launch")).toBeVisible();
});

test("on a phone a plan gets a due date, is finished by a tap, and Undo puts it back", async ({
  open,
  company: { admin },
}) => {
  const page = await open(admin, "/", PHONE);
  await field(page, "Add a plan").fill("Review the copy");
  await button(page, "Due date").click();
  await field(page, "Or pick a date").fill("2027-02-15");
  await button(page, "Set date").click();
  await button(page, "Add item").click();

  await button(page, "Done: Review the copy").click();
  await expect(link(card(page, "Progress"), "Review the copy")).toBeVisible();
  await button(page, "Undo").click();
  await expect(link(card(page, "Plans"), "Review the copy")).toContainText("2 days overdue");
  await saved(page);
  expect((await admin.week()).measures).toMatchObject({ plansDone: 0, overdue: 1 });
});

test("an item is edited and deleted from its own address, and Back and reload work", async ({
  open,
  company: { admin },
}) => {
  const item = await admin.addItem("plans", "First words");
  const page = await open(admin);
  await link(page, "First words").click();
  await expect(page).toHaveURL(`/items/${item.id}`);
  await button(page, "Edit").click();
  await field(page, "Text").fill("Blocked by #legal");
  await button(page, "Category: Plans").click();
  await button(page, "Problems").click();
  await button(page, "Save").click();
  await page.goBack();
  await link(card(page, "Problems"), "Blocked by #legal").click();

  await page.reload();
  await expect(page).toHaveTitle("Problems · Quarterbeat");
  await button(page, "Delete").click();
  await expect(heading(page, "My Week")).toBeVisible();
  await expect(link(page, "Blocked by")).toBeHidden();
  await button(page, "Undo").click();
  await saved(page);
  expect((await admin.week()).items).toMatchObject([{ kind: "problems", tags: ["legal"] }]);
});

test("an old plan carries over with its age and locked text, until it is dropped", async ({
  open,
  server,
  company: { admin },
}) => {
  await admin.addItem("plans", "Long runner");
  server.clock.advance(14 * DAY);
  const page = await open(admin, `/week?week=${THIS_WEEK}`);
  await expect(text(page, "This week is locked")).toBeVisible();
  await expect(field(page, "Add a plan")).toBeHidden();

  await button(page, "This week").click();
  await link(page, "3rd week").click();
  await button(page, "Drop").click();
  await expect(button(page, "Edit")).toBeHidden();
  await saved(page);
  expect((await admin.week(NEXT_WEEK)).items).toHaveLength(1);
  expect((await admin.week("2027-03-08")).items).toEqual([]);
});

test("text that is too long is refused and kept, even through a reload", async ({
  open,
  company: { admin },
}) => {
  const page = await open(admin);
  const long = "word ".repeat(101).trim();
  await quickAdd(page, "Add a plan", long);
  await expect(page.getByRole("alert")).toHaveText("Use at most 500 characters.");
  await page.reload();
  await expect(field(page, "Add a plan")).toHaveValue(long);
  expect((await admin.week()).items).toEqual([]);
});
