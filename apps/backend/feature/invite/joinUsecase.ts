import type { Membership, User } from "@quarterbeat/contract/account";
import { teamWeekTopic } from "@quarterbeat/contract/week";
import { splitRole } from "@quarterbeat/domain/organisation/roles";
import { t } from "@quarterbeat/i18n";

import type { Actor } from "../../access/actor";
import type { Dependencies } from "../../dependencies";
import { orNotFound, Refusal } from "../../error";
import { toMembership } from "../account/membershipView";
import { makeMemberRepository } from "../member/memberRepository";
import { makeInviteCodes } from "./inviteCodes";
import { isOpen, makeInviteRepository, type StoredInvite } from "./inviteRepository";

export function makeJoinUsecase(dependencies: Dependencies) {
  const { db, transaction, clock, actors, announce, rateLimit, settings } = dependencies;
  const invites = makeInviteRepository(db);
  const members = makeMemberRepository(db);
  const codes = makeInviteCodes(dependencies);
  const tries = rateLimit({ name: "invite-tries", times: 20, perMinutes: 15 });

  async function join(user: User, invite: StoredInvite): Promise<Actor> {
    const { companyId, teamId, observerTeamIds, email } = invite;
    const now = clock.now();
    if (!isOpen(invite, now)) throw new Refusal("invalid_code", t("join.errors.expired"));
    if (email && email !== user.email) throw new Refusal("invalid_code", t("join.errors.otherAddress"));
    const { companyRole, teamRole } = splitRole(invite.role);
    const seat = teamId && { teamId, role: teamRole };
    await members.join(user, { companyId, role: companyRole, seat, observerTeamIds }, now);
    if (email) await invites.update(invite.id, { acceptedAt: now });
    if (teamId)
      await announce(companyId, [teamWeekTopic(teamId)], { teamId, writtenInPrivate: false, userId: null });
    return orNotFound(await actors.find(companyId, user.id));
  }

  return {
    /** An invite never changes the role of someone who already belongs, and never brings a leaver back. */
    async accept(user: User, code: string): Promise<Membership> {
      await tries.spend(user.id);
      return transaction(async () => {
        const invite = await invites.findByCode(codes.hash(code));
        if (!invite) throw new Refusal("invalid_code", t("join.errors.unknown"));
        const member = (await actors.find(invite.companyId, user.id)) ?? (await join(user, invite));
        if (!member.active) throw new Refusal("forbidden", t("join.errors.deactivated"));
        return toMembership(member, settings);
      });
    },
  };
}

export type JoinUsecase = ReturnType<typeof makeJoinUsecase>;
