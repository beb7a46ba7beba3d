import { LEADS, OBSERVERS } from "../../../test/support/accessWorld";

export default [
  {
    route: "GET C/pulse/results",
    call: (viewer, { team }) => viewer.get(`/pulse/results?teamId=${team.id}`),
    allowed: ["owner", "teammate", ...LEADS],
    forbidden: OBSERVERS,
  },
  {
    route: "GET C/pulse/results/people",
    call: (viewer, { owner }) => viewer.get(`/pulse/results/people?userId=${owner.id}`),
    allowed: ["owner", ...LEADS],
    forbidden: OBSERVERS,
  },
];
