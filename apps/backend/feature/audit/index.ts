import type { Dependencies, Feature } from "../../dependencies";
import { makeAuditRoute } from "./auditRoute";
import { makeAuditUsecase } from "./auditUsecase";

export function auditFeature(dependencies: Dependencies): Feature {
  const audit = makeAuditUsecase(dependencies);
  return { companyRoutes: [makeAuditRoute(audit)], listeners: { audited: audit.write } };
}
