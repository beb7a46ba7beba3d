import type { DirectoryFilter } from "@quarterbeat/contract/directory";
import type { CreateInvite, Invite, Invited, Invitee, Offer, Sent } from "@quarterbeat/contract/invite";
import { PEOPLE_TOPIC } from "@quarterbeat/contract/member";
import type { Page } from "@quarterbeat/contract/page";
import { type InviteId, inviteIdSchema, newId } from "@quarterbeat/domain/ids";
import { t } from "@quarterbeat/i18n";
import { differenceBy, pick, uniqBy } from "es-toolkit";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import { adminsAnd } from "../../access/audience";
import type { Dependencies } from "../../dependencies";
import { orNotFound, Refusal } from "../../error";
import { type Creation, createOnce } from "../../lib/createOnce";
import { toPage } from "../../lib/paging";
import { makeCompanyRepository } from "../company/companyRepository";
import { makeInviteCodes } from "./inviteCodes";
import { makeInviteRepository, type StoredInvite } from "./inviteRepository";
import { leadsToArchive, stateOf } from "./inviteState";
import { makeInviteWriter } from "./inviteWriter";

const addressOf = ({ email }: { email: string }): string => email;

export function makeInviteUsecase(dependencies: Dependencies) {
  const { db, transaction, clock, actors, record, announce } = dependencies;
  const companies = makeCompanyRepository(db);
  const invites = makeInviteRepository(db);
  const codes = makeInviteCodes(dependencies);
  const writer = makeInviteWriter(dependencies);

  function toView({ tree }: Actor, invite: StoredInvite): Invite {
    return {
      ...pick(invite, ["id", "role", "teamId", "observerTeamIds", "email", "name", "createdAt", "expiresAt"]),
      ...codes.reveal(invite.codeSeed),
      extraTeamIds: invite.extraSeats.map((seat) => seat.teamId),
      state: stateOf(invite, tree, clock.now()),
    };
  }

  /** Takes its turn like `reorganise`, so that no invite slips past a demotion or a team turning private. */
  function write<Result>(
    { companyId, userId }: Actor,
    change: (actor: Actor) => Promise<Result>,
  ): Promise<Result> {
    return transaction(async () => {
      await companies.lock(companyId);
      const actor = orNotFound((await actors.list(companyId, [userId]))[0]);
      assertCan(actor, "administer");
      await announce(companyId, [PEOPLE_TOPIC], adminsAnd(userId));
      return change(actor);
    });
  }

  async function get(actor: Actor, id: InviteId): Promise<StoredInvite> {
    const invite = await invites.find(id);
    return orNotFound(invite?.companyId === actor.companyId && invite);
  }

  async function listUnsent(actor: Actor): Promise<InviteId[]> {
    const unsent = await invites.listUnsent(actor.companyId);
    return unsent.filter((invite) => !leadsToArchive(invite, actor.tree)).map(({ id }) => id);
  }

  return {
    async list(actor: Actor, filter: DirectoryFilter): Promise<Page<Invite>> {
      assertCan(actor, "administer");
      const pending = (await invites.list(actor.companyId, filter)).map((invite) => toView(actor, invite));
      return toPage(pending, ({ createdAt, id }) => [createdAt, id]);
    },

    async countUnsent(actor: Actor): Promise<number> {
      assertCan(actor, "administer");
      return (await listUnsent(actor)).length;
    },

    create(requester: Actor, { send = true, ...draft }: CreateInvite): Promise<Creation<Invite>> {
      return write(requester, async (actor) => {
        const creation = await createOnce({
          find: () => invites.find(draft.id),
          isOwn: (invite) => invite.companyId === actor.companyId && invite.createdBy === actor.userId,
          async create() {
            const [id] = await writer.add(actor, [draft]);
            if (id && draft.email && send) await writer.send(actor, [id]);
            return id && invites.find(id);
          },
        });
        return { ...creation, record: toView(actor, creation.record) };
      });
    },

    /** Each person has an offer of their own. Doing it again invites nobody twice. */
    inviteMany(requester: Actor, people: (Invitee & Offer)[], send = true): Promise<Invited> {
      return write(requester, async (actor) => {
        const known = await invites.listKnown(actor.companyId, people.map(addressOf), clock.now());
        const newcomers = differenceBy(uniqBy(people, addressOf), known, addressOf);
        const drafts = newcomers.map((person) => ({ ...person, id: newId(inviteIdSchema) }));
        const ids = await writer.add(actor, drafts);
        if (send) await writer.send(actor, ids);
        return { invited: ids.length, skipped: uniqBy(known, addressOf) };
      });
    },

    sendUnsent(requester: Actor): Promise<Sent> {
      return write(requester, async (actor) => {
        const unsentIds = await listUnsent(actor);
        // At least one, so that an exhausted limit gives the refusal that names it.
        const batch = unsentIds.slice(0, Math.max(await writer.countRemainingMails(actor), 1));
        await writer.send(actor, batch);
        return { sent: batch.length, unsent: unsentIds.length - batch.length };
      });
    },

    resend(requester: Actor, id: InviteId): Promise<Invite> {
      return write(requester, async (actor) => {
        const { state, email } = toView(actor, await get(actor, id));
        if (state === "accepted" || state === "revoked" || state === "teamArchived")
          throw new Refusal("conflict", t(`invite.errors.${state}`));
        await (email ? writer.send(actor, [id]) : writer.renew(id));
        return toView(actor, await get(actor, id));
      });
    },

    revoke(requester: Actor, id: InviteId): Promise<void> {
      return write(requester, async (actor) => {
        const { role, acceptedAt } = await get(actor, id);
        if (acceptedAt) throw new Refusal("conflict", t("invite.errors.accepted"));
        if ((await invites.revoke(actor.companyId, { id }, clock.now())) === 0) return;
        const text = t("invite.audit.revoked", { role: t(`common.roles.${role}`) });
        await record("audited", { actor, area: "people", text });
      });
    },
  };
}

export type InviteUsecase = ReturnType<typeof makeInviteUsecase>;
