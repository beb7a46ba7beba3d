import { COLLEAGUES } from "../../../test/support/accessWorld";

export default [
  ["GET", "/mail-delivery"],
  ["GET", "/mail-delivery/failures"],
  ["POST", "/mail-delivery/retry"],
].map(([method, path]) => ({
  route: `${method} C${path}`,
  call: (viewer) => viewer.call(method, path),
  allowed: ["admin"],
  forbidden: COLLEAGUES,
}));
