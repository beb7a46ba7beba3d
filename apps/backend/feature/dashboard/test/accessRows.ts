import { COLLEAGUES, LEADS } from "../../../test/support/accessWorld";

const forLeads = { allowed: LEADS, forbidden: COLLEAGUES };

export default [
  {
    route: "GET C/dashboard",
    call: (viewer, { team }) => viewer.get(`/dashboard?teamId=${team.id}`),
    ...forLeads,
  },
  { route: "GET C/dashboard/attention", call: (viewer) => viewer.get("/dashboard/attention"), ...forLeads },
  { route: "GET C/dashboard/people", call: (viewer) => viewer.get("/dashboard/people"), ...forLeads },
  {
    route: "GET C/dashboard/items",
    call: (viewer, { owner }) => viewer.get(`/dashboard/items?measure=overdue&userId=${owner.id}`),
    ...forLeads,
  },
];
