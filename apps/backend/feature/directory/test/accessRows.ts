import { COLLEAGUES } from "../../../test/support/accessWorld";

export default [
  { route: "GET C/directory", call: (viewer) => viewer.get("/directory"), allowed: COLLEAGUES },
];
