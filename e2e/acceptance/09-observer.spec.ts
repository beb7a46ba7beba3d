import { outcome } from "@quarterbeat/backend/test/support/client";
import { THIS_WEEK } from "@quarterbeat/backend/test/support/testServer";

import { DEVICES, expect, test } from "../support/fixtures";
import { heading, link, text } from "../support/steps";

const WRITES = /^(add|new|create|edit|delete|drop|mark|submit|send|like|upvote|review|check in|ask)/i;

async function expectNoWriteControl(page) {
  await expect(page.getByRole("textbox")).toHaveCount(0);
  await expect(page.getByRole("button", { name: WRITES })).toHaveCount(0);
}

for (const [name, device] of DEVICES) {
  test(`an observer reads their team, has no way to add an item, and the API refuses one (${name})`, async ({
    open,
    company,
  }) => {
    const { id: teamId } = await company.addTeam("Team X");
    const mina = await company.addPerson("Mina Okafor", { teamId });
    const victor = await company.addPerson("Victor", { role: "observer", observerTeamIds: [teamId] });
    const item = await mina.addItem("plans", "Draft the launch plan");
    const unlisted = await company.admin.addItem("plans", "Not for observers");

    const page = await open(victor, "/week", device);
    await expect(heading(page, "Team report")).toBeVisible();
    await expect(link(page, "My Week")).toHaveCount(0);
    await link(page, "Mina Okafor").first().click();
    await expect(link(page, item.text)).toBeVisible();
    await expectNoWriteControl(page);
    await link(page, item.text).click();
    await expect(page).toHaveURL(`/items/${item.id}`);
    await expect(text(page, item.text).first()).toBeVisible();
    await expectNoWriteControl(page);
    await page.goto(`/items/${unlisted.id}`);
    await expect(text(page, "Not found")).toBeVisible();

    const attempt = {
      id: crypto.randomUUID(),
      weekStart: THIS_WEEK,
      categoryId: item.categoryId,
      text: "Mine",
      teamId,
    };
    expect(await outcome(victor.post("/items", attempt))).toBe("403 forbidden");
    expect(await outcome(company.admin.get(`/items/${attempt.id}`))).toBe("404 not_found");
  });
}
