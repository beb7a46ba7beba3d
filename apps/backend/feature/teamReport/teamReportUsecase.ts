import type { Page } from "@quarterbeat/contract/page";
import type { TeamReportQuery, TeamReportRow } from "@quarterbeat/contract/teamReport";
import { PASSES_FILTER, summariseTeam, type TeamSummary } from "@quarterbeat/domain/feedback/teamReport";
import { toReport } from "@quarterbeat/domain/report/report";
import { type CalendarDate, dateAt } from "@quarterbeat/domain/time/calendar";
import { type WeekStart, weekOf } from "@quarterbeat/domain/time/week";
import { memoize } from "es-toolkit";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import { getVisibleTeam } from "../../access/teams";
import type { Dependencies } from "../../dependencies";
import { toPage } from "../../lib/paging";
import { makeTeamReportRepository } from "./teamReportRepository";
import { makeLoadWeekCounts } from "./weekCounts";

/** A row, with what it takes to add its figures. `today` is the person's own. */
type Line = TeamReportRow & { areMeasuresVisible: boolean; happiness: number | null; today: CalendarDate };

export function makeTeamReportUsecase({ db, clock }: Dependencies) {
  const teamReports = makeTeamReportRepository(db);
  const loadWeekCounts = makeLoadWeekCounts(db);

  async function listLines(actor: Actor, weekStart: WeekStart, query: TeamReportQuery): Promise<Line[]> {
    if (query.teamId) getVisibleTeam(actor, query.teamId);
    assertCan(actor, "readTeamReport");
    const now = clock.now();
    const todayIn = memoize((timezone: string) => dateAt(now, timezone));
    const currentWeekOn = memoize(weekOf);
    const reporters = await teamReports.listReporters(actor, weekStart, query);
    return reporters.map(
      ({ person, teamId, timezone, reviewed, areMeasuresVisible, isDirectReport, happiness, ...facts }) => ({
        person,
        teamId,
        report: toReport({ ...facts, weekStart }, currentWeekOn(todayIn(timezone))),
        reviewed: areMeasuresVisible && reviewed,
        awaitsReview: isDirectReport && facts.submittedAt !== null && !reviewed,
        figures: null,
        areMeasuresVisible,
        happiness,
        today: todayIn(timezone),
      }),
    );
  }

  async function addFigures(actor: Actor, week: WeekStart, lines: Line[]): Promise<TeamReportRow[]> {
    const people = lines
      .filter((line) => line.areMeasuresVisible)
      .map(({ person, today }) => ({ userId: person.id, today }));
    const getCounts = await loadWeekCounts(actor, week, people);
    return lines.map(({ areMeasuresVisible, happiness, today, ...row }) =>
      areMeasuresVisible ? { ...row, figures: { ...getCounts(row.person.id), happiness } } : row,
    );
  }

  return {
    async summarise(
      actor: Actor,
      week: WeekStart,
      scope: Pick<TeamReportQuery, "teamId">,
    ): Promise<TeamSummary> {
      return summariseTeam(await addFigures(actor, week, await listLines(actor, week, scope)));
    },

    /** Items are counted for the page alone, unless the filter goes by their counts. */
    async list(
      actor: Actor,
      week: WeekStart,
      { filter = "all", ...query }: TeamReportQuery,
    ): Promise<Page<TeamReportRow>> {
      const lines = await listLines(actor, week, query);
      const pageOf = <Row extends TeamReportRow>(rows: Row[]): Page<Row> =>
        toPage(rows.filter(PASSES_FILTER[filter]), ({ person }) => person);
      if (filter === "needsHelp") return pageOf(await addFigures(actor, week, lines));
      const page = pageOf(lines);
      return { ...page, data: await addFigures(actor, week, page.data) };
    },
  };
}

export type TeamReportUsecase = ReturnType<typeof makeTeamReportUsecase>;
