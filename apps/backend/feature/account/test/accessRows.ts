import { SIGNED_IN } from "../../../test/support/accessWorld";

export default [{ route: "GET /me", call: (viewer) => viewer.account.get("/me"), allowed: SIGNED_IN }];
