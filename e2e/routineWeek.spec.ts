import { addKeyResult, addObjective, readObjective } from "@quarterbeat/backend/feature/goal/test/goals";

import { expect, PHONE, test } from "./support/fixtures";
import { button, card, field } from "./support/steps";

test("a routine week takes at most 10 taps, all on My Week", async ({ open, company }) => {
  const mina = await company.addPerson("Mina");
  const objective = await addObjective(mina);
  await addKeyResult(mina, objective, { title: "Customers" });
  await mina.addItem("plans", "Write the brief");
  await mina.addItem("plans", "Call the agency");
  const page = await open(mina, "/week", PHONE);
  let tapCount = 0;
  await page.exposeFunction("countTap", () => tapCount++);
  await page.evaluate(() => addEventListener("pointerdown", () => countTap(), true));

  await card(page, "Pulse").getByRole("radio", { name: "4 stars" }).tap();
  await button(page, "Done: Write the brief").tap();
  await button(page, "Done: Call the agency").tap();
  await button(page, "Add a plan for next week").tap();
  await expect(field(page, "Add a plan for next week")).toBeFocused();
  await page.keyboard.type("Plan the launch\n");
  await button(page, "Check in Customers").tap();
  await expect(field(page, "Value")).toBeFocused();
  await page.keyboard.type("40\n");
  await button(page, "Submit").tap();

  await expect.poll(mina.week).toMatchObject({
    report: { state: "submitted" },
    pulse: [{ stars: 4 }],
    measures: { plansDone: 2 },
    items: expect.arrayContaining([expect.objectContaining({ text: "Plan the launch" })]),
  });
  expect((await readObjective(mina, objective)).progress).toBe(0.4);
  await expect(page).toHaveURL("/week");
  expect(tapCount).toBe(6);
});
