import { LEADS, TEAM_READERS } from "../../../test/support/accessWorld";
import { THIS_WEEK } from "../../../test/support/testServer";

const who = { allowed: ["owner", ...LEADS], forbidden: TEAM_READERS };

export default [
  {
    route: "GET C/people/:userId/away",
    call: (viewer, { owner }) => viewer.get(`/people/${owner.id}/away`),
    ...who,
  },
  {
    route: "PATCH C/people/:userId/away",
    call: (viewer, { owner }) =>
      viewer.patch(`/people/${owner.id}/away`, { firstWeek: THIS_WEEK, lastWeek: THIS_WEEK, away: true }),
    ...who,
  },
];
