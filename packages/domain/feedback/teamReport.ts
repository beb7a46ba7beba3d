import { MAX_UNHAPPY_STARS, type PulseAverage, pulseAverage } from "../pulse/pulse";
import type { Report } from "../report/report";

export const TEAM_REPORT_FILTERS = ["all", "toReview", "missing", "needsHelp", "leftOver"] as const;
export type TeamReportFilter = (typeof TEAM_REPORT_FILTERS)[number];

type Counts = Record<"plans" | "plansDone" | "overdue" | "problems", number>;

/** One person's line. `figures` is null where the viewer may not see them. */
type Line = {
  report: Report;
  awaitsReview: boolean;
  figures: (Counts & { happiness: number | null }) | null;
};

export type TeamSummary = {
  counts: Record<TeamReportFilter, number>;
  expected: number;
  submitted: number;
  figures: (Counts & { people: number; happiness: PulseAverage["average"] }) | null;
};

const isMissing = ({ report }: Line): boolean => report.expected && report.submittedAt === null;

export const PASSES_FILTER: Record<TeamReportFilter, (line: Line) => boolean> = {
  all: () => true,
  toReview: ({ awaitsReview }) => awaitsReview,
  missing: isMissing,
  needsHelp: ({ figures }) =>
    figures !== null &&
    (figures.problems > 0 ||
      figures.overdue > 0 ||
      (figures.happiness !== null && figures.happiness <= MAX_UNHAPPY_STARS)),
  leftOver: (line) => line.awaitsReview || (isMissing(line) && line.report.state === "late"),
};

/** Its figures cover only the people whose own figures the viewer sees, so nothing can be worked back. */
export function summariseTeam(lines: readonly Line[]): TeamSummary {
  const count = (filter: TeamReportFilter): number => lines.filter(PASSES_FILTER[filter]).length;
  const expected = lines.filter(({ report }) => report.expected).length;
  const seen = lines.flatMap(({ figures }) => figures ?? []);
  const total = (name: keyof Counts | "happiness"): number =>
    seen.reduce((sum, each) => sum + (each[name] ?? 0), 0);
  const answers = seen.filter(({ happiness }) => happiness !== null).length;
  const figures = {
    people: seen.length,
    plans: total("plans"),
    plansDone: total("plansDone"),
    overdue: total("overdue"),
    problems: total("problems"),
    happiness: pulseAverage({ answers, stars: total("happiness") }, true).average,
  };
  return {
    counts: {
      all: count("all"),
      toReview: count("toReview"),
      missing: count("missing"),
      needsHelp: count("needsHelp"),
      leftOver: count("leftOver"),
    },
    expected,
    submitted: expected - count("missing"),
    figures: seen.length > 0 ? figures : null,
  };
}
