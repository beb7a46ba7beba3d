import type { CompanyId, UserId } from "@quarterbeat/domain/ids";
import { t } from "@quarterbeat/i18n";
import { minBy } from "es-toolkit";

import { abilitiesOf } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import { takesPart } from "../../access/colleagues";
import { makeManagerLookup } from "../../access/managerLookup";
import { leadsTeam } from "../../access/teams";
import type { Dependencies } from "../../dependencies";
import { invalidField, orNotFound, Refusal } from "../../error";
import { makeInviteRepository } from "../invite/inviteRepository";
import { makeMemberRepository } from "./memberRepository";
import { makeRoster } from "./roster";

declare module "../../activity" {
  interface Activities {
    /** A member was deactivated or became an observer. `successor` is active, and not an observer. */
    writeAccessLost: { before: Actor; after: Actor; successor: Actor };
    /** The company's only person deleted their account, so nobody can ever enter it again. */
    companyClosed: { companyId: CompanyId };
  }
}

const isActiveAdmin = (person: Actor): boolean => person.active && abilitiesOf(person).administer;

/** Changes a person's standing so that the company keeps an admin, and every goal an owner. Call it in `reorganise`. */
export function makeSuccession(dependencies: Dependencies) {
  const { db, clock, actors, record } = dependencies;
  const members = makeMemberRepository(db);
  const invites = makeInviteRepository(db);
  const managers = makeManagerLookup(db, actors);
  const roster = makeRoster(dependencies);

  async function releaseAdminRole({ companyId, companyName, userId }: Actor): Promise<void> {
    if ((await members.countAdmins(companyId)) === 1)
      throw new Refusal("last_admin", t("member.errors.lastAdmin", { company: companyName }));
    // The former admin knows these codes, and could use one to make another account an admin.
    await invites.revoke(companyId, { role: "admin", createdBy: userId }, clock.now());
    await invites.revoke(companyId, { role: "admin", linksOnly: true }, clock.now());
  }

  async function nearestManager(person: Actor): Promise<Actor> {
    const chain = person.homeTeamId ? person.tree.chainOfCommand(person.homeTeamId) : [];
    const distance = (manager: Actor): number => chain.findIndex((teamId) => leadsTeam(manager, teamId));
    return orNotFound(minBy(await managers.listManagers(person), distance));
  }

  async function getSuccessor(person: Actor, successorId: UserId | undefined): Promise<Actor> {
    if (!successorId) return nearestManager(person);
    const successor = orNotFound(await actors.find(person.companyId, successorId));
    if (successorId === person.userId || !takesPart(successor))
      throw invalidField("successorId", t("member.errors.successor"));
    return successor;
  }

  return {
    /** Returns the successor's id if the member loses write access. */
    async change(before: Actor, after: Actor, chosenId?: UserId): Promise<UserId | undefined> {
      if (isActiveAdmin(before) && !isActiveAdmin(after)) await releaseAdminRole(before);
      const successor =
        takesPart(before) && !takesPart(after) ? await getSuccessor(before, chosenId) : undefined;
      await roster.place(after.companyId, [after]);
      if (successor) await record("writeAccessLost", { before, after, successor });
      return successor?.userId;
    },

    /** False if anyone else is still in the company. */
    async closeIfAlone(person: Actor): Promise<boolean> {
      const { companyId } = person;
      if ((await members.countActive(companyId)) > 1) return false;
      await roster.place(companyId, [{ ...person, active: false }]);
      await invites.revoke(companyId, {}, clock.now());
      await record("companyClosed", { companyId });
      return true;
    },
  };
}
