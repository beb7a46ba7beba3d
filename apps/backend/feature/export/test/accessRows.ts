import { COLLEAGUES, LEADS, TEAM_READERS } from "../../../test/support/accessWorld";
import { forAdmins } from "../../../test/support/forAdmins";

const buildTeamRow = (kind) => ({
  route: `GET C/exports/${kind}`,
  call: (viewer, { team }) => viewer.get(`/exports/${kind}?teamId=${team.id}`),
  allowed: TEAM_READERS,
});

export default [
  ...["items", "okrs", "kpis"].map(buildTeamRow),
  { ...buildTeamRow("dashboard"), allowed: LEADS, forbidden: COLLEAGUES },
  forAdmins("GET C/exports/people", (viewer) => viewer.get("/exports/people")),
  forAdmins("GET C/exports/company", (viewer) => viewer.get("/exports/company")),
];
