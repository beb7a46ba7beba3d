import { emailSchema } from "@quarterbeat/contract/fields";
import { toMatchKey } from "@quarterbeat/domain/import/text";
import { t } from "@quarterbeat/i18n";

import type { Actor } from "../../../access/actor";
import type { GoalOwner } from "../../../access/goals";
import { canBeLead } from "../../goal/goalChoices";
import { toStanding } from "../../invite/inviteStanding";
import { toExcerpt } from "../cellSchemas";
import type { CompanyPeople } from "../importRepository";
import { groupToMap } from "../multiMap";
import { RowError } from "../problemList";

export type Owner = {
  name: string;
  /** The importing admin's while the owner is pending. */
  userId: Actor["userId"];
  /** Set if the owner is not a member yet. */
  pendingOwnerEmail: string | null;
  /** The member, or the invitee as they will be once they join. Null for an address without an invite. */
  person: Actor | null;
};

export type OwnerResolver = {
  isPerson(text: string): boolean;
  /** Throws a `RowError` unless `text` identifies one person. */
  resolveOwner(text: string): Owner;
};

export function toMemberOwner(member: Actor): Owner {
  return { name: member.name, userId: member.userId, pendingOwnerEmail: null, person: member };
}

/** `actor.tree` must include the import's new teams. */
export function assertCanOwn({ tree }: Actor, { name, person }: Owner, goal: GoalOwner): void {
  if (person && !canBeLead({ ...person, tree }, goal))
    throw new RowError(t("goal.errors.cannotOwn", { name }));
}

/** Resolves an address or a name among the company's members and invitees. */
export function makeOwnerResolver(actor: Actor, { members, invites }: CompanyPeople): OwnerResolver {
  const ownersByEmail = new Map<string, Owner>();
  for (const invite of invites) {
    const { email, name } = invite;
    const person = { ...actor, ...toStanding(invite) };
    ownersByEmail.set(email, { name: name ?? email, userId: actor.userId, pendingOwnerEmail: email, person });
  }
  for (const member of members) ownersByEmail.set(member.email ?? member.userId, toMemberOwner(member));
  const ownersByName = groupToMap(ownersByEmail.values(), (owner) => toMatchKey(owner.name));

  function resolveAddress(text: string): Owner {
    const email = emailSchema.safeParse(/<([^<>]*)>$/.exec(text)?.[1] ?? text).data;
    if (!email) throw new RowError(t("import.row.ownerInvalid", { name: toExcerpt(text) }));
    return (
      ownersByEmail.get(email) ?? {
        name: email,
        userId: actor.userId,
        pendingOwnerEmail: email,
        person: null,
      }
    );
  }

  function resolveName(name: string): Owner {
    const [owner, secondMatch] = ownersByName.get(toMatchKey(name)) ?? [];
    if (owner && !secondMatch) return owner;
    // An export has only this placeholder for an owner who deleted their account.
    if (name === t("account.formerMember")) return toMemberOwner(actor);
    throw new RowError(
      t(owner ? "import.row.ownerAmbiguous" : "import.row.ownerUnknown", { name: toExcerpt(name) }),
    );
  }

  return {
    isPerson: (text) => text.includes("@") || ownersByName.has(toMatchKey(text)),
    resolveOwner: (text) => (text.includes("@") ? resolveAddress(text) : resolveName(text)),
  };
}
