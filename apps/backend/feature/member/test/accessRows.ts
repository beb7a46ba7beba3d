import { COLLEAGUES } from "../../../test/support/accessWorld";
import { forAdmins } from "../../../test/support/forAdmins";

export default [
  forAdmins("GET C/members", (viewer) => viewer.get("/members")),
  forAdmins("GET C/members/:userId", (viewer, { owner }) => viewer.get(`/members/${owner.id}`)),
  forAdmins("PATCH C/members/:userId", (viewer, { owner }) =>
    viewer.patch(`/members/${owner.id}`, { role: "admin" }),
  ),
  forAdmins("POST C/members/:userId/deactivate", (viewer, { owner }) =>
    viewer.post(`/members/${owner.id}/deactivate`, {}),
  ),
  forAdmins("POST C/members/:userId/restore", (viewer, { leaver }) =>
    viewer.post(`/members/${leaver.id}/restore`, {}),
  ),
  {
    route: "POST C/leave",
    async call(viewer, { admin, company }) {
      if (viewer === admin) await company.addPerson("Next admin", { role: "admin" });
      return viewer.post("/leave");
    },
    allowed: COLLEAGUES,
  },
];
