import { inCompany } from "@quarterbeat/contract/companyLink";
import { type Push, pushIdSchema } from "@quarterbeat/contract/push";
import { type CompanyId, newId, type UserId } from "@quarterbeat/domain/ids";
import { chunk } from "es-toolkit";

import type { Dependencies } from "../../dependencies";
import { makeSignal } from "../../infra/live/signal";
import { truncateText } from "../../lib/truncateText";
import { relayPushes } from "./pushJobs";
import { makePushRepository } from "./pushRepository";

export type NewPush = Push & { userId: UserId; companyId: CompanyId };

/** Few enough that one request to the relay holds them, so that a retry repeats none. */
const PUSHES_PER_JOB = 40;

// APNs and FCM limit a payload to 4,096 bytes.
const MAX_TITLE_LENGTH = 120;
const MAX_BODY_LENGTH = 400;

/** Notifies people on their phones and in their open apps, once the transaction commits. */
export function makeSendPush({
  db,
  clock,
  enqueue,
  settings,
  transaction,
}: Dependencies): (pushes: NewPush[]) => Promise<void> {
  const repository = makePushRepository(db);
  const signal = makeSignal(db);

  return (pushes) =>
    transaction(async () => {
      for (const batch of chunk(pushes, PUSHES_PER_JOB)) {
        const rows = batch.map(({ userId, companyId, title, body, path }) => ({
          id: newId(pushIdSchema),
          userId,
          companyId,
          title: truncateText(title, MAX_TITLE_LENGTH),
          body: truncateText(body, MAX_BODY_LENGTH),
          path: inCompany(companyId, path),
          createdAt: clock.now(),
        }));
        await repository.add(rows);
        await signal(rows.map(({ id, userId }) => ({ kind: "pushed", userId, pushId: id })));
        if (settings.PUSH_RELAY_URL) await enqueue(relayPushes, { ids: rows.map(({ id }) => id) });
      }
    });
}
