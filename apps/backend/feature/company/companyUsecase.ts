import {
  type CompanySettings,
  type EditCompany,
  SETUP_TOPIC,
  type Setup,
} from "@quarterbeat/contract/company";
import { t } from "@quarterbeat/i18n";
import { formatMonth } from "@quarterbeat/i18n/format";
import { compact } from "es-toolkit";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import { adminsAnd } from "../../access/audience";
import type { Dependencies } from "../../dependencies";
import { orNotFound, Refusal } from "../../error";
import { makeCompanyRepository } from "./companyRepository";
import { makeReorganise } from "./reorganise";

export function makeCompanyUsecase(dependencies: Dependencies) {
  const { db, record, announce } = dependencies;
  const companies = makeCompanyRepository(db);
  const reorganise = makeReorganise(dependencies);

  async function readSetup(actor: Actor): Promise<Setup> {
    assertCan(actor, "administer");
    return orNotFound(await companies.findSetup(actor.companyId));
  }

  async function readSettings(actor: Actor): Promise<CompanySettings> {
    const { done } = await readSetup(actor);
    const { companyId: id, companyName: name, quarterStartMonth } = actor;
    return { id, name, quarterStartMonth, can: { changeStartMonth: !done.objective } };
  }

  return {
    readSetup,
    readSettings,

    editSettings(requester: Actor, edits: EditCompany): Promise<CompanySettings> {
      return reorganise(requester, async (actor) => {
        const before = await readSettings(actor);
        const { name = before.name, quarterStartMonth = before.quarterStartMonth } = edits;
        const isNewYear = quarterStartMonth !== before.quarterStartMonth;
        if (isNewYear && !before.can.changeStartMonth)
          throw new Refusal("conflict", t("company.startMonthFixed"));
        await companies.update(actor.companyId, { name, quarterStartMonth });
        const changes = compact([
          name !== before.name && t("company.audit.renamed", { before: before.name, name }),
          isNewYear && t("company.audit.startMonth", { month: formatMonth(quarterStartMonth) }),
        ]);
        for (const text of changes) await record("audited", { actor, area: "settings", text });
        return { ...before, name, quarterStartMonth };
      });
    },

    async dismissSetup(actor: Actor): Promise<void> {
      assertCan(actor, "administer");
      await companies.update(actor.companyId, { setupDismissed: true });
      await announce(actor.companyId, [SETUP_TOPIC], adminsAnd(actor.userId));
    },
  };
}

export type CompanyUsecase = ReturnType<typeof makeCompanyUsecase>;
