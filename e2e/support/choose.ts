/** Opens the field with this label, and picks the option whose name starts with these words. */
export async function choose(page, label, option) {
  await page.getByRole("button", { name: new RegExp(`^${label}(:|$)`) }).click();
  await page
    .getByRole("dialog", { name: label, exact: true })
    .getByRole("button", { name: new RegExp(`^${option}`) })
    .click();
}
