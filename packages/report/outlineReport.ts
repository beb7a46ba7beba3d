import type { Destination } from "@quarterbeat/contract/links";
import type { Shortlist, WeeklyReport } from "@quarterbeat/contract/weeklyReport";
import { ratio } from "@quarterbeat/domain/item/measures";
import { toDay } from "@quarterbeat/domain/time/calendar";
import { sundayOf } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";
import { formatNumber, formatPercent, formatWeek } from "@quarterbeat/i18n/format";

import {
  kpiEntry,
  mapShown,
  objectiveEntry,
  personEntry,
  problemEntry,
  teamEntry,
  upvoteEntry,
} from "./entries";
import { type Entry, type Figure, joinNotes, type Outline, type Section } from "./outline";

function listFigures({ totals, health }: WeeklyReport): Figure[] {
  const { score, happiness } = health ?? {};
  const average = happiness?.average?.toFixed(1);
  const values = [
    ["health", typeof score === "number" && String(Math.round(score))],
    ["reports", totals.expected > 0 && t("health.outOf", { part: totals.submitted, whole: totals.expected })],
    ["plans", totals.plans > 0 && formatPercent(ratio(totals.plansDone, totals.plans))],
    ["problems", totals.itemCount > 0 && formatNumber(totals.problems)],
    ["happiness", happiness?.approximate ? t("weeklyReport.about", { average }) : average],
  ] as const;
  return values.flatMap(([name, value]) =>
    value ? { label: t(`weeklyReport.figures.${name}`), value } : [],
  );
}

export function outlineReport(report: WeeklyReport): Outline {
  const week = report.weekStart;
  const teamId = report.teamId ?? undefined;
  const to: Destination = ["WeeklyReport", { teamId, week }];

  function section<Row>(
    id: Section["id"],
    rows: Shortlist<Row>,
    toEntry: (row: Row, weekStart: typeof week) => Entry,
    rest: Destination = to,
  ): Section {
    return {
      id,
      title: t(`weeklyReport.sections.${id}`),
      entries: mapShown(rows, (row) => toEntry(row, week)),
      rest,
    };
  }

  const sections = [
    section("problems", report.problems, problemEntry),
    section("objectives", report.objectives, objectiveEntry, ["Okrs", { teamId }]),
    section("kpis", report.kpis, kpiEntry, ["Kpis", { teamId }]),
    section("teams", report.teams, teamEntry),
    section("people", report.people, personEntry, ["Feed", { teamId }]),
    section("upvotes", report.upvotes, upvoteEntry, ["Feed", { teamId }]),
    section("missing", report.missing, (person) => ({
      id: person.id,
      text: person.name,
      to: ["MemberWeek", { userId: person.id, week }],
      person,
    })),
  ];
  return {
    title: report.name,
    subtitle: joinNotes(
      t("weeklyReport.subtitle", { week: formatWeek(week), year: toDay(sundayOf(week)).year() }),
      week === report.currentWeek && t("weeklyReport.soFar"),
    ),
    to,
    figures: listFigures(report),
    sections: sections.filter(({ entries }) => entries.shown.length > 0),
  };
}
