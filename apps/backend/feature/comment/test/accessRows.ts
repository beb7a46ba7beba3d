import { randomUUID } from "node:crypto";

import { LEADS, TEAM_READERS } from "../../../test/support/accessWorld";
import { THIS_WEEK } from "../../../test/support/testServer";
import { comment, onOwnersItem, TEAM_WRITERS } from "./feedback";

const newComment = () => ({ id: randomUUID(), text: "Well done" });

function onOwnersWeek(method, body = () => undefined) {
  return {
    route: `${method} C/weeks/:weekStart/people/:userId/comments`,
    call: (viewer, { owner }) =>
      viewer.call(method, `/weeks/${THIS_WEEK}/people/${owner.id}/comments`, body()),
    allowed: ["owner", ...LEADS],
    forbidden: TEAM_READERS,
  };
}

function onTeammatesComment(method, suffix, body = undefined) {
  return {
    route: `${method} C/comments/:id${suffix}`,
    async call(viewer, { owner, teammate }) {
      const { id } = await comment(teammate, await owner.addItem("plans", "Plan"), "Well done");
      return viewer.call(method, `/comments/${id}${suffix}`, body);
    },
    forbidden: TEAM_READERS,
  };
}

export default [
  { ...onOwnersItem("GET", "comments"), allowed: TEAM_READERS },
  { ...onOwnersItem("GET", "mentionable"), allowed: TEAM_READERS },
  { ...onOwnersItem("POST", "comments", newComment), allowed: TEAM_WRITERS },
  onOwnersWeek("GET"),
  onOwnersWeek("POST", newComment),
  { ...onTeammatesComment("PATCH", "", { text: "Changed" }), allowed: ["teammate"] },
  { ...onTeammatesComment("DELETE", ""), allowed: ["teammate", "admin"] },
  { ...onTeammatesComment("POST", "/restore"), allowed: ["teammate"], forbidden: [] },
];
