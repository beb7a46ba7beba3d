import type { Abilities } from "@quarterbeat/contract/account";
import { roleOf } from "@quarterbeat/domain/organisation/standing";
import { t } from "@quarterbeat/i18n";

import { Refusal } from "../error";
import type { Actor } from "./actor";

export function abilitiesOf(actor: Actor): Abilities {
  const role = roleOf(actor, actor.tree);
  const leads = role === "admin" || role === "manager";
  return {
    write: role !== "observer",
    readTeamReport: role !== "member",
    readDashboard: leads,
    editReportForm: leads,
    administer: role === "admin",
  };
}

export function assertCan(actor: Actor, ability: keyof Abilities): void {
  if (!abilitiesOf(actor)[ability]) throw new Refusal("forbidden", t(`errors.ability.${ability}`));
}
