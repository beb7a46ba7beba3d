import { type PushId, pushIdSchema } from "@quarterbeat/contract/push";
import { addTime, DAY } from "@quarterbeat/domain/time/instant";
import { z } from "zod";

import type { Dependencies } from "../../dependencies";
import { handleJob, type Job, type JobHandler } from "../../infra/jobs/job";
import { makeGorushRelay } from "../../infra/push/pushRelay";
import { makePushRepository } from "./pushRepository";

// Nine attempts span about 80 minutes. After that, a push is no longer news.
export const relayPushes: Job<{ ids: PushId[] }> = {
  name: "relayPushes",
  payload: z.object({ ids: z.array(pushIdSchema) }),
  maxAttempts: 9,
};

export function makePushJobs({ db, clock, settings }: Dependencies): JobHandler[] {
  const pushes = makePushRepository(db);
  const relay = settings.PUSH_RELAY_URL ? makeGorushRelay(settings.PUSH_RELAY_URL) : undefined;

  return [
    handleJob(relayPushes, async ({ ids }) => {
      const deadTokens = await relay?.(await pushes.listDeliveries(ids, clock.now()));
      if (deadTokens?.length) await pushes.removeDevices(deadTokens);
    }),
    {
      name: "removeOldPushes",
      cron: "23 * * * *",
      run: () => pushes.removeBefore(addTime(clock.now(), -DAY)),
    },
  ];
}
