import { addObjective, ofTeam, readObjective } from "@quarterbeat/backend/feature/goal/test/goals";
import { makeObjectiveRepository } from "@quarterbeat/backend/feature/objective/objectiveRepository";

import { expect, test } from "../support/fixtures";
import { chooseAction, option } from "../support/sheetSteps";
import { button, field } from "../support/steps";

test("an objective cannot go under itself or anything below it, and nothing is saved", async ({
  open,
  company,
  server,
}) => {
  const { admin } = company;
  const team = await addObjective(admin, { ...ofTeam(company.firstTeamId), title: "Win the market" });
  const personal = await addObjective(admin, { title: "Learn why trials stall", parentId: team.id });
  // No valid edit gives a personal objective a child, so this one is put there behind the rules' back.
  const child = await addObjective(admin, { title: "Call ten customers" });
  await makeObjectiveRepository(server.db).update(child.id, { parentId: personal.id });
  const page = await open(admin);

  for (const [objective, parent] of [
    [personal, child],
    [personal, personal],
    [team, personal],
  ]) {
    await page.goto(`/okrs/${objective.id}`);
    await chooseAction(page, "Edit objective");
    await field(page, "Title").fill("Changed");
    await option(page, "Parent objective").click();
    await option(page, parent.title).click();
    await button(page, "Save").click();

    await expect(page.getByRole("alert").filter({ hasText: "That would make a cycle" })).toBeVisible();
    expect(await readObjective(admin, objective)).toMatchObject({
      title: objective.title,
      parentId: objective.parentId,
    });
  }
});
