import type { Server } from "node:http";
import { connect } from "node:net";
import { join } from "node:path";
import { pipeline } from "node:stream";

import { execa } from "execa";
import getPort from "get-port";
import { Hono } from "hono";
import { proxy } from "hono/proxy";

type Expo = { url: string; pages: Hono; ready: Promise<unknown>; forwardSockets(server: Server): void };

/** Runs Expo's dev server behind ours, so that app and API share one address, as they do in production. */
export async function startExpo(serverUrl: string): Promise<Expo> {
  const port = await getPort({ port: 8081 });
  const url = `http://localhost:${port}`;
  const expo = execa("expo", ["start", "--localhost", "--port", String(port)], {
    cwd: join(import.meta.dirname, "../apps/mobile/dev"),
    env: {
      APP_SERVER_URL: serverUrl,
      BROWSER: "none",
      EXPO_NO_TELEMETRY: "1",
      EXPO_OFFLINE: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
    },
    preferLocal: true,
    buffer: false,
    stdout: ["pipe", "inherit"],
    stderr: "inherit",
  });
  const isListening = new Promise<void>((resolve) =>
    expo.stdout.on("data", (line) => String(line).includes(url) && resolve()),
  );
  const ready = Promise.race([isListening, expo]);

  return {
    url,
    ready,
    pages: new Hono().all("*", async (c) => {
      // `forwardSockets` answers these.
      if (c.req.header("Upgrade")) return c.notFound();
      await ready;
      const { pathname, search } = new URL(c.req.url);
      return proxy(url + pathname + search, { raw: c.req.raw });
    }),
    // Fast refresh runs over these two WebSockets.
    forwardSockets: (server) =>
      server.on("upgrade", (request, socket) => {
        if (!/^\/(hot|message)\b/.test(request.url ?? "")) return;
        const headers = Object.entries({ ...request.headers, origin: url }).map(
          ([name, value]) => `${name}: ${value}\r\n`,
        );
        const metro = connect(port, "localhost");
        metro.write(`GET ${request.url} HTTP/1.1\r\n${headers.join("")}\r\n`);
        pipeline(socket, metro, socket, () => metro.destroy());
      }),
  };
}
