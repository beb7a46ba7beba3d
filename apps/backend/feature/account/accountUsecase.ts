import type { Me, User } from "@quarterbeat/contract/account";

import type { Dependencies } from "../../dependencies";
import { toMembership } from "./membershipView";

export function makeAccountUsecase({ actors, settings }: Dependencies) {
  return {
    async describe(user: User): Promise<Me> {
      const inCompanies = await actors.listForUser(user.id);
      return { user, memberships: inCompanies.map((actor) => toMembership(actor, settings)) };
    },
  };
}

export type AccountUsecase = ReturnType<typeof makeAccountUsecase>;
