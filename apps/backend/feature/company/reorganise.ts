import { ORGANISATION_TOPIC } from "@quarterbeat/contract/topic";

import type { Actor } from "../../access/actor";
import { type Audience, WHOLE_COMPANY } from "../../access/audience";
import type { Dependencies } from "../../dependencies";
import { orNotFound } from "../../error";
import { makeCompanyRepository } from "./companyRepository";

export type Reorganise = <Result>(
  actor: Actor,
  change: (current: Actor) => Promise<Result>,
  affected?: Audience,
) => Promise<Result>;

/**
 * Changes to a company's teams and roles take turns. Each gets the actor as they stand once it is
 * their turn, so that two changes at once cannot together break a rule that each keeps alone.
 */
export function makeReorganise({ db, transaction, actors, announce }: Dependencies): Reorganise {
  const companies = makeCompanyRepository(db);
  return ({ companyId, userId }, change, affected = WHOLE_COMPANY) =>
    transaction(async () => {
      await companies.revise(companyId);
      const current = await actors.find(companyId, userId);
      const result = await change(orNotFound(current?.active && current));
      // Again, because the tree from before the change is now cached under the first revision.
      await companies.revise(companyId);
      await announce(companyId, [ORGANISATION_TOPIC], affected);
      return result;
    });
}
