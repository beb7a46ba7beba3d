import { readFile } from "node:fs/promises";

import { addMeasured, ofCompany } from "@quarterbeat/backend/feature/goal/test/goals";
import { acceptInvite } from "@quarterbeat/backend/feature/import/test/importFile";
import { newAddress } from "@quarterbeat/backend/test/support/people";

import { expect, PHONE, test } from "./support/fixtures";
import { choose } from "./support/sheetSteps";
import { button, card, expectAccessible, link, text } from "./support/steps";

async function chooseFile(page, buttonName, buffer, name = "sheet.csv") {
  const chooser = page.waitForEvent("filechooser");
  await button(page, buttonName).click();
  await (await chooser).setFiles({ name, mimeType: "", buffer });
}

async function downloadFile(page, buttonName) {
  const event = page.waitForEvent("download");
  await button(page, buttonName).click();
  const download = await event;
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

const buildCsv = (...lines) => Buffer.from(lines.join("\r\n"));

test("an admin goes from a staff list and an OKR sheet to a working company", async ({
  open,
  server,
  company: { admin },
}) => {
  const email = newAddress();
  const page = await open(admin);
  await link(page, "Import a spreadsheet").click();
  await chooseFile(
    page,
    "Choose a file",
    buildCsv("Our staff", "Name;E-mail;Team;Role", `Mina Okafor;${email};Sales;Manager`),
  );
  await expect(card(page, "People")).toContainText("Manager · Sales");
  await button(page, "Import people").click();

  await page.getByRole("button", { name: "Import your OKRs" }).click();
  await chooseFile(
    page,
    "Choose a file",
    buildCsv(
      "Team;Objective;Key result;Owner;Target;Current",
      "Sales;Win the north;Deals;Mina Okafor;1.200;300",
    ),
  );
  await expect(card(page, "Problems")).toContainText("Row 2Target “1.200”");
  await expectAccessible(page);
  await choose(page, "Decimal separator", "Comma");
  await button(page, "Import OKRs").click();
  await expect(text(page, "Your OKRs are imported.")).toBeVisible();

  expect(server.mailsTo(email)).toEqual([]);
  await page.getByRole("button", { name: /^Send/ }).click();
  await expect.poll(() => server.mailsTo(email)).toHaveLength(1);

  const memberPage = await open(await acceptInvite(server, admin, email), "/okrs?filter=mine", PHONE);
  await expect(link(memberPage, "Win the north")).toBeVisible();
  await expect(text(memberPage, "25%")).toBeVisible();
});

test("on a phone, an undecodable file is explained and can be replaced by the template", async ({
  open,
  company,
}) => {
  const page = await open(company.admin, "/settings/import", PHONE);
  const template = await downloadFile(page, "Excel template");
  await expectAccessible(page);
  await chooseFile(page, "Choose a file", Buffer.from("Email,Name\nzoe@example.test,Zoë", "latin1"));
  await expect(page.getByRole("alert")).toContainText("CSV UTF-8");
  await chooseFile(page, "Replace file", template.content, template.name);
  await expect(card(page, "New teams")).toContainText("Product > Design");
});

test("a member downloads the OKRs, and is not offered the company export", async ({ open, company }) => {
  await addMeasured(company.admin, 40, { ...ofCompany(company), title: "Win the north" });
  const page = await open(await company.addPerson("Mina"), "/settings/export", PHONE);
  const { name, content } = await downloadFile(page, "Export OKRs");
  expect(name).toMatch(/^quarterbeat-okrs-.*\.csv$/);
  expect(content.toString()).toContain("Win the north");
  await expect(button(page, "Export everything")).toHaveCount(0);
  await expectAccessible(page);
});
