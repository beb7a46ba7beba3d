import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { PASSWORD } from "@quarterbeat/backend/test/support/people";

// Screens that lie behind the open one stay mounted, so these find only what is in view.
export const button = (within, name) => within.getByRole("button", { name, exact: true });
export const link = (within, name) => within.getByRole("link", { name });
export const heading = (within, name) => within.getByRole("heading", { name, exact: true });
export const card = (within, name) => within.getByRole("group", { name, exact: true });
export const field = (within, label) => within.getByLabel(label, { exact: true }).filter({ visible: true });
export const text = (within, words) => within.getByText(words).filter({ visible: true });

export async function mailedCode(server, address, mailsBefore = 0) {
  await expect.poll(() => server.mailsTo(address).length).toBeGreaterThan(mailsBefore);
  return server.mailsTo(address).at(-1).subject.match(/\d{6}/)[0];
}

export async function signUp(page, server, name, email) {
  const mailsBefore = server.mailsTo(email).length;
  await field(page, "Your name").fill(name);
  await field(page, "E-mail").fill(email);
  await field(page, "Password").fill(PASSWORD);
  await button(page, "Create account").click();
  await field(page, "6-digit code").fill(await mailedCode(server, email, mailsBefore));
  await button(page, "Verify").click();
}

export async function signIn(page, email, password = PASSWORD) {
  await field(page, "E-mail").fill(email);
  await field(page, "Password").fill(password);
  await button(page, "Sign in").click();
}

export async function quickAdd(page, prompt, words) {
  await field(page, prompt).fill(words);
  await field(page, prompt).press("Enter");
}

/** Waits until no row is marked as unsent. */
export async function saved(page) {
  await expect(page.getByRole("img", { name: "Not sent yet" })).toHaveCount(0);
}

/** Drags to the right: by touch on a touch screen, otherwise by mouse. */
export async function swipeRight(page, target, distance = 160) {
  // The gesture code loads after the first screen.
  await expect(target.locator("xpath=ancestor::*[contains(@style, 'pan-y')]")).toBeAttached();
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  const [x, y] = [box.x + 20, box.y + box.height / 2];
  if (await page.evaluate(() => navigator.maxTouchPoints === 0)) {
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x + distance, y, { steps: 8 });
    return page.mouse.up();
  }
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) => devtools.send("Input.dispatchTouchEvent", { type, touchPoints });
  await touch("touchStart", [{ x, y }]);
  for (let step = 1; step <= 8; step++) await touch("touchMove", [{ x: x + (distance * step) / 8, y }]);
  await touch("touchEnd", []);
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"])
    .analyze();
  expect(
    violations.map(
      ({ id, nodes }) =>
        `${id}: ${nodes.map((node) => `${node.html.slice(0, 200)} ${node.failureSummary}`).join(" | ")}`,
    ),
  ).toEqual([]);
}
