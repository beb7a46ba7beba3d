import type { AuditArea } from "@quarterbeat/domain/organisation/audit";

import type { Actor } from "../../access/actor";

declare module "../../activity" {
  interface Activities {
    /**
     * A change that belongs in the audit log. `text` is a whole sentence without its subject, such as
     * "Renamed the company to Acme.", and is kept as written, so that later renames rewrite nothing.
     */
    audited: { actor: Pick<Actor, "companyId" | "userId">; area: AuditArea; text: string };
  }
}
