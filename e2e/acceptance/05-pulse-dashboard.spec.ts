import { expect, test } from "../support/fixtures";
import { card, link, text } from "../support/steps";

test("the dashboard hides the happiness average, from an admin too, until three people have answered", async ({
  open,
  company,
}) => {
  const [mina, lea] = [await company.addPerson("Mina"), await company.addPerson("Lea")];
  await Promise.all([mina.submit(), mina.answerPulse(4), lea.answerPulse(5)]);
  const page = await open(company.admin, "/dashboard");

  await expect(text(card(page, "Happiness"), "An average shows once 3 people have answered.")).toBeVisible();
  await expect(text(page, "Left out for lack of data: Objectives, Happiness, Not overdue.")).toBeVisible();

  await company.admin.answerPulse(4);
  await expect(link(card(page, "Health score"), "Happiness: 4.3")).toBeVisible();
});
