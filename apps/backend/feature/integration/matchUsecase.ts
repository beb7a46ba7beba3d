import type { DirectoryFilter } from "@quarterbeat/contract/directory";
import type { AccountMatch, TrackerAccount } from "@quarterbeat/contract/integration";
import type { Page } from "@quarterbeat/contract/page";
import type { CompanyId, IntegrationId, UserId } from "@quarterbeat/domain/ids";
import { personSuggester } from "@quarterbeat/domain/tracker/suggestPerson";
import { t } from "@quarterbeat/i18n";

import type { Actor } from "../../access/actor";
import type { Dependencies } from "../../dependencies";
import { orNotFound } from "../../error";
import { makeAccountRepository } from "./accountRepository";
import { makeAdministration, nameOf } from "./administration";
import { makeIntegrationRepository } from "./integrationRepository";
import { makeIssueRepository } from "./issueRepository";
import { makeSyncQueue } from "./syncQueue";

/** Which of a tracker's accounts is which person. */
export function makeMatchUsecase(dependencies: Dependencies) {
  const { db } = dependencies;
  const integrations = makeIntegrationRepository(db);
  const accounts = makeAccountRepository(db);
  const issues = makeIssueRepository(db);
  const administration = makeAdministration(dependencies);
  const queue = makeSyncQueue(dependencies);

  return {
    async list(actor: Actor, id: IntegrationId, filter: DirectoryFilter): Promise<Page<TrackerAccount>> {
      await administration.get(actor, id);
      const { data, nextCursor } = await accounts.list(id, filter);
      const undecided = data.filter(({ person, isDecided }) => !person && !isDecided);
      const suggest = personSuggester(
        undecided.length > 0 ? await accounts.listWriters(actor.companyId) : [],
      );
      const suggestions = new Map(undecided.map((account) => [account.id, suggest(account)]));
      return {
        data: data.map(({ isDecided, ...account }) => {
          const person = suggestions.get(account.id);
          return { ...account, suggestion: person ? { id: person.id, name: person.name } : null };
        }),
        nextCursor,
      };
    },

    match(actor: Actor, id: IntegrationId, matches: AccountMatch[]): Promise<void> {
      return administration.change(actor, id, async (integration) => {
        const userIds = matches.flatMap(({ userId }) => userId ?? []);
        const accountIds = matches.map(({ accountId }) => accountId);
        await administration.assertCanTakeIssues(actor, userIds);
        for (const match of matches) orNotFound(await accounts.decide(id, match));
        await issues.placeAgain(id, accountIds);
        await queue.place(integration);
        await administration.audit(
          actor,
          t("integration.audit.matched", { tracker: nameOf(integration), count: matches.length }),
        );
      });
    },

    /** A leaver's open issues go to the fallback person, who is their successor if they were it themselves. */
    async handOver(companyId: CompanyId, leaverId: UserId, successorId: UserId): Promise<void> {
      for (const { id } of await integrations.listViews(companyId)) {
        const integration = orNotFound(await integrations.lock(id));
        const wasFallback = integration.fallbackUserId === leaverId;
        if (wasFallback) await integrations.update(id, { fallbackUserId: successorId });
        const released = await accounts.release(id, leaverId);
        await issues.placeAgain(id, wasFallback ? undefined : released);
        await queue.place(integration);
      }
    },
  };
}

export type MatchUsecase = ReturnType<typeof makeMatchUsecase>;
