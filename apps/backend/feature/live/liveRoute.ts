import { upgradeWebSocket } from "@hono/node-server";
import { readJson } from "@quarterbeat/contract/json";
import { liveRequestSchema, liveTicketSchema } from "@quarterbeat/contract/live";
import { Hono } from "hono";
import { describeRoute } from "hono-openapi";

import type { CompanyEnv, PublicEnv } from "../../env";
import { describe, takes } from "../../lib/route";
import { requireSession } from "../../middleware/requireCredential";
import type { Connection } from "./connections";
import type { LiveHub } from "./liveHub";
import type { LiveTickets } from "./liveTickets";

export function makeLiveTicketRoute(tickets: LiveTickets) {
  return new Hono<CompanyEnv>().post(
    "/live-tickets",
    describe("A ticket that opens the live channel within a minute", 200, liveTicketSchema),
    requireSession,
    (c) => {
      const { companyId, userId } = c.var.actor;
      return c.json({ ticket: tickets.issue({ companyId, userId, sessionId: c.var.sessionId }) });
    },
  );
}

export function makeLiveRoute(tickets: LiveTickets, hub: LiveHub): Hono<PublicEnv> {
  return new Hono<PublicEnv>().get(
    "/live",
    describeRoute({ summary: "The live channel", responses: { 101: { description: "A WebSocket" } } }),
    takes("query", liveTicketSchema),
    upgradeWebSocket((c) => {
      const holder = tickets.redeem(c.req.query("ticket") ?? "");
      let connection: Connection;
      return {
        onOpen(_event, socket) {
          connection = hub.join(holder, {
            send: (event) => socket.send(JSON.stringify(event)),
            close: () => socket.close(),
          });
        },
        onMessage({ data }) {
          const request = readJson(liveRequestSchema, data);
          if (request) hub.hear(connection, request);
          else hub.leave(connection);
        },
        onClose: () => hub.leave(connection),
      };
    }),
  );
}

export type LiveTicketRoute = ReturnType<typeof makeLiveTicketRoute>;
