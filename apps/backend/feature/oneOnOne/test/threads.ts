import { randomUUID } from "node:crypto";

export const openThread = (opener, manager, member, id = randomUUID()) =>
  opener.post("/one-on-ones", { id, managerId: manager.id, memberId: member.id });

export const say = (author, thread, text, fields = {}) =>
  author.post(`/one-on-ones/${thread.id}/messages`, { id: randomUUID(), text, isQuestion: false, ...fields });
