import { SIGNED_IN } from "../../../test/support/accessWorld";
import { PASSWORD } from "../../../test/support/people";

export default [
  { route: "GET /me", call: (viewer) => viewer.account.get("/me"), allowed: SIGNED_IN },
  { route: "PATCH /me", call: (viewer) => viewer.account.patch("/me", { name: "New" }), allowed: SIGNED_IN },
  { route: "GET /timezones", call: (viewer) => viewer.account.get("/timezones"), allowed: SIGNED_IN },
  {
    route: "POST /me/delete",
    call: (viewer) => viewer.account.post("/me/delete", { password: PASSWORD }),
    // The only admin can go once nobody else is left.
    allowed: [...SIGNED_IN.filter((viewer) => viewer !== "admin"), "admin"],
  },
];
