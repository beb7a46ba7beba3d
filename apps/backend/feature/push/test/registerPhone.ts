import { randomUUID } from "node:crypto";

import { ok } from "../../../test/support/client";

export const newPhone = (platform = "ios") => ({ platform, token: randomUUID(), appId: "app.quarterbeat" });

/** Registers a phone on the person's session, and gives its token. */
export async function registerPhone(person, phone = newPhone()) {
  await ok(person.account.put("/me/push-device", phone));
  return phone.token;
}
