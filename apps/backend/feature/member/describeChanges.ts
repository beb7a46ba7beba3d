import type { TeamId } from "@quarterbeat/domain/ids";
import { mention } from "@quarterbeat/domain/organisation/audit";
import { seatIn } from "@quarterbeat/domain/organisation/standing";
import { t } from "@quarterbeat/i18n";
import { compact, difference } from "es-toolkit";

import type { Actor } from "../../access/actor";

/** A sentence for the audit log about each difference in a person's standing. */
export function describeChanges(before: Actor, after: Actor): string[] {
  const person = mention(after.userId);
  const about = (teamId: TeamId): Record<"person" | "team", string> => ({
    person,
    team: after.tree.get(teamId)?.name ?? "",
  });
  const newSeats = after.teams.filter((seat) => seatIn(before, seat.teamId)?.role !== seat.role);
  const lostSeats = before.teams.filter((seat) => !seatIn(after, seat.teamId));

  return compact([
    before.role !== after.role && t(`member.audit.role.${after.role}`, { person }),
    ...newSeats.map(({ teamId, role }) => t(`member.audit.seat.${role}`, about(teamId))),
    ...lostSeats.map(({ teamId }) => t("member.audit.unseated", about(teamId))),
    before.homeTeamId !== after.homeTeamId &&
      after.homeTeamId &&
      t("member.audit.home", about(after.homeTeamId)),
    ...difference(after.observerTeamIds, before.observerTeamIds).map((id) =>
      t("member.audit.observes", about(id)),
    ),
    ...difference(before.observerTeamIds, after.observerTeamIds).map((id) =>
      t("member.audit.unobserves", about(id)),
    ),
  ]);
}
