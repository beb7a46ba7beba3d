import { button } from "./steps";

/** A button in the sheet on top, by a part of its name. */
export const option = (page, name) => page.getByRole("dialog").last().getByRole("button", { name });

export async function chooseAction(page, name) {
  await button(page, "More actions").click();
  await option(page, name).click();
}

/** Opens the field labelled `label`, and selects the option whose name starts with `optionPrefix`. */
export async function choose(page, label, optionPrefix) {
  await page.getByRole("button", { name: new RegExp(`^${label}(:|$)`) }).click();
  await page
    .getByRole("dialog", { name: label, exact: true })
    .getByRole("button", { name: new RegExp(`^${optionPrefix}`) })
    .click();
}
