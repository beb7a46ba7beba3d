import type { Kpi } from "@quarterbeat/contract/kpi";
import type { ObjectiveMovement } from "@quarterbeat/contract/objective";
import type { PersonsWeek, ReportLine, Shortlist, WeeklyReport } from "@quarterbeat/contract/weeklyReport";
import type { Pace } from "@quarterbeat/domain/goal/pace";
import type { CategoryKind } from "@quarterbeat/domain/item/item";
import { ratio } from "@quarterbeat/domain/item/measures";
import { type WeekStart, weeksBetween } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";
import { formatPercent } from "@quarterbeat/i18n/format";
import { formatValue } from "@quarterbeat/i18n/formatValue";

import { type Entry, joinNotes, type Line, type Tone } from "./outline";

type RowOf<Part extends "problems" | "teams" | "upvotes"> = WeeklyReport[Part]["shown"][number];

const PACE_TONES: Record<Pace, Tone> = { on_track: "good", at_risk: "warn", off_track: "bad" };
const LIST_TONES: Record<CategoryKind, Tone> = {
  progress: "good",
  plans: "accent",
  problems: "bad",
  custom: "warn",
};

export function mapShown<Row, Mapped>(list: Shortlist<Row>, map: (row: Row) => Mapped): Shortlist<Mapped> {
  return { ...list, shown: list.shown.map(map) };
}

function toLine({ id, text, state, weekStart }: ReportLine, kind: CategoryKind, week: WeekStart): Line {
  const age = weeksBetween(weekStart, week) + 1;
  const note = joinNotes(
    state === "open" && age > 1 && t("item.age", { count: age, ordinal: true }),
    state === "dropped" && t("item.states.dropped"),
    state === "done" && kind === "problems" && t("item.states.solved"),
  );
  return { id, text: text || t("item.textRemoved"), note, to: ["Item", { id }] };
}

export function problemEntry(problem: RowOf<"problems">, week: WeekStart): Entry {
  const line = toLine(problem, "problems", week);
  return {
    ...line,
    person: problem.author,
    note: joinNotes(problem.author.name, problem.teamName, line.note),
  };
}

export function objectiveEntry({
  id,
  title,
  ownerName,
  progress,
  change,
  shareGone,
  pace,
}: ObjectiveMovement): Entry {
  const points = Math.round(progress * 100) - Math.round((progress - change) * 100);
  const moved = t(points > 0 ? "weeklyReport.up" : "weeklyReport.down", { count: Math.abs(points) });
  return {
    id,
    text: title,
    note: joinNotes(ownerName, pace && (points === 0 ? t("weeklyReport.unmoved") : moved)),
    to: ["Objective", { id }],
    ...(pace
      ? {
          value: formatPercent(progress),
          bar: { value: progress, pace: shareGone },
          chip: { label: t(`goal.pace.${pace}`), tone: PACE_TONES[pace] },
        }
      : { chip: { label: t("goal.notMeasured"), tone: "neutral" } }),
  };
}

export function kpiEntry({ id, name, ownerName, unit, target, trend, underperforming }: Kpi): Entry {
  const [latest, earlier] = [trend.at(-1), trend.at(-2)];
  const isUnchanged = earlier?.value === latest?.value;
  const format = (value: number): string => formatValue(value, unit);
  return {
    id,
    text: name,
    note: joinNotes(
      ownerName,
      t("weeklyReport.target", { value: format(target) }),
      earlier &&
        t(isUnchanged ? "weeklyReport.unmoved" : "weeklyReport.was", { value: format(earlier.value) }),
    ),
    to: ["Kpi", { id }],
    value: latest && format(latest.value),
    chip: underperforming ? { label: t("weeklyReport.underperforming"), tone: "bad" } : undefined,
  };
}

export function teamEntry({ id, name, ...totals }: RowOf<"teams">, week: WeekStart): Entry {
  const { expected, plans, plansDone, problems } = totals;
  return {
    id,
    text: name,
    note: joinNotes(
      expected > 0 && t("weeklyReport.reportsIn", totals),
      plans > 0 && t("weeklyReport.plansDone", { share: formatPercent(ratio(plansDone, plans)) }),
    ),
    to: ["WeeklyReport", { teamId: id, week }],
    chip:
      problems > 0 ? { label: t("weeklyReport.problemCount", { count: problems }), tone: "bad" } : undefined,
  };
}

/** Only what is out of the ordinary gets a chip. */
function reportChip(report: PersonsWeek["report"]): Entry["chip"] {
  if (!report || report.state === "submitted") return undefined;
  if (report.away) return { label: t("week.states.away"), tone: "neutral" };
  if (report.state === "draft") return { label: t("week.states.draft"), tone: "neutral" };
  return { label: t(report.submittedAt ? "week.states.submittedLate" : "week.states.late"), tone: "warn" };
}

export function personEntry({ person, report, lists }: PersonsWeek, week: WeekStart): Entry {
  return {
    id: person.id,
    text: person.name,
    note: lists.length === 0 ? t("weeklyReport.noItems") : undefined,
    to: ["MemberWeek", { userId: person.id, week }],
    person,
    chip: reportChip(report),
    lists: lists.map(({ name, kind, items }) => ({
      title: name,
      tone: LIST_TONES[kind],
      lines: mapShown(items, (item) => toLine(item, kind, week)),
    })),
  };
}

export function upvoteEntry({ id, from, to, note }: RowOf<"upvotes">, week: WeekStart): Entry {
  return {
    id,
    text: to.name,
    note: note ? t("weeklyReport.praise", { name: from.name, note }) : t("weeklyReport.upvotedBy", from),
    to: ["MemberWeek", { userId: to.id, week }],
    person: to,
  };
}
