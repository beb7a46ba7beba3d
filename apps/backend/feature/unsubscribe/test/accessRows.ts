import { ANYONE } from "../../../test/support/accessWorld";
import { makeUnsubscribeLinks } from "../unsubscribeLinks";

const pathFor = ({ server, owner }) =>
  makeUnsubscribeLinks(server.backend.dependencies)
    .linkFor({ companyId: owner.companyId, userId: owner.id }, "weeklyReport")
    .split("/api/v1")[1];

export default ["GET", "POST"].map((method) => ({
  route: `${method} /unsubscribe/:token`,
  call: (viewer, world) => viewer.account.call(method, pathFor(world)),
  allowed: ANYONE,
}));
