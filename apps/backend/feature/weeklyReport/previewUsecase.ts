import { type CompanyId, companyIdSchema, type UserId, userIdSchema } from "@quarterbeat/domain/ids";
import { addWeeks, weekAt } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";
import { z } from "zod";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import type { Dependencies } from "../../dependencies";
import { handleJob, type Job } from "../../infra/jobs/job";
import type { MailContent } from "../../infra/mail/mailer";
import { hasNews, makeWeeklyLetters } from "./weeklyLetters";

const mailPreview: Job<{ companyId: CompanyId; userId: UserId }> = {
  name: "mailWeeklyPreview",
  payload: z.object({ companyId: companyIdSchema, userId: userIdSchema }),
  maxAttempts: 6,
  urgent: true,
};

export function makePreviewUsecase(dependencies: Dependencies) {
  const { actors, clock, enqueue, mailer, rateLimit } = dependencies;
  const letters = makeWeeklyLetters(dependencies);
  const previews = rateLimit({ name: "weekly-previews", times: 10, perMinutes: 60 });

  /** Last week's mail, or in a company's first days, this week's so far. */
  async function composeFor(admin: Actor): Promise<MailContent> {
    const thisWeek = weekAt(clock.now(), admin.timezone);
    const lastWeek = addWeeks(thisWeek, -1);
    const reports = await letters.listReports(admin, lastWeek);
    return reports.some(hasNews)
      ? letters.compose(admin, lastWeek, reports)
      : letters.compose(admin, thisWeek, await letters.listReports(admin, thisWeek));
  }

  return {
    async request(actor: Actor): Promise<void> {
      assertCan(actor, "administer");
      await previews.spend(actor.userId);
      await enqueue(mailPreview, { companyId: actor.companyId, userId: actor.userId });
    },

    job: handleJob(mailPreview, async ({ companyId, userId }) => {
      const admin = await actors.find(companyId, userId);
      if (!admin?.active || !admin.email) return;
      const { subject, ...mail } = await composeFor(admin);
      await mailer.send({
        ...mail,
        subject: t("weeklyReport.mail.preview", { subject }),
        to: { name: admin.name, address: admin.email },
      });
    }),
  };
}

export type PreviewUsecase = ReturnType<typeof makePreviewUsecase>;
