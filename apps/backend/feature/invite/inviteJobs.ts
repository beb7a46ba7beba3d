import { type InviteId, inviteIdSchema } from "@quarterbeat/domain/ids";
import { z } from "zod";

import type { Dependencies } from "../../dependencies";
import { handleJob, type Job, type JobHandler } from "../../infra/jobs/job";
import { makeInviteCodes } from "./inviteCodes";
import { inviteMail } from "./inviteMail";
import { isOpen, makeInviteRepository } from "./inviteRepository";

export const mailInvite: Job<{ inviteId: InviteId }> = {
  name: "mailInvite",
  payload: z.object({ inviteId: inviteIdSchema }),
};

export function makeInviteJobs(dependencies: Dependencies): JobHandler[] {
  const { db, actors, clock, mailer } = dependencies;
  const invites = makeInviteRepository(db);
  const codes = makeInviteCodes(dependencies);

  return [
    handleJob(mailInvite, async ({ inviteId }) => {
      const invite = await invites.find(inviteId);
      const inviter = invite && (await actors.find(invite.companyId, invite.createdBy));
      if (!invite?.email || !inviter || !isOpen(invite, clock.now())) return;
      await mailer.send({
        to: { name: "", address: invite.email },
        ...inviteMail(inviter, codes.reveal(invite.codeSeed)),
      });
    }),
  ];
}
