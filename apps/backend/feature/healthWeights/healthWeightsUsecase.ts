import { isDeepStrictEqual } from "node:util";

import { HEALTH_WEIGHTS_TOPIC } from "@quarterbeat/contract/health";
import type { HealthWeights } from "@quarterbeat/domain/health/weights";
import { t } from "@quarterbeat/i18n";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import { WHOLE_COMPANY } from "../../access/audience";
import type { Dependencies } from "../../dependencies";
import { orNotFound } from "../../error";
import { makeCompanyRepository } from "../company/companyRepository";

export function makeHealthWeightsUsecase({ db, transaction, record, announce }: Dependencies) {
  const companies = makeCompanyRepository(db);

  async function read(actor: Actor): Promise<HealthWeights> {
    assertCan(actor, "readDashboard");
    return orNotFound(await companies.find(actor.companyId)).healthWeights;
  }

  return {
    read,

    set(actor: Actor, healthWeights: HealthWeights): Promise<HealthWeights> {
      assertCan(actor, "administer");
      return transaction(async () => {
        if (isDeepStrictEqual(await read(actor), healthWeights)) return healthWeights;
        await companies.update(actor.companyId, { healthWeights });
        await record("audited", { actor, area: "settings", text: t("health.weights.audit", healthWeights) });
        await announce(actor.companyId, [HEALTH_WEIGHTS_TOPIC], WHOLE_COMPANY);
        return healthWeights;
      });
    },
  };
}

export type HealthWeightsUsecase = ReturnType<typeof makeHealthWeightsUsecase>;
