import type { DashboardFilter, PersonMeasures } from "@quarterbeat/contract/dashboard";
import type { Report } from "@quarterbeat/domain/report/report";
import { t } from "@quarterbeat/i18n";

import type { Actor } from "../../access/actor";
import { encodeCsv } from "../../infra/spreadsheet/csvWriter";
import type { PeopleUsecase } from "../dashboard/peopleUsecase";

function describeReport({ state, away, submittedAt }: Report): string {
  if (state === "late" && submittedAt) return t("week.states.submittedLate");
  if (state === "draft") return t(away ? "week.states.away" : "week.states.missing");
  return t(`week.states.${state}`);
}

function toRecord({ person, team, report, happiness, measures }: PersonMeasures) {
  return {
    ...measures,
    weekStart: report.weekStart,
    person: person.name,
    team: team.name,
    report: describeReport(report),
    happiness,
  };
}

/** Pages through the dashboard's own list, so the file has exactly the rows and counts that `actor` sees. */
export function encodeDashboardPeople(
  people: PeopleUsecase,
  actor: Actor,
  filter: DashboardFilter,
): AsyncGenerator<Buffer> {
  async function* generateRecords() {
    let cursor: string | undefined;
    do {
      const page = await people.list(actor, { ...filter, sort: "name", order: "asc", cursor });
      yield page.data.map(toRecord);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }
  return encodeCsv(t("export.headings.dashboard", { returnObjects: true }), generateRecords());
}
