import { pushes } from "@quarterbeat/drizzle/pushSchema";
import { eq } from "drizzle-orm";

import { COLLEAGUES, SIGNED_IN } from "../../../test/support/accessWorld";
import { newPhone } from "./registerPhone";

export default [
  {
    route: "PUT /me/push-device",
    call: (viewer) => viewer.account.put("/me/push-device", newPhone()),
    allowed: SIGNED_IN,
  },
  {
    route: "GET /me/pushes/:id",
    async call(viewer, { owner, server }) {
      await owner.post("/test-push");
      const [{ id }] = await server.db.select().from(pushes).where(eq(pushes.userId, owner.id));
      return viewer.account.get(`/me/pushes/${id}`);
    },
    allowed: ["owner"],
  },
  { route: "POST C/test-push", call: (viewer) => viewer.post("/test-push"), allowed: COLLEAGUES },
];
