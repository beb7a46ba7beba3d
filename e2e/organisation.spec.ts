import { ok, outcome } from "@quarterbeat/backend/test/support/client";
import { membershipOf } from "@quarterbeat/backend/test/support/organisation";
import { createAccount, newAddress } from "@quarterbeat/backend/test/support/people";
import { THIS_WEEK } from "@quarterbeat/backend/test/support/testServer";

import { expect, PHONE, test } from "./support/fixtures";
import { choose } from "./support/sheetSteps";
import { button, card, expectAccessible, field, heading, link, quickAdd, text } from "./support/steps";

const row = (page, words) => page.getByRole("button", { name: new RegExp(`^${words}`) });

test("a new admin follows the checklist: a private team, then colleagues by mail and by code", async ({
  open,
  server,
  company: { admin },
}) => {
  const page = await open(admin, "/", PHONE);
  await link(page, "Add your teams").click();
  await button(page, "New team").click();
  await field(page, "Name").fill("Legal");
  await row(page, "Private").click();
  await expectAccessible(page);
  await button(page, "Create team").click();
  await expect(row(page, "Legal")).toContainText("Private");
  await button(page, "Back").click();

  const email = newAddress();
  await link(page, "Invite your colleagues").click();
  await button(page, "Invite by e-mail").click();
  await field(page, "E-mail addresses").fill(`${email}\nlea.example.test`);
  await button(page, "Invite").click();
  await expect(text(page, "Not an address: lea.example.test")).toBeVisible();
  await field(page, "E-mail addresses").fill(`Mina <${email}>, ${admin.email}`);
  await button(page, "Invite").click();
  await expect(text(page, "Already in the company")).toBeVisible();
  await button(page, "Done").click();
  await expect.poll(() => server.mailsTo(email)).toHaveLength(1);
  await expectAccessible(page);

  await button(page, "Create a link").click();
  await choose(page, "Role", "Manager");
  await choose(page, "Team", "Legal");
  await button(page, "Create link").click();
  const code = await text(page, /^\w{4}-\w{4}-\w{4}$/).innerText();
  const jonas = await createAccount(server, { name: "Jonas" });
  const other = await open(jonas);
  await field(other, "Invite code").fill(code);
  await button(other, "Join company").click();
  await expect(heading(other, "My Week")).toBeVisible();
  expect(await membershipOf({ ...jonas, companyId: admin.companyId })).toMatchObject({
    teams: [{ name: "Legal", role: "manager" }],
  });

  await page.goto("/week");
  await button(page, "Hide the set-up checklist").click();
  await expect(link(page, "Set a company objective")).toBeHidden();
});

test("inviting from a team's sheet invites into that team", async ({ open, company }) => {
  const { id: teamId } = await company.addTeam("Legal");
  const page = await open(company.admin, "/settings/teams");
  await row(page, "Legal").click();
  await button(page, "Invite people to this team").click();
  await field(page, "E-mail addresses").fill(newAddress());
  await button(page, "Invite").click();
  await expect(text(page, "Invited 1 person")).toBeVisible();
  expect((await ok(company.admin.get("/invites"))).data).toMatchObject([{ teamId }]);
});

test("a person added from a team's sheet reports in that team", async ({ open, company }) => {
  const { id: teamId } = await company.addTeam("Legal");
  const mina = await company.addPerson("Mina");
  const page = await open(company.admin, "/settings/teams");
  await row(page, "Legal").click();
  await button(page, "Add a person").click();
  await choose(page, "Person", "Mina");
  await choose(page, "Role", "Manager");
  await button(page, "Add").click();
  await expect.poll(() => membershipOf(mina)).toMatchObject({ teamId, role: "manager" });
});

test("an admin gives someone a second team, and they pick who sees an item", async ({ open, company }) => {
  const [mina, lea] = [await company.addPerson("Mina Okafor"), await company.addPerson("Lea Costa")];
  const legal = await company.addTeam("Legal", { visibility: "private" });
  const page = await open(company.admin, "/settings/people");
  await field(page, "Name or e-mail").fill("okaf");
  await expect(link(page, "Lea Costa")).toBeHidden();
  await expectAccessible(page);
  await link(page, "Mina Okafor").click();
  await choose(page, "Add a team", "Legal");
  await button(page, "Save").click();
  await expect(text(page, "Saved")).toBeVisible();
  await expectAccessible(page);

  const phone = await open(mina, "/", PHONE);
  await field(phone, "Add a plan").fill("Read the term sheet");
  await row(phone, "General · Seen by the whole company").click();
  await row(phone, "Legal").click();
  await button(phone, "Add item").click();
  await expect.poll(async () => (await mina.week()).items).toMatchObject([{ teamId: legal.id }]);
  expect((await lea.week(THIS_WEEK, mina)).items).toEqual([]);
});

test("a leaver is deactivated and restored, a team is archived, and the audit log tells of it", async ({
  open,
  company,
}) => {
  const { id: teamId } = await company.addTeam("Labs");
  const mina = await company.addPerson("Mina", { teamId });
  await company.addPerson("Lea");
  const page = await open(company.admin, `/settings/people/${mina.id}`);
  await row(page, "Deactivate").click();
  await choose(page, "Who takes over their goals", "Lea");
  await button(page, "Deactivate").click();
  await expect(button(page, "Restore access")).toBeVisible();
  expect(await outcome(mina.get("/teams"))).toBe("404 not_found");
  await button(page, "Restore access").click();
  await expect(text(page, "Mina is back")).toBeVisible();

  await page.goto("/settings/teams");
  await row(page, "Labs").click();
  await button(page, "Archive").click();
  await choose(page, "New home team for its 1 person", "General");
  await button(page, "Archive").click();
  await expect(text(page, "Labs is archived")).toBeVisible();
  await expectAccessible(page);

  await page.goto("/settings/audit-log");
  for (const entry of ["Deactivated Mina. Their goals went to Lea.", "Moved 1 person from Labs to General."])
    await expect(text(page, entry)).toBeVisible();
  await expectAccessible(page);
});

test("a manager's own category and text question appear in My Week and in the Team report", async ({
  open,
  company,
}) => {
  const { id: teamId } = await company.addTeam("Sales");
  const mina = await company.addPerson("Mina", { teamId });
  const page = await open(
    await company.addPerson("Grace", { role: "manager", teamId }),
    "/settings/report-form",
  );
  await button(page, "Add category").click();
  await quickAdd(page, "Name", "Deals");
  await button(page, "Add question").click();
  await page.getByRole("radio", { name: "Text" }).click();
  await quickAdd(page, "Question", "What slowed you down?");
  await expect(page.getByRole("switch", { name: "What slowed you down?" })).toBeChecked();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expectAccessible(page);

  const week = await open(mina);
  await quickAdd(week, "Add to Deals", "Signed Northwind");
  await button(week, "Answer").click();
  await field(week, "What slowed you down?").fill("Waiting on legal");
  await button(week, "Save").click();
  await expect.poll(async () => (await mina.week()).pulse[1].answer).toBe("Waiting on legal");

  await link(page, "Team report").click();
  await link(page, "Mina").first().click();
  await expect(link(card(page, "Deals"), "Signed Northwind")).toBeVisible();
  await expect(text(page, "Waiting on legal")).toBeVisible();
});
