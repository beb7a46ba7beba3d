import { comment } from "@quarterbeat/backend/feature/comment/test/feedback";
import { addKpi, addMeasured, addProject } from "@quarterbeat/backend/feature/goal/test/goals";
import { outcome } from "@quarterbeat/backend/test/support/client";
import { THIS_WEEK } from "@quarterbeat/backend/test/support/testServer";

import { DEVICES, expect, test } from "../support/fixtures";
import { heading, link, text } from "../support/steps";

const WRITE_LABEL =
  /^(add|new|create|edit|delete|remove|drop|mark|submit|send|like|upvote|review|check in|ask|answer|reply|enter)\b/i;

async function expectNoWriteControl(page) {
  await expect(page.getByRole("textbox")).toHaveCount(0);
  await expect(page.getByRole("button", { name: WRITE_LABEL })).toHaveCount(0);
}

async function createObservedTeam(company) {
  const { id: teamId } = await company.addTeam("Team X");
  const member = await company.addPerson("Mina Okafor", { teamId });
  const observer = await company.addPerson("Victor", { role: "observer", observerTeamIds: [teamId] });
  return { member, observer, item: await member.addItem("plans", "Draft the plan #launch") };
}

for (const [deviceName, device] of DEVICES) {
  test(`an observer reads a member's week, with no way to add an item (${deviceName})`, async ({
    open,
    company,
  }) => {
    const { observer } = await createObservedTeam(company);
    const page = await open(observer, "/week", device);
    await expect(heading(page, "Team report")).toBeVisible();
    await expect(link(page, "My Week")).toHaveCount(0);
    await link(page, "Mina Okafor").first().click();
    await expect(text(page, "Draft the plan")).toBeVisible();
    await expectNoWriteControl(page);
  });
}

test("the API refuses an observer's item", async ({ company }) => {
  const { observer, item } = await createObservedTeam(company);
  const { categoryId, teamId } = item;
  const request = { id: crypto.randomUUID(), weekStart: THIS_WEEK, categoryId, teamId, text: "Mine" };
  expect(await outcome(observer.post("/items", request))).toBe("403 forbidden");
  expect(await outcome(company.admin.get(`/items/${request.id}`))).toBe("404 not_found");
});

test("an observer's other screens show content and no write control", async ({ open, company }) => {
  const { member, observer, item } = await createObservedTeam(company);
  await comment(company.admin, item, "Looks good");
  const objective = await addMeasured(member, 50, { title: "Grow revenue" });
  const kpi = await addKpi(member, { name: "Weekly demos" });
  const project = await addProject(member, { name: "Spring launch", tag: "launch" });
  const expectedTextByPath = {
    [`/items/${item.id}`]: "Looks good",
    [`/people/${member.id}`]: "Grow revenue",
    "/okrs": "Grow revenue",
    [`/okrs/${objective.id}`]: objective.keyResult.title,
    "/kpis": "Weekly demos",
    [`/kpis/${kpi.id}`]: "Weekly demos",
    "/projects": "Spring launch",
    [`/projects/${project.id}`]: "Draft the plan",
    "/feed": "Draft the plan",
  };

  const page = await open(observer);
  for (const [path, expectedText] of Object.entries(expectedTextByPath)) {
    await test.step(path, async () => {
      await page.goto(path);
      await expect(text(page, expectedText).first()).toBeVisible();
      await expectNoWriteControl(page);
    });
  }
});
