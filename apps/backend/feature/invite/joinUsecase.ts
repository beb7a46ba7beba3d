import type { Membership, User } from "@quarterbeat/contract/account";
import type { ReceivedInvite } from "@quarterbeat/contract/invite";
import { PEOPLE_TOPIC } from "@quarterbeat/contract/member";
import { ORGANISATION_TOPIC } from "@quarterbeat/contract/topic";
import { teamWeekTopic } from "@quarterbeat/contract/week";
import { widen } from "@quarterbeat/domain/organisation/standing";
import { t } from "@quarterbeat/i18n";

import type { Actor } from "../../access/actor";
import { adminsAnd } from "../../access/audience";
import { weekPlacement } from "../../access/weeks";
import type { Dependencies } from "../../dependencies";
import { orNotFound, Refusal } from "../../error";
import { toMembership } from "../account/membershipView";
import { makeCompanyRepository } from "../company/companyRepository";
import { makeRoster } from "../member/roster";
import { makeInviteCodes } from "./inviteCodes";
import { makeInviteRepository, type StoredInvite } from "./inviteRepository";
import { toStanding } from "./inviteStanding";
import { isOpen, leadsToArchive } from "./inviteState";

declare module "../../activity" {
  interface Activities {
    /** `actor` accepted an invite, and has the standing that it gave them. */
    memberJoined: { actor: Actor };
  }
}

function describeJoining(before: Actor | undefined, after: Actor, { role }: StoredInvite): string {
  const teamsOf = (person: Actor): Actor["observerTeamIds"] => [
    ...person.teams.map((seat) => seat.teamId),
    ...person.observerTeamIds,
  ];
  const gained = teamsOf(after).filter((id) => !before || !teamsOf(before).includes(id));
  const teams = gained.map((id) => after.tree.get(id)?.name).join(", ");
  const accepted = t(before ? "invite.audit.accepted" : "invite.audit.joined", {
    role: t(`common.roles.${role}`),
  });
  return teams ? `${accepted} ${t("invite.audit.teams", { count: gained.length, teams })}` : accepted;
}

export function makeJoinUsecase(dependencies: Dependencies) {
  const { db, transaction, clock, actors, record, announce, rateLimit, settings } = dependencies;
  const companies = makeCompanyRepository(db);
  const invites = makeInviteRepository(db);
  const roster = makeRoster(dependencies);
  const codes = makeInviteCodes(dependencies);
  const tries = rateLimit({ name: "invite-tries", times: 20, perMinutes: 15 });

  /** The invite as it stands once it is this request's turn among the company's changes. */
  async function lock(code: string, user: User): Promise<StoredInvite> {
    const found = await invites.findByCode(codes.hash(code));
    if (!found) throw new Refusal("invalid_code", t("join.errors.unknown"));
    if (found.email && found.email !== user.email)
      throw new Refusal("invalid_code", t("join.errors.otherAddress"));
    await companies.lock(found.companyId);
    return orNotFound(await invites.find(found.id));
  }

  async function join(user: User, invite: StoredInvite, member: Actor | undefined): Promise<Actor> {
    const { companyId, teamId } = invite;
    if (!isOpen(invite, clock.now())) throw new Refusal("invalid_code", t("join.errors.expired"));
    const { tree } = orNotFound(await actors.find(companyId, invite.createdBy));
    if (leadsToArchive(invite, tree)) throw new Refusal("invalid_code", t("join.errors.teamArchived"));

    const extraSeats = invite.extraSeats.filter((seat) => !leadsToArchive(seat, tree));
    const newcomer = {
      ...toStanding({ ...invite, extraSeats }),
      userId: user.id,
      timezone: user.timezone,
      active: true,
    };
    await roster.place(companyId, [member ? widen(member, newcomer) : newcomer]);
    if (invite.email) await invites.update([invite.id], { acceptedAt: clock.now() });

    const actor = orNotFound(await actors.find(companyId, user.id));
    await record("audited", { actor, area: "people", text: describeJoining(member, actor, invite) });
    await record("memberJoined", { actor });
    await announce(companyId, [PEOPLE_TOPIC], adminsAnd(user.id));
    if (member) await announce(companyId, [ORGANISATION_TOPIC], { only: [user.id] });
    if (teamId) await announce(companyId, [teamWeekTopic(teamId)], weekPlacement(actor, teamId));
    return actor;
  }

  return {
    /** A lookup by `code` counts against the same rate limit as `accept`, so it cannot be used to guess codes. */
    async listReceived(user: User, code: string | undefined): Promise<ReceivedInvite[]> {
      if (code) await tries.spend(user.id);
      const rows = await invites.listReceived(user, code && codes.hash(code), clock.now());
      return rows.map(({ codeSeed, ...invite }) => ({ ...invite, code: codes.reveal(codeSeed).code }));
    },

    /** Someone who already belongs gains the invite's team and keeps their roles. A leaver is never brought back. */
    async accept(user: User, code: string): Promise<Membership> {
      await tries.spend(user.id);
      return transaction(async () => {
        const invite = await lock(code, user);
        const member = await actors.find(invite.companyId, user.id);
        if (member && !member.active) throw new Refusal("forbidden", t("join.errors.deactivated"));
        const isFirstUse = await invites.addUse(invite.id, user.id);
        return toMembership(member && !isFirstUse ? member : await join(user, invite, member), settings);
      });
    },
  };
}

export type JoinUsecase = ReturnType<typeof makeJoinUsecase>;
