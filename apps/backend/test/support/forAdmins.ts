import { COLLEAGUES } from "./accessWorld";

/** The access row of a route that only an admin may call. */
export const forAdmins = (route, call, forbidden = COLLEAGUES) => ({
  route,
  call,
  allowed: ["admin"],
  forbidden,
});
