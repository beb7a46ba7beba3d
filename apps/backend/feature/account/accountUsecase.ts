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

    editProfile(user: User, { name = user.name, timezone = user.timezone }: Partial<Profile>): Promise<Me> {
      return transaction(async () => {
        await users.update(user.id, { name, timezone });
        const fromWeek = addWeeks(weekAt(clock.now(), user.timezone), -1);
        for (const { companyId } of await actors.listForUser(user.id)) {
          if (timezone !== user.timezone)
            await record("reportingChanged", { companyId, userIds: [user.id], fromWeek });
          await announce(companyId, [ORGANISATION_TOPIC], { only: [user.id] });
          await announce(companyId, [PEOPLE_TOPIC], adminsAnd(user.id));
        }
        return describe({ ...user, name, timezone });
      });
    },
  };
}

export type AccountUsecase = ReturnType<typeof makeAccountUsecase>;
