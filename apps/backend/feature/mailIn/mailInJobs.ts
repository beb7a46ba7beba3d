import { companyIdSchema, userIdSchema } from "@quarterbeat/domain/ids";
import { z } from "zod";

import type { Dependencies } from "../../dependencies";
import { handleJob, type Job, type JobHandler } from "../../infra/jobs/job";
import { linksInto } from "../../infra/mail/links";
import { type MailKey, makeMailInRepository } from "./mailInRepository";
import { receiptMail } from "./receiptMail";
import { askForReply } from "./replyWeek";

export const mailReceipt: Job<MailKey> = {
  name: "mailReceipt",
  payload: z.object({ companyId: companyIdSchema, userId: userIdSchema, fingerprint: z.string() }),
};

export function makeMailInJobs({ db, actors, mailer, settings }: Dependencies): JobHandler[] {
  const mailIn = makeMailInRepository(db);

  return [
    handleJob(mailReceipt, async (key) => {
      const { receipt, weekStart: week } = (await mailIn.findMail(key)) ?? {};
      const author = await actors.find(key.companyId, key.userId);
      if (receipt && week && author?.active && author.email) {
        const link = linksInto(author.companyId, settings)("MyWeek", { week });
        // An auto-responder that does not say what it is adds nothing, so its exchange with us ends here.
        const isAnswerable = "added" in receipt && receipt.added.length + receipt.finished.length > 0;
        await mailer.send({
          to: { name: author.name, address: author.email },
          ...receiptMail(receipt, week, link),
          ...(isAnswerable && askForReply(author.inboundAlias, week, settings)),
        });
      }
      await mailIn.setReceipt(key, null);
    }),
  ];
}
