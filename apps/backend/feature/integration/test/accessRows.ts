import { randomUUID } from "node:crypto";

import { forAdmins } from "../../../test/support/forAdmins";
import { connect, openSite } from "./trackers";

function onIntegration(method, suffix, bodyFor = () => undefined) {
  return forAdmins(`${method} C/integrations/:id${suffix}`, async (viewer, { server, admin }) => {
    const site = await openSite(server);
    const { path } = await connect(server, admin, site, { projectKeys: [] });
    return viewer.call(method, path + suffix, bodyFor(site));
  });
}

export default [
  forAdmins("GET C/integrations", (viewer) => viewer.get("/integrations")),
  ...["/integrations", "/integrations/test"].map((path) =>
    forAdmins(`POST C${path}`, async (viewer, { server }) =>
      viewer.post(path, { id: randomUUID(), projectKeys: [], ...(await openSite(server)).connection }),
    ),
  ),
  ...["", "/preview", "/projects", "/accounts"].map((suffix) => onIntegration("GET", suffix)),
  onIntegration("PATCH", "", () => ({ weeksBack: 2 })),
  onIntegration("DELETE", ""),
  onIntegration("POST", "/sync"),
  onIntegration("PUT", "/token", ({ token }) => ({ token })),
  onIntegration("PATCH", "/accounts", () => ({ matches: [] })),
];
