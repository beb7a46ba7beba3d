import type { Me, Profile, User } from "@quarterbeat/contract/account";
import { PEOPLE_TOPIC } from "@quarterbeat/contract/member";
import { ORGANISATION_TOPIC } from "@quarterbeat/contract/topic";
import { addWeeks, weekAt } from "@quarterbeat/domain/time/week";

import { adminsAnd } from "../../access/audience";
import type { Dependencies } from "../../dependencies";
import { makeUserRepository } from "../auth/userRepository";
import { toMembership } from "./membershipView";

export function makeAccountUsecase({
  db,
  transaction,
  clock,
  actors,
  record,
  announce,
  settings,
}: Dependencies) {
  const users = makeUserRepository(db);

  async function describe(user: User): Promise<Me> {
    const inCompanies = await actors.listForUser(user.id);
    return { user, memberships: inCompanies.map((actor) => toMembership(actor, settings)) };
  }

  return {
    describe,

    /** Writes only the fields in `edits`, so that concurrent edits merge. */
    editProfile(user: User, edits: Partial<Profile>): Promise<Me> {
      const edited = { ...user, ...edits };
      return transaction(async () => {
        if (Object.keys(edits).length > 0) await users.update(user.id, edits);
        const fromWeek = addWeeks(weekAt(clock.now(), user.timezone), -1);
        for (const { companyId } of await actors.listForUser(user.id)) {
          if (edited.timezone !== user.timezone)
            await record("reportingChanged", { companyId, userIds: [user.id], fromWeek });
          await announce(companyId, [ORGANISATION_TOPIC], { only: [user.id] });
          await announce(companyId, [PEOPLE_TOPIC], adminsAnd(user.id));
        }
        return describe(edited);
      });
    },
  };
}

export type AccountUsecase = ReturnType<typeof makeAccountUsecase>;
