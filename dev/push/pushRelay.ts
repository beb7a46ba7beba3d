import { once } from "node:events";
import { createServer } from "node:http";

import { getRequestListener } from "@hono/node-server";
import type { Push } from "@quarterbeat/contract/push";
import { Hono } from "hono";
import { z } from "zod";

import { findFreePort } from "../ports";

export type FakePushRelay = {
  url: string;
  /** What a phone with this token was sent, oldest first. */
  pushesTo(token: string): Push[];
  /** Tokens of phones from which the app was removed. */
  deadTokens: Set<string>;
  switches: { down: boolean };
  stop(): Promise<void>;
};

const linkSchema = z.object({ path: z.string() });
const jsonSchema = z.string().transform((json): unknown => JSON.parse(json));
const sharedSchema = z.object({
  notif_id: z.string().optional(),
  tokens: z.tuple([z.string()]),
  title: z.string(),
  message: z.string(),
});
const notificationSchema = z.discriminatedUnion("platform", [
  sharedSchema.extend({ platform: z.literal(1), topic: z.string(), data: z.object({ body: linkSchema }) }),
  sharedSchema.extend({ platform: z.literal(2), data: z.object({ body: jsonSchema.pipe(linkSchema) }) }),
]);
const requestSchema = z.object({ notifications: z.array(notificationSchema).min(1).max(100) });

/** Answers on loopback as gorush does with `sync: true`, and passes nothing on. */
export async function startPushRelay(): Promise<FakePushRelay> {
  const received: { token: string; push: Push }[] = [];
  const deadTokens = new Set<string>();
  const switches = { down: false };

  const app = new Hono().post("/api/push", async (c) => {
    if (switches.down) return c.text("Bad Gateway", 502);
    const { data, error } = requestSchema.safeParse(await c.req.json());
    if (!data) return c.json({ code: 400, message: error.message }, 400);
    const logs = [];
    for (const { notif_id, tokens, platform, title, message, data: custom } of data.notifications) {
      const [token] = tokens;
      const reason = platform === 1 ? "Unregistered" : "UNREGISTERED";
      if (deadTokens.has(token)) logs.push({ notif_id, type: "failed-push", token: "*****", error: reason });
      else received.push({ token, push: { title, body: message, path: custom.body.path } });
    }
    return c.json({ counts: data.notifications.length, logs, success: "ok" });
  });

  const port = await findFreePort();
  const server = createServer(getRequestListener(app.fetch));
  await once(server.listen(port, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${port}`,
    pushesTo: (token) => received.filter((entry) => entry.token === token).map(({ push }) => push),
    deadTokens,
    switches,
    async stop() {
      await once(server.close(), "close");
    },
  };
}
