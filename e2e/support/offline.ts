import { expect } from "@playwright/test";

export const WITH_SERVICE_WORKER = { serviceWorkers: "allow" };

export const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));

/** Waits until the device holds the app's files, and a read with these words in it. */
export async function untilStoredForOffline(page, words = "quarterReports") {
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe("activated");
  await expect.poll(() => stored(page)).toContain(words);
}
