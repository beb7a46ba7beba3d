import type { CompanyId, UserId } from "@quarterbeat/domain/ids";
import { addWeeks, type WeekStart, weekAt } from "@quarterbeat/domain/time/week";
import { chunk } from "es-toolkit";

import type { Dependencies } from "../../dependencies";
import { makeMemberRepository, type Posting } from "./memberRepository";
import { makeSpanRepository, type Reporter } from "./spanRepository";

declare module "../../activity" {
  interface Activities {
    /** These people's reporting spans, away weeks or time zones changed, for no week before `fromWeek`. */
    reportingChanged: { companyId: CompanyId; userIds: UserId[]; fromWeek: WeekStart };
  }
}

type Move = Reporter & { fromWeek: WeekStart };

// PostgreSQL takes 65,535 parameters in one statement.
const PEOPLE_A_STATEMENT = 1000;

/**
 * The one way in which people join, move and leave, one at a time or by the thousand, so that past
 * weeks always keep their teams. Call it with the company locked, after checking the rules.
 */
export function makeRoster({ db, clock, record }: Dependencies) {
  const members = makeMemberRepository(db);
  const spans = makeSpanRepository(db);

  async function listMoves(companyId: CompanyId, postings: Posting[]): Promise<Move[]> {
    const current = await spans.currentTeams(companyId, postings);
    const moves: Move[] = [];
    for (const { userId, timezone, active, homeTeamId } of postings) {
      const teamId = active ? homeTeamId : null;
      if (teamId === (current.get(userId) ?? null)) continue;
      const week = weekAt(clock.now(), timezone);
      // Someone who stops reporting cannot be late for this week, but a report that is in still counts.
      const keepsWeek = !teamId && (await spans.hasSubmitted(companyId, userId, week));
      moves.push({ userId, teamId, fromWeek: keepsWeek ? addWeeks(week, 1) : week });
    }
    return moves;
  }

  return {
    async place(companyId: CompanyId, postings: Posting[]): Promise<void> {
      for (const some of chunk(postings, PEOPLE_A_STATEMENT)) {
        await members.save(companyId, some, clock.now());
        const moves = await listMoves(companyId, some);
        for (const fromWeek of new Set(moves.map((move) => move.fromWeek))) {
          const reporters = moves.filter((move) => move.fromWeek === fromWeek);
          await spans.replaceFrom(companyId, fromWeek, reporters);
          await record("reportingChanged", {
            companyId,
            userIds: reporters.map(({ userId }) => userId),
            fromWeek,
          });
        }
      }
    },
  };
}
