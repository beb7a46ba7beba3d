import { randomUUID } from "node:crypto";

import { TEAM_READERS } from "../../../test/support/accessWorld";
import { ok } from "../../../test/support/client";
import { THIS_WEEK } from "../../../test/support/testServer";

export const TEAM_WRITERS = TEAM_READERS.filter((viewer) => viewer !== "observer");

export const comment = (author, item, text, fields = {}) =>
  ok(author.post(`/items/${item.id}/comments`, { id: randomUUID(), text, isQuestion: false, ...fields }));

export const ask = (author, item, text) => comment(author, item, text, { isQuestion: true });

export const upvote = (giver, receiver, fields = {}) =>
  giver.post("/upvotes", { id: randomUUID(), toId: receiver.id, weekStart: THIS_WEEK, ...fields });

export const review = (manager, person, week = THIS_WEEK) =>
  manager.put(`/weeks/${week}/people/${person.id}/review`);

/** An access row for a route below an item. */
export function onOwnersItem(method, part, body = () => undefined) {
  return {
    route: `${method} C/items/:id/${part}`,
    call: async (viewer, { owner }) =>
      viewer.call(method, `/items/${(await owner.addItem("plans", "Plan")).id}/${part}`, body()),
    forbidden: TEAM_READERS,
  };
}
