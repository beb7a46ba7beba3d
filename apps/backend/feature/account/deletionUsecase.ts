import type { User } from "@quarterbeat/contract/account";
import type { UserId } from "@quarterbeat/domain/ids";
import { t } from "@quarterbeat/i18n";
import { sortBy } from "es-toolkit";

import type { Actor } from "../../access/actor";
import type { Dependencies } from "../../dependencies";
import { makeCredentialsUsecase } from "../auth/credentialsUsecase";
import { makeSessionUsecase } from "../auth/sessionUsecase";
import { makeReorganise } from "../company/reorganise";
import { makeSuccession } from "../member/succession";
import { eraseAccount } from "./eraseAccount";

declare module "../../activity" {
  interface Activities {
    /** The person has left every company, and their name, address and pulse answers are gone. */
    accountDeleted: { userId: UserId };
  }
}

export function makeDeletionUsecase(dependencies: Dependencies) {
  const { db, actors, record } = dependencies;
  const credentials = makeCredentialsUsecase(dependencies);
  const sessions = makeSessionUsecase(dependencies);
  const succession = makeSuccession(dependencies);
  const reorganise = makeReorganise(dependencies);

  async function depart(actor: Actor): Promise<void> {
    if (await succession.closeIfAlone(actor)) return;
    await succession.change(actor, { ...actor, active: false });
    await record("audited", { actor, area: "people", text: t("member.audit.deleted") });
  }

  return {
    async deleteAccount(user: User, password: string): Promise<void> {
      await credentials.runWithPassword(user, password, async () => {
        // Companies are locked in one order, so that two deletions cannot wait on each other.
        for (const actor of sortBy(await actors.listForUser(user.id), ["companyId"]))
          await reorganise(actor, depart);
        await eraseAccount(db, user);
        await record("accountDeleted", { userId: user.id });
        await sessions.endAll(user.id);
      });
    },
  };
}

export type DeletionUsecase = ReturnType<typeof makeDeletionUsecase>;
