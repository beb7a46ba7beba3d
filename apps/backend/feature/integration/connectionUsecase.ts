import type { Connection, Credentials, TrackerProject } from "@quarterbeat/contract/integration";
import type { IntegrationId } from "@quarterbeat/domain/ids";
import { t } from "@quarterbeat/i18n";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import type { Dependencies } from "../../dependencies";
import { invalidField, Refusal } from "../../error";
import { allowedAddresses } from "../../infra/trackers/addressGuard";
import { TrackerError } from "../../infra/trackers/tracker";
import { withTracker } from "../../infra/trackers/withTracker";
import { makeAdministration, nameOf } from "./administration";
import { makeIntegrationRepository } from "./integrationRepository";
import { makeSyncQueue } from "./syncQueue";
import { makeTokenVault } from "./tokenVault";

/** The API's root, also for the address of a page that an admin has copied from the browser. */
function rootOf(address: string): string {
  if (!URL.canParse(address)) throw invalidField("baseUrl", t("integration.errors.address"));
  const { origin, hostname, pathname } = new URL(address);
  if (hostname === "github.com") return "https://api.github.com";
  if (hostname.endsWith(".atlassian.net")) return origin;
  return origin + pathname.replace(/\/(?:rest\/api|browse|secure|projects)\/.*|\/+$/, "");
}

function refuse(error: unknown): never {
  if (!(error instanceof TrackerError)) throw error;
  throw invalidField(["badToken", "forbidden"].includes(error.fault) ? "token" : "baseUrl", error.message);
}

/** The use cases in which an admin waits for the tracker's own answer. */
export function makeConnectionUsecase(dependencies: Dependencies) {
  const integrations = makeIntegrationRepository(dependencies.db);
  const administration = makeAdministration(dependencies);
  const queue = makeSyncQueue(dependencies);
  const vault = makeTokenVault(dependencies.sign);
  const calls = dependencies.rateLimit({ name: "trackerCall", times: 60, perMinutes: 10 });

  async function test(actor: Actor, connection: Connection): Promise<{ accountName: string }> {
    assertCan(actor, "administer");
    await calls.spend(actor.userId);
    const atRoot = { ...connection, baseUrl: rootOf(connection.baseUrl) };
    return withTracker(atRoot, dependencies, async ({ accountName }) => ({ accountName })).catch(refuse);
  }

  return {
    test,

    /** Gives the API's root. A host that DNS does not know just now passes, as every sync checks it again. */
    async checkAddress(address: string): Promise<string> {
      const root = rootOf(address);
      await allowedAddresses(new URL(root), dependencies).catch((error: unknown) => {
        if (!(error instanceof TrackerError && error.fault === "unknownHost")) refuse(error);
      });
      return root;
    },

    async listProjects(actor: Actor, id: IntegrationId): Promise<TrackerProject[]> {
      const integration = await administration.get(actor, id);
      await calls.spend(actor.userId);
      try {
        return await withTracker(vault.open(integration), dependencies, (tracker) => tracker.listProjects());
      } catch (error) {
        throw error instanceof TrackerError ? new Refusal("conflict", error.message) : error;
      }
    },

    /** The old token stays unless the new one works. */
    async replaceToken(actor: Actor, id: IntegrationId, credentials: Credentials): Promise<void> {
      await test(actor, { ...(await administration.get(actor, id)), ...credentials });
      await administration.change(actor, id, async (integration) => {
        const sealedToken = vault.seal(integration, credentials.token);
        await integrations.update(id, {
          accountEmail: credentials.accountEmail,
          sealedToken,
          lastError: null,
          needsNewToken: false,
        });
        await queue.sync(integration);
        await administration.audit(actor, t("integration.audit.token", { tracker: nameOf(integration) }));
      });
    },
  };
}

export type ConnectionUsecase = ReturnType<typeof makeConnectionUsecase>;
