import { randomUUID } from "node:crypto";

import { OBSERVERS, TEAM_READERS, WRITERS } from "../../../test/support/accessWorld";
import { THIS_WEEK } from "../../../test/support/testServer";

function onOwnersItem(method, suffix, body = undefined) {
  return {
    route: `${method} C/items/:id${suffix}`,
    call: async (viewer, { owner }) =>
      viewer.call(method, `/items/${(await owner.addItem("plans", "Plan")).id}${suffix}`, body),
    forbidden: TEAM_READERS,
  };
}

export default [
  {
    route: "POST C/items",
    async call(viewer, { owner }) {
      const [category] = (await owner.week()).categories;
      return viewer.post("/items", {
        id: randomUUID(),
        weekStart: THIS_WEEK,
        categoryId: category.id,
        text: "Mine",
      });
    },
    allowed: WRITERS,
    forbidden: OBSERVERS,
  },
  { ...onOwnersItem("GET", ""), allowed: TEAM_READERS },
  { ...onOwnersItem("PATCH", "", { text: "Changed" }), allowed: ["owner"] },
  { ...onOwnersItem("DELETE", ""), allowed: ["owner"] },
  { ...onOwnersItem("POST", "/restore"), allowed: ["owner"], forbidden: [] },
  ...["/finish", "/drop", "/reopen"].map((move) => ({
    ...onOwnersItem("POST", move, { weekStart: THIS_WEEK }),
    allowed: ["owner"],
  })),
  { ...onOwnersItem("POST", "/remove-text"), allowed: ["admin"] },
];
