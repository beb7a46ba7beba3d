import type { Page, PageQuery } from "@quarterbeat/contract/page";
import type { TeamReportRow } from "@quarterbeat/contract/teamReport";
import type { TeamId } from "@quarterbeat/domain/ids";
import { toReport } from "@quarterbeat/domain/report/report";
import { type WeekStart, weekAt } from "@quarterbeat/domain/time/week";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import { getVisibleTeam } from "../../access/teams";
import type { Dependencies } from "../../dependencies";
import { toPage } from "../../lib/paging";
import { makeTeamReportRepository } from "./teamReportRepository";

export function makeTeamReportUsecase({ db, clock }: Dependencies) {
  const teamReports = makeTeamReportRepository(db);

  return {
    async read(
      actor: Actor,
      teamId: TeamId,
      weekStart: WeekStart,
      { cursor }: PageQuery,
    ): Promise<Page<TeamReportRow>> {
      const team = getVisibleTeam(actor, teamId);
      assertCan(actor, "readTeamReport");
      const now = clock.now();
      const reporters = await teamReports.listReporters(team.id, weekStart, cursor);
      const rows = reporters.map(({ person, timezone, ...facts }) => ({
        person,
        report: toReport({ ...facts, weekStart }, weekAt(now, timezone)),
      }));
      return toPage(rows, (row) => row.person);
    },
  };
}

export type TeamReportUsecase = ReturnType<typeof makeTeamReportUsecase>;
