import { pathTo } from "@quarterbeat/contract/links";
import type { PushDevice, PushId, ReceivedPush } from "@quarterbeat/contract/push";
import type { SessionId, UserId } from "@quarterbeat/domain/ids";
import { t } from "@quarterbeat/i18n";

import type { Actor } from "../../access/actor";
import type { Dependencies } from "../../dependencies";
import { orNotFound } from "../../error";
import { makePushRepository } from "./pushRepository";
import { makeSendPush } from "./sendPush";

export function makePushUsecase(dependencies: Dependencies) {
  const { db, transaction, settings, rateLimit } = dependencies;
  const pushes = makePushRepository(db);
  const sendPush = makeSendPush(dependencies);
  const tests = rateLimit({ name: "test-push", times: 20, perMinutes: 15 });

  return {
    register(sessionId: SessionId, device: PushDevice): Promise<void> {
      return transaction(() => pushes.saveDevice(sessionId, device));
    },

    async receive(userId: UserId, sessionId: SessionId, id: PushId): Promise<ReceivedPush> {
      const push = orNotFound(await pushes.find(userId, id));
      return { ...push, isRelayed: Boolean(settings.PUSH_RELAY_URL) && (await pushes.hasDevice(sessionId)) };
    },

    async sendTest({ userId, companyId }: Actor): Promise<void> {
      await tests.spend(userId);
      const content = { title: t("push.test.title"), body: t("push.test.body") };
      await sendPush([{ userId, companyId, ...content, path: pathTo("NotificationSettings") }]);
    },
  };
}

export type PushUsecase = ReturnType<typeof makePushUsecase>;
