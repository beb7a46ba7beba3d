import { PEOPLE_TOPIC } from "@quarterbeat/contract/member";
import { type InviteId, inviteIdSchema, type UserId, userIdSchema } from "@quarterbeat/domain/ids";
import { z } from "zod";

import { adminsAnd } from "../../access/audience";
import type { Dependencies } from "../../dependencies";
import { handleJob, type Job, type JobHandler } from "../../infra/jobs/job";
import { makeInviteCodes } from "./inviteCodes";
import { inviteMail } from "./inviteMail";
import { makeInviteRepository } from "./inviteRepository";
import { isOpen } from "./inviteState";

/** Becomes a job for each mail, so that the request is quick and each mail is retried alone. */
export const mailInvites: Job<{ inviteIds: InviteId[]; senderId: UserId }> = {
  name: "mailInvites",
  payload: z.object({ inviteIds: z.array(inviteIdSchema), senderId: userIdSchema }),
};

const mailInvite: Job<{ inviteId: InviteId; senderId: UserId }> = {
  name: "mailInvite",
  payload: z.object({ inviteId: inviteIdSchema, senderId: userIdSchema }),
};

export function makeInviteJobs(dependencies: Dependencies): JobHandler[] {
  const { db, transaction, actors, clock, mailer, enqueue, announce } = dependencies;
  const invites = makeInviteRepository(db);
  const codes = makeInviteCodes(dependencies);

  return [
    handleJob(mailInvites, ({ inviteIds, senderId }) =>
      transaction(async () => {
        for (const inviteId of inviteIds) await enqueue(mailInvite, { inviteId, senderId });
      }),
    ),

    handleJob(mailInvite, async ({ inviteId, senderId }) => {
      const invite = await invites.find(inviteId);
      const sender = invite && (await actors.find(invite.companyId, senderId));
      if (!invite?.email || !sender || !isOpen(invite, clock.now())) return;
      const { delivered } = await mailer.send({
        to: { name: invite.name ?? "", address: invite.email },
        ...inviteMail(sender, codes.reveal(invite.codeSeed)),
      });
      if (delivered) return;
      await invites.update([inviteId], { undeliverable: true });
      await announce(invite.companyId, [PEOPLE_TOPIC], adminsAnd(senderId));
    }),
  ];
}
