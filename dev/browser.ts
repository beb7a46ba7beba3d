import type { BrowserContextOptions, LaunchOptions } from "@playwright/test";
import type { Me } from "@quarterbeat/contract/account";
import which from "which";

function findChromium(): string | undefined {
  return ["chromium", "chromium-browser", "google-chrome"]
    .map((command) => which.sync(command, { nothrow: true }))
    .find((path) => path !== null);
}

export const CHROMIUM_LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: ["--disable-gpu", "--disable-quic"],
};

/** The local storage of a browser in which `account` has signed in. */
export function buildSignedInStorage(
  origin: string,
  token: string,
  account: Me,
): NonNullable<BrowserContextOptions["storageState"]> {
  const userId = account.user.id;
  const localStorage = [
    { name: "credential", value: JSON.stringify({ userId, token }) },
    { name: `person:${userId}:account`, value: JSON.stringify(account) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
