import type { CompanyId, TeamId, UserId } from "@quarterbeat/domain/ids";
import type { CompanyRole } from "@quarterbeat/domain/organisation/roles";
import type { Instant } from "@quarterbeat/domain/time/instant";
import { weekAt } from "@quarterbeat/domain/time/week";
import { members, reportingSpans, teamMembers } from "@quarterbeat/drizzle/organisationSchema";

import type { TeamSeat } from "../../access/actor";
import type { Database } from "../../infra/database/database";
import { randomToken } from "../../infra/secrets";

type Joining = { companyId: CompanyId; role: CompanyRole; seat: TeamSeat | null; observerTeamIds: TeamId[] };

export function makeMemberRepository(db: Database) {
  return {
    /** The first team becomes the home team, in which they report from this week on. */
    async join(
      user: { id: UserId; timezone: string },
      { seat, ...joining }: Joining,
      now: Instant,
    ): Promise<void> {
      const person = { companyId: joining.companyId, userId: user.id };
      const { rowCount } = await db
        .insert(members)
        .values({
          ...joining,
          ...person,
          homeTeamId: seat?.teamId,
          inboundAlias: randomToken(16),
          joinedAt: now,
        })
        .onConflictDoNothing();
      if (rowCount === 0 || !seat) return;
      await db.insert(teamMembers).values({ ...person, ...seat });
      await db
        .insert(reportingSpans)
        .values({ ...person, teamId: seat.teamId, firstWeek: weekAt(now, user.timezone) });
    },
  };
}
