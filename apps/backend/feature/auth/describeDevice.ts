import type { Device } from "@quarterbeat/contract/account";
import { t } from "@quarterbeat/i18n";
import Bowser from "bowser";

export function describeDevice(userAgent: string): Pick<Device, "name" | "isHandheld"> {
  // The phone apps send the name of their platform's HTTP library, and no browser's.
  if (userAgent.startsWith("okhttp")) return { name: t("account.devices.androidApp"), isHandheld: true };
  if (userAgent.includes("CFNetwork")) return { name: t("account.devices.iosApp"), isHandheld: true };
  const parsed = userAgent ? Bowser.parse(userAgent) : undefined;
  if (!parsed?.browser.name || !parsed.os.name)
    return { name: t("account.devices.unknown"), isHandheld: false };
  return {
    name: t("account.devices.browser", { browser: parsed.browser.name, system: parsed.os.name }),
    isHandheld: parsed.platform.type !== "desktop",
  };
}
