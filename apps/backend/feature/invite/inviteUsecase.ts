import type { CreateInvite, Invite } from "@quarterbeat/contract/invite";
import { LIMITS } from "@quarterbeat/domain/limits";
import { addTime, DAY } from "@quarterbeat/domain/time/instant";
import { t } from "@quarterbeat/i18n";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import { getVisibleTeam } from "../../access/teams";
import type { Dependencies } from "../../dependencies";
import { invalidField, orNotFound } from "../../error";
import { type Creation, createOnce } from "../../lib/createOnce";
import { makeInviteCodes } from "./inviteCodes";
import { mailInvite } from "./inviteJobs";
import { makeInviteRepository, type StoredInvite } from "./inviteRepository";

const LIFETIME = 14 * DAY;

function chooseTeams(actor: Actor, input: CreateInvite): Pick<StoredInvite, "teamId" | "observerTeamIds"> {
  if (input.role !== "observer") {
    const team = getVisibleTeam(actor, orNotFound(input.teamId ?? actor.homeTeamId));
    if (team.archivedAt) throw invalidField("teamId", t("team.errors.archived"));
    return { teamId: team.id, observerTeamIds: [] };
  }
  const observerTeamIds = [...new Set(input.observerTeamIds ?? (input.teamId ? [input.teamId] : []))];
  if (observerTeamIds.some((id) => getVisibleTeam(actor, id).visibility === "private")) {
    throw invalidField("observerTeamIds", t("team.errors.observePrivate"));
  }
  return { teamId: null, observerTeamIds };
}

export function makeInviteUsecase(dependencies: Dependencies) {
  const { db, transaction, clock, enqueue, rateLimit, settings } = dependencies;
  const invites = makeInviteRepository(db);
  const codes = makeInviteCodes(dependencies);
  const invitationMails = rateLimit({
    name: "invitation-mails",
    times: LIMITS.invitationMailsADay,
    perMinutes: 24 * 60,
    message: t("invite.errors.dailyLimit", { count: LIMITS.invitationMailsADay }),
  });

  function toView({ id, role, teamId, observerTeamIds, email, expiresAt, codeSeed }: StoredInvite): Invite {
    return { id, role, teamId, observerTeamIds, email, expiresAt, ...codes.reveal(codeSeed) };
  }

  async function add(actor: Actor, input: CreateInvite): Promise<StoredInvite | undefined> {
    const now = clock.now();
    const invite = await invites.add({
      ...input,
      ...chooseTeams(actor, input),
      ...codes.issue(),
      companyId: actor.companyId,
      createdBy: actor.userId,
      createdAt: now,
      expiresAt: addTime(now, LIFETIME),
    });
    if (invite?.email) {
      if (settings.COMPANY_CREATOR_DOMAINS.length === 0) await invitationMails.spend(actor.userId);
      await enqueue(mailInvite, { inviteId: invite.id });
    }
    return invite;
  }

  return {
    async create(actor: Actor, input: CreateInvite): Promise<Creation<Invite>> {
      assertCan(actor, "administer");
      const creation = await transaction(() =>
        createOnce({
          find: () => invites.find(input.id),
          isOwn: (invite) => invite.companyId === actor.companyId && invite.createdBy === actor.userId,
          create: () => add(actor, input),
        }),
      );
      return { ...creation, record: toView(creation.record) };
    },
  };
}

export type InviteUsecase = ReturnType<typeof makeInviteUsecase>;
