import { inCompany } from "@quarterbeat/contract/companyLink";
import { type Push, pushIdSchema } from "@quarterbeat/contract/push";
import { type CompanyId, newId, type UserId } from "@quarterbeat/domain/ids";
import { chunk } from "es-toolkit";

import type { Dependencies } from "../../dependencies";
import { makeSignal } from "../../infra/live/signal";
import { relayPushes } from "./pushJobs";
import { makePushRepository } from "./pushRepository";

export type NewPush = Push & { userId: UserId; companyId: CompanyId };

/** Few enough that one request to the relay holds them, so that a retry repeats none. */
const PUSHES_A_JOB = 40;

// Apple and Google take 4,096 bytes in all.
function shorten(text: string, most: number): string {
  const characters = [...text];
  return characters.length > most ? `${characters.slice(0, most - 1).join("")}…` : text;
}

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
      for (const part of chunk(pushes, PUSHES_A_JOB)) {
        const rows = part.map(({ userId, companyId, title, body, path }) => ({
          id: newId(pushIdSchema),
          userId,
          companyId,
          title: shorten(title, 120),
          body: shorten(body, 400),
          path: inCompany(companyId, path),
          createdAt: clock.now(),
        }));
        await repository.add(rows);
        await signal(rows.map(({ id, userId }) => ({ kind: "pushed", userId, pushId: id })));
        if (settings.PUSH_RELAY_URL) await enqueue(relayPushes, { ids: rows.map(({ id }) => id) });
      }
    });
}
