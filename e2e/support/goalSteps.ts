import { button } from "./steps";

/** A button in the sheet on top, by a part of its name. */
export const option = (page, name) => page.getByRole("dialog").last().getByRole("button", { name });

export async function chooseAction(page, name) {
  await button(page, "More actions").click();
  await option(page, name).click();
}
