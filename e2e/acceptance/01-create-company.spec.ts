import { newAddress } from "@quarterbeat/backend/test/support/people";

import { DEVICES, expect, test } from "../support/fixtures";
import { button, field, heading, link, signUp, text } from "../support/steps";

for (const [name, device] of DEVICES) {
  test(`creating a company makes its creator admin, with an empty week (${name})`, async ({
    open,
    server,
  }) => {
    const page = await open(null, "/", device);
    await link(page, "Create an account").click();
    await signUp(page, server, "Nora Lindqvist", newAddress());

    await page.getByRole("radio", { name: "Create a company" }).click();
    await field(page, "Company name").fill("Acme Test");
    await button(page, "Create company").click();

    await expect(heading(page, "My Week")).toBeVisible();
    await expect(text(page, "No plans yet — add your first")).toBeVisible();
    await page.goto("/settings");
    await expect(text(page, /^Admin$/)).toBeVisible();
  });
}
