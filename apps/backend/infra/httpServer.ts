import assert from "node:assert";
import { once } from "node:events";
import { Server } from "node:http";

import { createAdaptorServer } from "@hono/node-server";
import { LIMITS } from "@quarterbeat/domain/limits";
import type { Hono } from "hono";
import { WebSocketServer } from "ws";

export function makeHttpServer(app: Hono): { server: Server; drain(): Promise<void> } {
  const sockets = new WebSocketServer({ noServer: true, maxPayload: LIMITS.jsonBytes });
  const server = createAdaptorServer({
    fetch: app.fetch,
    serverOptions: { keepAliveTimeout: 75_000 },
    websocket: { server: sockets },
  });
  assert(server instanceof Server);

  return {
    server,
    async drain() {
      // `close` leaves a connection that is still answering open for its next request, and waits on sockets.
      const sweep = setInterval(() => {
        server.closeIdleConnections();
        for (const socket of sockets.clients) socket.terminate();
      }, 50);
      await once(server.close(), "close");
      clearInterval(sweep);
    },
  };
}
