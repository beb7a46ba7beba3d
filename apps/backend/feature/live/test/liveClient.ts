import { once } from "node:events";

import { WebSocket } from "ws";

import { ok } from "../../../test/support/client";

/** Opens the channel, and gives the status of the handshake with the socket. */
export function handshake(url, ticket) {
  const socket = new WebSocket(`${url.replace("http", "ws")}/api/v1/live?ticket=${ticket}`);
  const events = [];
  const isOpen = () => socket.readyState === WebSocket.OPEN;
  socket.on("message", (data) => events.push(JSON.parse(String(data))));
  return new Promise((resolve, reject) => {
    socket.on("error", reject);
    socket.on("open", () => resolve({ status: 101, socket, events, isOpen }));
    socket.on("unexpected-response", (_request, response) =>
      resolve({ status: response.resume().statusCode }),
    );
  });
}

/** An open app of the person's, with these topics on screen. */
export async function connect(url, person, topics = []) {
  const { ticket } = await ok(person.post("/live-tickets"));
  const { socket, events, isOpen } = await handshake(url, ticket);
  const closed = once(socket, "close");
  if (events.length === 0) await Promise.race([once(socket, "message"), closed]);

  async function watch(watched) {
    socket.send(JSON.stringify({ type: "watch", topics: watched }));
    // The server answers a ping after the messages before it.
    socket.ping();
    await Promise.race([once(socket, "pong"), closed]);
  }
  await watch(topics);
  const changes = () => events.filter(({ type }) => type === "changed").map(({ topic }) => topic);
  return { socket, events, isOpen, watch, changes };
}
