import { addressSchema } from "@quarterbeat/contract/auth";

import type { Dependencies } from "../../dependencies";
import { handleJob, type Job, type JobHandler } from "../../infra/jobs/job";
import type { MailContent } from "../../infra/mail/mailer";
import { addressNoticeMail, alreadyRegisteredMail, codeMail } from "./authMails";
import { makeMailedCodes } from "./mailedCodes";
import { makeUserRepository } from "./userRepository";

// The job makes the code, so that it never rests in the queue. Six attempts span about four minutes.
export const mailSignUpCode: Job<{ email: string }> = {
  name: "mailSignUpCode",
  payload: addressSchema,
  maxAttempts: 6,
  urgent: true,
};
export const mailResetCode: Job<{ email: string }> = { ...mailSignUpCode, name: "mailResetCode" };
export const mailNewAddressCode: Job<{ email: string }> = { ...mailSignUpCode, name: "mailNewAddressCode" };
export const mailOldAddress: Job<{ email: string }> = { name: "mailOldAddress", payload: addressSchema };

export function makeAuthJobs(dependencies: Dependencies): JobHandler[] {
  const { db, mailer, settings } = dependencies;
  const users = makeUserRepository(db);
  const codes = makeMailedCodes(dependencies);

  async function send(address: string, content: MailContent): Promise<void> {
    await mailer.send({ to: { name: "", address }, ...content });
  }

  return [
    handleJob(mailSignUpCode, async ({ email }) => {
      if ((await users.listSignUps(email)).length === 0) return;
      if (await users.findByEmail(email)) return send(email, alreadyRegisteredMail(settings.PUBLIC_URL));
      await send(email, codeMail("verify", await codes.issue(email, "verify")));
    }),

    handleJob(mailResetCode, async ({ email }) => {
      if (await users.findByEmail(email))
        await send(email, codeMail("reset", await codes.issue(email, "reset")));
    }),

    handleJob(mailNewAddressCode, async ({ email }) => {
      if (await users.findByEmail(email)) return send(email, addressNoticeMail("addressTaken"));
      await send(email, codeMail("changeEmail", await codes.issue(email, "changeEmail")));
    }),

    handleJob(mailOldAddress, ({ email }) => send(email, addressNoticeMail("addressChanged"))),
  ];
}
