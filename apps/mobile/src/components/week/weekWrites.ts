import { instantSchema, weekStartSchema } from "@quarterbeat/contract/fields";
import { type PulseAnswer, pulseAnswerSchema } from "@quarterbeat/contract/pulse";
import type { PersonWeek } from "@quarterbeat/contract/week";
import { isNextWeeksPlan, lifeIn, showsIn } from "@quarterbeat/domain/item/item";
import { type Report, toReport } from "@quarterbeat/domain/report/report";
import { type WeekStart, weekAt } from "@quarterbeat/domain/time/week";
import { z } from "zod";

import type { PendingWrite, WriteKind } from "../../outbox/useWrites";
import { type ItemChange, type ShownItem, withItemWrites } from "../item/itemWrites";

const submissionSchema = z.object({ weekStart: weekStartSchema, at: instantSchema });
type Submission = z.infer<typeof submissionSchema>;

export const submitWrite: WriteKind<Submission> = { name: "submit", input: submissionSchema };
export const pulseWrite: WriteKind<PulseAnswer> = { name: "pulse", input: pulseAnswerSchema };

export type ShownWeek = Omit<PersonWeek, "items"> & { items: ShownItem[] };

type WeekWrites = {
  items: PendingWrite<ItemChange>[];
  answers: PendingWrite<PulseAnswer>[];
  submissions: PendingWrite<Submission>[];
};

/** One's own week as it will be once the writes have arrived, and as the clock has it now. */
export function withWeekWrites(week: PersonWeek, writes: WeekWrites, currentWeek: WeekStart): ShownWeek {
  const { weekStart, person } = week;

  function withSubmission(report: Report): Report {
    if (report.submittedAt) return report;
    const submittedAt =
      writes.submissions.find(({ input }) => input.weekStart === report.weekStart)?.input.at ?? null;
    const submittedLate = submittedAt !== null && weekAt(submittedAt, person.timezone) > report.weekStart;
    return toReport({ ...report, reporting: report.expected, submittedAt, submittedLate }, currentWeek);
  }

  return {
    ...week,
    report: withSubmission(week.report),
    lastWeekReport: withSubmission(week.lastWeekReport),
    quarterReports: week.quarterReports.map(withSubmission),
    items: withItemWrites(week.items, writes.items)
      .filter((item) => showsIn(item, weekStart) || isNextWeeksPlan(item, weekStart))
      .map((item) => lifeIn(item, weekStart)),
    pulse: week.pulse.map((entry) => {
      const answers = writes.answers.filter(
        ({ input }) => input.questionId === entry.questionId && input.weekStart === weekStart,
      );
      return { ...entry, ...answers.at(-1)?.input };
    }),
  };
}
