import { SLOT_MINUTES } from "@quarterbeat/domain/reminder/schedule";
import { addTime, DAY } from "@quarterbeat/domain/time/instant";
import { z } from "zod";

import type { Dependencies } from "../../dependencies";
import { type Enqueue, handleJob, type Job, type JobHandler } from "../../infra/jobs/job";
import { makeDeadlineReminder } from "../reminder/deadlineReminder";
import { makeReportReminder } from "../reminder/reportReminder";
import { makeWeeklyMailComposer } from "../weeklyReport/weeklyMailComposer";
import { makeMailQueue } from "./mailQueue";
import { makePlanner } from "./planner";
import { makeSender } from "./sender";

/** Longer than any mail stays useful, so that none is planned again once its record has gone. */
const RECORDS_LAST = 30 * DAY;

// One attempt is enough: the mails keep their own count, and the job comes again within a minute.
const sendScheduledMail: Job<unknown> = { name: "sendScheduledMail", payload: z.unknown(), maxAttempts: 1 };

export function sendSoon(enqueue: Enqueue): Promise<void> {
  return enqueue(sendScheduledMail, {}, { key: sendScheduledMail.name });
}

export function makeScheduledMailJobs(dependencies: Dependencies): JobHandler[] {
  const { db, clock, enqueue } = dependencies;
  const planner = makePlanner(dependencies);
  const weeklyComposer = makeWeeklyMailComposer(dependencies);
  const sendBatch = makeSender(dependencies, {
    report: makeReportReminder(dependencies),
    deadline: makeDeadlineReminder(dependencies),
    weekly: weeklyComposer.composeMail,
  });
  let isSending = false;

  // A batch to a job, and one such job to a process: other jobs keep their turn, and stopping stays quick.
  async function send(): Promise<void> {
    if (isSending) return;
    isSending = true;
    const hasMore = await sendBatch().finally(() => {
      isSending = false;
    });
    if (hasMore) await sendSoon(enqueue);
    else weeklyComposer.clearCache();
  }

  async function sendAfter(plan: () => Promise<boolean>): Promise<void> {
    if (await plan()) await sendSoon(enqueue);
  }

  return [
    { name: "planMail", cron: `*/${SLOT_MINUTES} * * * *`, run: () => sendAfter(planner.planDue) },
    { name: "planMissedMail", cron: "7 * * * *", run: () => sendAfter(planner.planMissed) },
    { ...handleJob(sendScheduledMail, send), cron: "* * * * *" },
    {
      name: "removeOldMailRecords",
      cron: "37 3 * * *",
      run: () => makeMailQueue(db).removeOlderThan(addTime(clock.now(), -RECORDS_LAST)),
    },
  ];
}
