import type { EditIntegration, ProjectTeam } from "@quarterbeat/contract/integration";
import type { UserId } from "@quarterbeat/domain/ids";
import { mention } from "@quarterbeat/domain/organisation/audit";
import { isProjectKey } from "@quarterbeat/domain/tracker/issue";
import { t } from "@quarterbeat/i18n";
import { uniqBy } from "es-toolkit";

import type { Actor } from "../../access/actor";
import { getLiveTeam } from "../../access/teams";
import type { Dependencies } from "../../dependencies";
import { invalidField, orNotFound } from "../../error";
import { makeAdministration, nameOf } from "./administration";
import { makeIntegrationRepository, type StoredIntegration } from "./integrationRepository";
import { makeIssueRepository } from "./issueRepository";

/** Checks, stores and audits what an admin chooses for an integration. Call it holding that integration's lock. */
export function makeIntegrationOptions(dependencies: Dependencies) {
  const integrations = makeIntegrationRepository(dependencies.db);
  const issues = makeIssueRepository(dependencies.db);
  const { audit, assertCanTakeIssues } = makeAdministration(dependencies);

  async function chooseProjects(
    actor: Actor,
    integration: StoredIntegration,
    chosen: string[],
  ): Promise<void> {
    const { id, provider } = integration;
    const keys = uniqBy(chosen, (key) => key.toLowerCase());
    if (!keys.every((key) => isProjectKey(provider, key)))
      throw invalidField("projectKeys", t(`integration.errors.projectKey.${provider}`));
    await integrations.chooseProjects(id, keys);
    await issues.keepToProjects(id, keys);
    await audit(
      actor,
      t("integration.audit.projects", {
        tracker: nameOf(integration),
        keys: keys.join(", "),
        count: keys.length,
      }),
    );
  }

  async function setProjectTeam(
    actor: Actor,
    integration: StoredIntegration,
    { key, teamId }: ProjectTeam,
  ): Promise<void> {
    const team = teamId && getLiveTeam(actor, teamId, "projectTeams");
    orNotFound(await integrations.updateProjects(integration.id, { teamId }, key));
    await audit(
      actor,
      team ? t("integration.audit.tied", { key, team: team.name }) : t("integration.audit.untied", { key }),
    );
  }

  async function chooseFallback(
    actor: Actor,
    integration: StoredIntegration,
    userId: UserId | null,
  ): Promise<void> {
    const tracker = nameOf(integration);
    if (userId) await assertCanTakeIssues(actor, [userId]);
    await integrations.update(integration.id, { fallbackUserId: userId });
    await audit(
      actor,
      userId
        ? t("integration.audit.fallback", { tracker, person: mention(userId) })
        : t("integration.audit.skip", { tracker }),
    );
  }

  async function reachBack(actor: Actor, integration: StoredIntegration, weeksBack: number): Promise<void> {
    await integrations.update(integration.id, { weeksBack });
    await integrations.updateProjects(integration.id, { readAt: null });
    await audit(actor, t("integration.audit.weeksBack", { tracker: nameOf(integration), count: weeksBack }));
  }

  async function switchImport(
    actor: Actor,
    integration: StoredIntegration,
    importing: boolean,
  ): Promise<void> {
    await integrations.update(integration.id, { importing });
    await audit(
      actor,
      t(`integration.audit.${importing ? "started" : "paused"}`, { tracker: nameOf(integration) }),
    );
  }

  return {
    async apply(actor: Actor, integration: StoredIntegration, edits: EditIntegration): Promise<void> {
      const { projectKeys, projectTeams, fallbackUserId, weeksBack, importing } = edits;
      if (projectKeys) await chooseProjects(actor, integration, projectKeys);
      for (const projectTeam of projectTeams ?? []) await setProjectTeam(actor, integration, projectTeam);
      if (fallbackUserId !== undefined) await chooseFallback(actor, integration, fallbackUserId);
      if (weeksBack) await reachBack(actor, integration, weeksBack);
      if (importing !== undefined) await switchImport(actor, integration, importing);
      if (projectTeams || weeksBack || fallbackUserId !== undefined) await issues.placeAgain(integration.id);
    },
  };
}
