import type { Membership } from "@quarterbeat/contract/account";
import { roleOf } from "@quarterbeat/domain/organisation/standing";

import { abilitiesOf } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import { canSeeTeam } from "../../access/teams";
import type { Settings } from "../../settings";

export function toMembership(actor: Actor, { INBOUND_MAIL_DOMAIN }: Settings): Membership {
  return {
    companyId: actor.companyId,
    companyName: actor.companyName,
    quarterStartMonth: actor.quarterStartMonth,
    role: roleOf(actor, actor.tree),
    teamId: actor.homeTeamId,
    teams: actor.teams.flatMap(({ teamId, role }) => {
      const team = actor.tree.get(teamId);
      return team && !team.archivedAt
        ? [{ id: team.id, name: team.name, visibility: team.visibility, role }]
        : [];
    }),
    observerTeamIds: actor.observerTeamIds.filter((teamId) => canSeeTeam(actor, teamId)),
    inboundAddress: INBOUND_MAIL_DOMAIN ? `${actor.inboundAlias}@${INBOUND_MAIL_DOMAIN}` : null,
    can: abilitiesOf(actor),
  };
}
