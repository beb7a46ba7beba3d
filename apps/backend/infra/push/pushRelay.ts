import type { Push, PushDevice } from "@quarterbeat/contract/push";
import { chunk } from "es-toolkit";
import { z } from "zod";

export type Delivery = { device: PushDevice; push: Push };

/** Hands pushes to the relay, and gives the tokens that Apple or Google no longer know. */
export type PushRelay = (deliveries: Delivery[]) => Promise<string[]>;

/** gorush's default for `max_notification`. */
const MOST_A_REQUEST = 100;
const DEAD_TOKEN = /unregistered|notregistered|entity was not found/i;

const replySchema = z.object({
  logs: z.array(z.object({ notif_id: z.string().optional(), error: z.string() })).nullish(),
});

// expo-notifications reads its data from the key `body`: an object on iOS, and JSON on Android.
function toNotification({ device, push: { title, body, path } }: Delivery): object {
  // The relay masks tokens in its reply, but gives `notif_id` back as it came.
  const shared = { notif_id: device.token, tokens: [device.token], title, message: body, sound: "default" };
  return device.platform === "ios"
    ? { ...shared, platform: 1, topic: device.appId, data: { body: { path } } }
    : { ...shared, platform: 2, priority: "high", data: { body: JSON.stringify({ path }) } };
}

export function makeGorushRelay(relayUrl: string): PushRelay {
  const { origin, pathname, username, password } = new URL(relayUrl);
  const endpoint = `${origin}${pathname.replace(/(\/api\/push)?\/?$/, "")}/api/push`;
  // gorush has no sign-in of its own, so operators put one in front. `fetch` takes none in an address.
  const login = username && Buffer.from(decodeURIComponent(`${username}:${password}`)).toString("base64");

  return async (deliveries) => {
    const deadTokens: string[] = [];
    for (const part of chunk(deliveries, MOST_A_REQUEST)) {
      const response = await fetch(endpoint, {
        method: "POST",
        headers: { "Content-Type": "application/json", ...(login && { Authorization: `Basic ${login}` }) },
        body: JSON.stringify({ notifications: part.map(toNotification) }),
        signal: AbortSignal.timeout(30_000),
      });
      const reply = await response.text();
      if (!response.ok) throw new Error(`The push relay answered ${response.status}.`);
      for (const { notif_id, error } of replySchema.parse(JSON.parse(reply)).logs ?? [])
        if (notif_id && DEAD_TOKEN.test(error)) deadTokens.push(notif_id);
    }
    return deadTokens;
  };
}
