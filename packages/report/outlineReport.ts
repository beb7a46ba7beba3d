import type { Destination } from "@quarterbeat/contract/links";
import type { Shortlist, WeeklyReport } from "@quarterbeat/contract/weeklyReport";
import { ratio } from "@quarterbeat/domain/item/measures";
import { toDay } from "@quarterbeat/domain/time/calendar";
import { sundayOf } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";
import { formatNumber, formatPercent, formatWeek } from "@quarterbeat/i18n/format";
import { formatAverage, formatScore, formatScoreChange } from "@quarterbeat/i18n/formatHealth";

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

/** Omits each figure that has no data. */
function listFigures({ totals, health, weekStart, currentWeek }: WeeklyReport): Figure[] {
  const figures: Figure[] = [];
  if (health && health.score !== null) {
    const change = formatScoreChange({ ...health, soFar: weekStart >= currentWeek });
    figures.push({ label: t("health.title"), value: formatScore(health.score), change });
  }
  if (totals.expected > 0) {
    const value = t("health.outOf", { part: totals.submitted, whole: totals.expected });
    figures.push({ label: t("health.parts.submission"), value });
  }
  if (totals.plans > 0) {
    const value = formatPercent(ratio(totals.plansDone, totals.plans));
    figures.push({ label: t("dashboard.people.columns.completion"), value });
  }
  if (totals.itemCount > 0)
    figures.push({ label: t("weeklyReport.sections.problems"), value: formatNumber(totals.problems) });
  if (health && health.happiness.average !== null)
    figures.push({ label: t("health.parts.happiness"), value: formatAverage(health.happiness) });
  return figures;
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
    dashboard: report.health ? ["Dashboard", { teamId, week }] : undefined,
    figures: listFigures(report),
    sections: sections.filter(({ entries }) => entries.shown.length > 0),
  };
}
