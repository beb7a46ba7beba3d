import type { Connect, EditIntegration, ImportPreview, Integration } from "@quarterbeat/contract/integration";
import type { IntegrationId } from "@quarterbeat/domain/ids";
import { LIMITS } from "@quarterbeat/domain/limits";
import { weekAt } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import type { Dependencies } from "../../dependencies";
import { orNotFound, Refusal } from "../../error";
import { type Creation, createOnce } from "../../lib/createOnce";
import { makeAccountRepository } from "./accountRepository";
import { makeAdministration, nameOf } from "./administration";
import { makeConnectionUsecase } from "./connectionUsecase";
import { previewImport } from "./importPreview";
import { makeIntegrationOptions } from "./integrationOptions";
import { makeIntegrationRepository, type StoredIntegration } from "./integrationRepository";
import { makeIssueRepository } from "./issueRepository";
import { makeSyncQueue } from "./syncQueue";
import { makeTokenVault } from "./tokenVault";

export function makeIntegrationUsecase(dependencies: Dependencies) {
  const { db, transaction, clock, sign, rateLimit } = dependencies;
  const integrations = makeIntegrationRepository(db);
  const issues = makeIssueRepository(db);
  const accounts = makeAccountRepository(db);
  const administration = makeAdministration(dependencies);
  const options = makeIntegrationOptions(dependencies);
  const { checkAddress } = makeConnectionUsecase(dependencies);
  const queue = makeSyncQueue(dependencies);
  const vault = makeTokenVault(sign);
  const syncs = rateLimit({ name: "trackerSync", times: 60, perMinutes: 10 });

  async function get(actor: Actor, id: IntegrationId): Promise<Integration> {
    assertCan(actor, "administer");
    return orNotFound((await integrations.listViews(actor.companyId, id))[0]);
  }

  async function add(actor: Actor, input: Connect): Promise<StoredIntegration | undefined> {
    const {
      token,
      projectKeys,
      fallbackUserId = actor.userId,
      weeksBack = 1,
      importing = true,
      ...tracker
    } = input;
    if ((await integrations.listViews(actor.companyId)).length >= LIMITS.integrations)
      throw new Refusal("invalid_input", t("integration.errors.tooMany", { max: LIMITS.integrations }));
    if (fallbackUserId) await administration.assertCanTakeIssues(actor, [fallbackUserId]);
    const integration = await integrations.add({
      ...tracker,
      companyId: actor.companyId,
      sealedToken: vault.seal(tracker, token),
      fallbackUserId,
      weeksBack,
      importing,
      connectedIn: weekAt(clock.now(), actor.timezone),
      createdAt: clock.now(),
    });
    if (!integration) return undefined;
    await administration.audit(actor, t("integration.audit.connected", { tracker: nameOf(integration) }));
    if (projectKeys.length > 0) await edit(actor, integration, { projectKeys });
    await queue.announceChange(integration);
    return integration;
  }

  async function edit(
    actor: Actor,
    integration: StoredIntegration,
    edits: EditIntegration,
  ): Promise<Integration> {
    await options.apply(actor, integration, edits);
    await (edits.projectKeys || edits.weeksBack ? queue.sync(integration) : queue.place(integration));
    return get(actor, integration.id);
  }

  return {
    get,

    list(actor: Actor): Promise<Integration[]> {
      assertCan(actor, "administer");
      return integrations.listViews(actor.companyId);
    },

    /** Queues the first sync, which reports a bad token in `lastError`. */
    async connect(actor: Actor, input: Connect): Promise<Creation<Integration>> {
      assertCan(actor, "administer");
      const baseUrl = await checkAddress(input.baseUrl);
      return transaction(async () => {
        const { isNew } = await createOnce({
          find: () => integrations.find(input.id),
          isOwn: (existing) => existing.companyId === actor.companyId,
          create: () => add(actor, { ...input, baseUrl }),
        });
        return { record: await get(actor, input.id), isNew };
      });
    },

    edit(actor: Actor, id: IntegrationId, edits: EditIntegration): Promise<Integration> {
      return administration.change(actor, id, (integration) => edit(actor, integration, edits));
    },

    /** Reads every open issue again, so that those that have vanished are noticed now. */
    sync(actor: Actor, id: IntegrationId): Promise<void> {
      return administration.change(actor, id, async (integration) => {
        await syncs.spend(id);
        await integrations.updateProjects(id, { readWholeAt: null });
        await queue.sync(integration);
      });
    },

    async preview(actor: Actor, id: IntegrationId): Promise<ImportPreview> {
      return previewImport(db, await administration.get(actor, id));
    },

    /** Erases the token and drops the open plans. What was imported is remembered, for a later connection. */
    disconnect(actor: Actor, id: IntegrationId): Promise<void> {
      return administration.change(actor, id, async (integration) => {
        await integrations.update(id, {
          sealedToken: null,
          accountEmail: null,
          syncId: null,
          importing: true,
        });
        await integrations.chooseProjects(id, []);
        await accounts.removeAll(id);
        await issues.keepToProjects(id, []);
        await queue.place(integration);
        await administration.audit(
          actor,
          t("integration.audit.disconnected", { tracker: nameOf(integration) }),
        );
      });
    },
  };
}

export type IntegrationUsecase = ReturnType<typeof makeIntegrationUsecase>;
