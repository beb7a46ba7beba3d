import type { Instant } from "../time/instant";
import type { WeekStart } from "../time/week";

export const REPORT_STATES = ["draft", "submitted", "late"] as const;
export type ReportState = (typeof REPORT_STATES)[number];

export type ReportFacts = {
  weekStart: WeekStart;
  submittedAt: Instant | null;
  /** Settled on submitting, so that a later change of time zone rewrites nothing. */
  submittedLate: boolean;
  /** False before the person joined, after they left, and while they observe. */
  reporting: boolean;
  away: boolean;
};

export type Report = {
  weekStart: WeekStart;
  state: ReportState;
  submittedAt: Instant | null;
  /** Whether the week counts in the submission rate. */
  expected: boolean;
  away: boolean;
};

/** `currentWeek` is the reporter's own. Lateness follows from it, so it needs no job. */
export function toReport(facts: ReportFacts, currentWeek: WeekStart): Report {
  const { weekStart, submittedAt, away } = facts;
  const expected = facts.reporting && !away;
  const isLate = expected && (submittedAt ? facts.submittedLate : weekStart < currentWeek);
  const onTimeState = submittedAt ? "submitted" : "draft";
  return { weekStart, state: isLate ? "late" : onTimeState, submittedAt, expected, away };
}
