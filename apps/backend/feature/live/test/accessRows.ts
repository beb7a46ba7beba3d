import { COLLEAGUES } from "../../../test/support/accessWorld";
import { handshake } from "./liveClient";

export default [
  { route: "POST C/live-tickets", call: (viewer) => viewer.post("/live-tickets"), allowed: COLLEAGUES },
  {
    route: "GET /live",
    async call(viewer, { server }) {
      const reply = await viewer.post("/live-tickets");
      if (reply.status === 404) return reply;
      const { status, socket } = await handshake(server.url, reply.body.ticket ?? "");
      socket?.close();
      return { status };
    },
    allowed: COLLEAGUES,
  },
];
