import type { CreateInvite, Offer } from "@quarterbeat/contract/invite";
import type { InviteId } from "@quarterbeat/domain/ids";
import { LIMITS } from "@quarterbeat/domain/limits";
import { ROLES } from "@quarterbeat/domain/organisation/roles";
import { addTime, DAY, type Instant } from "@quarterbeat/domain/time/instant";
import { t } from "@quarterbeat/i18n";

import type { Actor } from "../../access/actor";
import { assertObservable, getLiveTeam } from "../../access/teams";
import type { Dependencies } from "../../dependencies";
import { orNotFound } from "../../error";
import { makeInviteCodes } from "./inviteCodes";
import { mailInvites } from "./inviteJobs";
import { makeInviteRepository, type StoredInvite } from "./inviteRepository";

export type InviteDraft = CreateInvite & Partial<Pick<StoredInvite, "extraSeats">>;

const LIFETIME = 14 * DAY;

function chooseTeams(actor: Actor, offer: Offer): Pick<StoredInvite, "teamId" | "observerTeamIds"> {
  if (offer.role !== "observer") {
    const team = getLiveTeam(actor, orNotFound(offer.teamId ?? actor.homeTeamId), "teamId");
    return { teamId: team.id, observerTeamIds: [] };
  }
  const observerTeamIds = [...new Set(offer.observerTeamIds ?? (offer.teamId ? [offer.teamId] : []))];
  assertObservable(actor, observerTeamIds);
  return { teamId: null, observerTeamIds };
}

/** Makes and mails invites, one or thousands at a time. Call it in a transaction, for an admin. */
export function makeInviteWriter(dependencies: Dependencies) {
  const { db, clock, enqueue, record, rateLimit, settings } = dependencies;
  const invites = makeInviteRepository(db);
  const codes = makeInviteCodes(dependencies);
  const isCapped = settings.COMPANY_CREATOR_DOMAINS.length === 0;
  const invitationMails = rateLimit({
    name: "invitation-mails",
    times: LIMITS.invitationMailsADay,
    perMinutes: 24 * 60,
    message: t("invite.errors.dailyLimit", { count: LIMITS.invitationMailsADay }),
  });
  const expiry = (): Instant => addTime(clock.now(), LIFETIME);

  return {
    async countRemainingMails(actor: Actor): Promise<number> {
      return isCapped ? invitationMails.countRemaining(actor.userId) : Number.POSITIVE_INFINITY;
    },

    /** Mails nothing. Gives the ids that were not taken. */
    async add(actor: Actor, drafts: InviteDraft[]): Promise<InviteId[]> {
      const shared = {
        companyId: actor.companyId,
        createdBy: actor.userId,
        createdAt: clock.now(),
        expiresAt: expiry(),
      };
      const ids = await invites.add(
        drafts.map((draft) => ({ ...draft, ...chooseTeams(actor, draft), ...codes.issue(), ...shared })),
      );
      // Without the addresses, which would outlast a deleted account there. Joining is logged by name.
      for (const role of ROLES) {
        const made = drafts.filter((draft) => draft.role === role);
        if (made.length === 0 || ids.length === 0) continue;
        const words = { count: made.length, role: t(`common.roles.${role}`) };
        const text = made.some(({ email }) => email)
          ? t("invite.audit.invited", words)
          : t("invite.audit.link", words);
        await record("audited", { actor, area: "people", text });
      }
      return ids;
    },

    /** Their lifetime starts again. Their codes stay the same, so an earlier mail still works. */
    async send(actor: Actor, inviteIds: InviteId[]): Promise<void> {
      if (inviteIds.length === 0) return;
      if (isCapped) await invitationMails.spend(actor.userId, inviteIds.length);
      await invites.update(inviteIds, { sentAt: clock.now(), expiresAt: expiry(), undeliverable: false });
      await enqueue(mailInvites, { inviteIds, senderId: actor.userId });
    },

    renew(id: InviteId): Promise<void> {
      return invites.update([id], { expiresAt: expiry() });
    },
  };
}
