import type { IntegrationId, UserId } from "@quarterbeat/domain/ids";
import { t } from "@quarterbeat/i18n";
import { uniq } from "es-toolkit";

import { abilitiesOf, assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import type { Dependencies } from "../../dependencies";
import { orNotFound, Refusal } from "../../error";
import { makeIntegrationRepository, type StoredIntegration } from "./integrationRepository";

/** "Jira at acme.atlassian.net", for the audit log. */
export function nameOf({ provider, baseUrl }: StoredIntegration): string {
  return t("integration.audit.name", {
    provider: t(`integration.providers.${provider}`),
    host: new URL(baseUrl).host,
  });
}

/** What every use case of an integration begins and ends with. */
export function makeAdministration({ db, transaction, actors, record }: Dependencies) {
  const integrations = makeIntegrationRepository(db);

  function own(actor: Actor, found: StoredIntegration | undefined): StoredIntegration {
    return orNotFound(found?.companyId === actor.companyId && found.sealedToken !== null && found);
  }

  return {
    async get(actor: Actor, id: IntegrationId): Promise<StoredIntegration> {
      assertCan(actor, "administer");
      return own(actor, await integrations.find(id));
    },

    /** Runs `work` in a transaction, between two steps of any sync. */
    change<Result>(
      actor: Actor,
      id: IntegrationId,
      work: (integration: StoredIntegration) => Promise<Result>,
    ): Promise<Result> {
      assertCan(actor, "administer");
      return transaction(async () => work(own(actor, await integrations.lock(id))));
    },

    async assertCanTakeIssues({ companyId }: Actor, userIds: UserId[]): Promise<void> {
      const people = await actors.list(companyId, userIds);
      if (people.filter((person) => abilitiesOf(person).write).length < uniq(userIds).length)
        throw new Refusal("not_found", t("integration.errors.noPerson"));
    },

    audit: (actor: Actor, text: string): Promise<void> =>
      record("audited", { actor, area: "settings", text }),
  };
}
