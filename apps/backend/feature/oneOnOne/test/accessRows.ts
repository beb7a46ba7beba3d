import { randomUUID } from "node:crypto";

import { COLLEAGUES, OBSERVERS, WRITERS } from "../../../test/support/accessWorld";
import { ok } from "../../../test/support/client";
import { openThread, say } from "./threads";

const THE_TWO = ["owner", "manager"];

function onTheirThread(method, suffix, body = () => undefined) {
  return {
    route: `${method} C/one-on-ones/:id${suffix}`,
    async call(viewer, { manager, owner }) {
      const thread = await ok(openThread(owner, manager, owner));
      const message = await ok(say(owner, thread, "Between us"));
      return viewer.call(method, `/one-on-ones/${thread.id}${suffix}`, body(message));
    },
    allowed: THE_TWO,
  };
}

const onOwn = (path) => ({ route: `GET C${path}`, call: (viewer) => viewer.get(path), allowed: COLLEAGUES });

export default [
  onOwn("/one-on-ones"),
  onOwn("/one-on-ones/unread"),
  { ...onOwn("/one-on-ones/partners"), allowed: WRITERS, forbidden: OBSERVERS },
  {
    route: "POST C/one-on-ones",
    call: (viewer, { manager, owner }) => openThread(viewer, manager, owner),
    allowed: THE_TWO,
    forbidden: COLLEAGUES,
  },
  onTheirThread("GET", ""),
  onTheirThread("GET", "/messages"),
  onTheirThread("GET", "/talking-points"),
  onTheirThread("POST", "/messages", () => ({ id: randomUUID(), text: "Hello" })),
  onTheirThread("POST", "/read", (message) => ({ upTo: message.id })),
];
