import type { Pair } from "@quarterbeat/contract/oneOnOne";

import type { Actor } from "../../access/actor";
import { takesPart } from "../../access/colleagues";
import { makeManagerLookup } from "../../access/managerLookup";
import { manages } from "../../access/people";
import type { Dependencies } from "../../dependencies";

export function makePairLookup({ db, actors }: Dependencies) {
  const managers = makeManagerLookup(db, actors);

  /** True also for an admin who stands in. */
  async function isManagerOf(manager: Actor, member: Actor): Promise<boolean> {
    if (!takesPart(manager) || !takesPart(member)) return false;
    if (manages(manager, member)) return true;
    return (
      manager.role === "admin" &&
      (await managers.listManagers(member)).some(({ userId }) => userId === manager.userId)
    );
  }

  return {
    isManagerOf,

    /** Which of two people manages the other, if either does. */
    async find(one: Actor, other: Actor): Promise<Pair | null> {
      if (await isManagerOf(one, other)) return { managerId: one.userId, memberId: other.userId };
      return (await isManagerOf(other, one)) ? { managerId: other.userId, memberId: one.userId } : null;
    },
  };
}
