import { DEVICES, expect, test } from "../support/fixtures";
import { card, link, quickAdd, saved, swipeRight } from "../support/steps";

for (const [name, device] of DEVICES) {
  test(`a swiped plan sits in Progress, done and tagged (${name})`, async ({ open, company: { admin } }) => {
    const page = await open(admin, "/", device);
    await quickAdd(page, "Add a plan", "Draft #launch plan");
    await swipeRight(page, link(card(page, "Plans"), "Draft #launch plan"));

    await expect(link(card(page, "Progress"), "Draft #launch plan")).toBeVisible();
    await expect(link(card(page, "Plans"), "Draft #launch plan")).toBeHidden();
    await saved(page);
    expect((await admin.week()).items).toMatchObject([
      { categoryName: "Progress", status: "done", tags: ["launch"] },
    ]);
  });
}
