import { forAdmins } from "../../../test/support/forAdmins";

export default [forAdmins("GET C/audit-log", (viewer) => viewer.get("/audit-log"))];
