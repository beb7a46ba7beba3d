import { AUDIT_TOPIC, type AuditEntry, type AuditFilter } from "@quarterbeat/contract/audit";
import type { Page } from "@quarterbeat/contract/page";
import { newId, uuidSchema } from "@quarterbeat/domain/ids";
import { type AuditArea, fillInNames, mentionedIn } from "@quarterbeat/domain/organisation/audit";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import { adminsAnd } from "../../access/audience";
import type { Dependencies } from "../../dependencies";
import { toPage } from "../../lib/paging";
import { makeAuditRepository } from "./auditRepository";

type AuditedChange = {
  actor: Pick<Actor, "companyId" | "userId">;
  area: AuditArea;
  /** A whole sentence without its subject: "Renamed the company to Acme." Name people in it with `mention`. */
  text: string;
};

declare module "../../activity" {
  interface Activities {
    audited: AuditedChange;
  }
}

export function makeAuditUsecase({ db, clock, announce }: Dependencies) {
  const log = makeAuditRepository(db);

  return {
    async write({ actor: { companyId, userId }, area, text }: AuditedChange): Promise<void> {
      await log.add({ id: newId(uuidSchema), companyId, actorId: userId, area, text, at: clock.now() });
      await announce(companyId, [AUDIT_TOPIC], adminsAnd(userId));
    },

    async list(actor: Actor, filter: AuditFilter): Promise<Page<AuditEntry>> {
      assertCan(actor, "administer");
      const entries = await log.list(actor.companyId, filter);
      const mentioned = entries.flatMap((entry) => mentionedIn(entry.text));
      const names = await log.namesOf(actor.companyId, mentioned);
      const named = entries.map((entry) => ({ ...entry, text: fillInNames(entry.text, names) }));
      return toPage(named, (entry) => entry.id);
    },
  };
}

export type AuditUsecase = ReturnType<typeof makeAuditUsecase>;
