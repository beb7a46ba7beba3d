import { type CompanyId, companyIdSchema, type UserId, userIdSchema } from "@quarterbeat/domain/ids";
import { addWeeks, weekAt } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";
import { z } from "zod";

import type { Actor } from "../../access/actor";
import type { Dependencies } from "../../dependencies";
import { handleJob, type Job, type JobHandler } from "../../infra/jobs/job";
import type { MailContent } from "../../infra/mail/mailer";
import { hasActivity, makeWeeklyMailComposer } from "./weeklyMailComposer";

export const mailPreview: Job<{ companyId: CompanyId; userId: UserId }> = {
  name: "mailWeeklyPreview",
  payload: z.object({ companyId: companyIdSchema, userId: userIdSchema }),
  maxAttempts: 6,
  urgent: true,
};

export function makePreviewJobs(dependencies: Dependencies): JobHandler[] {
  const { actors, clock, mailer } = dependencies;
  const composer = makeWeeklyMailComposer(dependencies);

  /** Last week's mail, or the current week's when last week had no activity. */
  async function composePreview(admin: Actor): Promise<MailContent> {
    const thisWeek = weekAt(clock.now(), admin.timezone);
    const lastWeek = addWeeks(thisWeek, -1);
    const reports = await composer.listReports(admin, lastWeek);
    return reports.some(hasActivity)
      ? composer.renderMail(admin, lastWeek, reports)
      : composer.renderMail(admin, thisWeek, await composer.listReports(admin, thisWeek));
  }

  return [
    handleJob(mailPreview, async ({ companyId, userId }) => {
      const admin = await actors.find(companyId, userId);
      if (!admin?.active || !admin.email) return;
      const { subject, ...mail } = await composePreview(admin);
      await mailer.send({
        ...mail,
        subject: t("weeklyReport.mail.preview", { subject }),
        to: { name: admin.name, address: admin.email },
      });
    }),
  ];
}
