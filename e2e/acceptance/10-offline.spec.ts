import { expect, PHONE, test } from "../support/fixtures";
import { untilStoredForOffline, WITH_SERVICE_WORKER } from "../support/offline";
import { card, link, quickAdd, saved, text } from "../support/steps";

const PLANS = ["Call the supplier", "Draft the budget"];
const plans = (page) => link(card(page, "Plans"), /supplier|budget/);

async function addBoth(phone) {
  for (const plan of PLANS) await quickAdd(phone, "Add a plan", plan);
  await expect(phone.getByRole("img", { name: "Not sent yet" })).toHaveCount(2);
}

async function expectEachOnce(person, phone, laptop) {
  await expect(plans(laptop)).toContainText(PLANS, { timeout: 30_000 });
  await saved(phone);
  for (const page of [laptop, phone]) await expect(plans(page)).toHaveCount(2);
  expect((await person.week()).items.map((item) => item.text)).toEqual(PLANS);
}

test("two items added in airplane mode outlast a restart, and reach another device once", async ({
  open,
  company: { admin },
}) => {
  const laptop = await open(admin);
  const phone = await open(admin, "/", { ...PHONE, ...WITH_SERVICE_WORKER });
  await untilStoredForOffline(phone);
  await phone.context().setOffline(true);
  await addBoth(phone);
  await expect(text(phone, "You are offline. 2 changes are waiting to be sent.")).toBeVisible();

  await phone.reload();
  await expect(plans(phone)).toHaveCount(2);
  await expect(plans(laptop)).toHaveCount(0);

  await phone.context().setOffline(false);
  await expectEachOnce(admin, phone, laptop);
  await expect(text(phone, "You are offline.")).toBeHidden();
});

test("an item whose reply is lost after the server has saved it is not doubled", async ({
  open,
  company: { admin },
}) => {
  const laptop = await open(admin);
  const phone = await open(admin, "/", PHONE);
  await expect(card(phone, "Plans")).toBeVisible();
  await phone.context().setOffline(true);
  await addBoth(phone);

  const statuses = [];
  await phone.route("**/items", async (route) => {
    const response = await route.fetch();
    statuses.push(response.status());
    await (response.status() === 201 ? route.abort("connectionreset") : route.fulfill({ response }));
  });
  await phone.context().setOffline(false);
  await expectEachOnce(admin, phone, laptop);
  expect(statuses).toEqual([201, 200, 201, 200]);
});
