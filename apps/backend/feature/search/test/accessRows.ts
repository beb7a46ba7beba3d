import { COLLEAGUES } from "../../../test/support/accessWorld";

export default [
  { route: "GET C/search", call: (viewer) => viewer.get("/search?q=plan"), allowed: COLLEAGUES },
];
