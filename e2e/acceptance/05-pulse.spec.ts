import { expect, PHONE, test } from "../support/fixtures";
import { card, text } from "../support/steps";

test("four stars take the pulse card away, and the average waits for three answers", async ({
  open,
  company,
}) => {
  const [mina, lea] = [await company.addPerson("Mina"), await company.addPerson("Lea")];
  await lea.answerPulse(5);
  const page = await open(mina, "/", PHONE);

  await card(page, "Pulse").getByRole("radio", { name: "4 stars" }).tap();
  await expect(card(page, "Pulse")).toBeHidden();
  await expect.poll(async () => (await mina.week()).pulse[0].stars).toBe(4);
  await page.reload();
  await expect(text(page, "The team average shows once 3 people have answered")).toBeVisible();

  await company.admin.answerPulse(5);
  await card(page, "Your answers").getByRole("radio", { name: "3 stars" }).tap();
  await expect(text(page, "Team average about 4.5")).toBeVisible();
});
