import type { EditMember, HandOver, Member, RestoreMember } from "@quarterbeat/contract/member";
import type { UserId } from "@quarterbeat/domain/ids";
import { mention } from "@quarterbeat/domain/organisation/audit";
import { t } from "@quarterbeat/i18n";
import { compact } from "es-toolkit";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import type { Dependencies } from "../../dependencies";
import { orNotFound, Refusal } from "../../error";
import { makeReorganise } from "../company/reorganise";
import { chooseStanding } from "./chooseStanding";
import { describeChanges } from "./describeChanges";
import { makeMemberReader } from "./memberReader";
import { makeSuccession } from "./succession";

function describeAccess(actor: Actor, { userId, active }: Actor): string {
  if (userId === actor.userId) return t("member.audit.left");
  return t(active ? "member.audit.restored" : "member.audit.deactivated", { person: mention(userId) });
}

export function makeMemberUsecase(dependencies: Dependencies) {
  const { actors, record } = dependencies;
  const reader = makeMemberReader(dependencies);
  const succession = makeSuccession(dependencies);
  const reorganise = makeReorganise(dependencies);

  async function apply(actor: Actor, before: Actor, after: Actor, chosenId?: UserId): Promise<void> {
    const sentences = compact([
      before.active !== after.active && describeAccess(actor, after),
      ...describeChanges(before, after),
    ]);
    if (sentences.length === 0) return;
    const successorId = await succession.change(before, after, chosenId);
    if (successorId) sentences.push(t("member.audit.handedOver", { person: mention(successorId) }));
    await record("audited", { actor, area: "people", text: sentences.join(" ") });
  }

  function administer(
    requester: Actor,
    userId: UserId,
    decide: (person: Actor, actor: Actor) => Actor,
    successorId?: UserId,
  ): Promise<Member> {
    return reorganise(requester, async (actor) => {
      assertCan(actor, "administer");
      const found = await actors.find(actor.companyId, userId);
      const person = orNotFound(found?.email !== null && found);
      await apply(actor, person, decide(person, actor), successorId);
      return reader.get(actor, userId);
    });
  }

  return {
    edit(requester: Actor, userId: UserId, edits: EditMember): Promise<Member> {
      function decide(person: Actor, actor: Actor): Actor {
        if (!person.active) throw new Refusal("conflict", t("member.errors.deactivated"));
        return { ...person, ...chooseStanding(actor, person, edits) };
      }
      return administer(requester, userId, decide, edits.successorId);
    },

    deactivate(requester: Actor, userId: UserId, { successorId }: HandOver): Promise<Member> {
      return administer(requester, userId, (person) => ({ ...person, active: false }), successorId);
    },

    restore(requester: Actor, userId: UserId, edits: RestoreMember): Promise<Member> {
      return administer(requester, userId, (person, actor) =>
        person.active ? person : { ...person, ...chooseStanding(actor, person, edits), active: true },
      );
    },

    leave(requester: Actor): Promise<void> {
      return reorganise(requester, (actor) => apply(actor, actor, { ...actor, active: false }));
    },
  };
}

export type MemberUsecase = ReturnType<typeof makeMemberUsecase>;
