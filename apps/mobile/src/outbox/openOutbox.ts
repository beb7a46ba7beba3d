import { IDEMPOTENCY_HEADER } from "@quarterbeat/contract/http";
import { ORGANISATION_TOPIC } from "@quarterbeat/contract/topic";
import { t } from "@quarterbeat/i18n";
import { makeOutbox, type Outbox, type Outcome, outcomeOfFailure } from "@quarterbeat/outbox/outbox";
import type { Write } from "@quarterbeat/outbox/write";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager, onlineManager, type QueryClient } from "@tanstack/react-query";

import { toApiError } from "../api/apiError";
import { refreshTopics } from "../api/cache";
import { http } from "../api/http";
import { showToast } from "../components/common/toast";
import type { Session } from "../session/sessionStore";

export function openOutbox({ user, token }: Session, client: QueryClient): Outbox {
  async function send({ id, companyId, request }: Write): Promise<Outcome> {
    if (!onlineManager.isOnline()) return "retry";
    try {
      await http.request({
        method: request.method,
        url: `/companies/${companyId}${request.path}`,
        data: request.body,
        // This outbox's own token, whoever may have signed in since.
        headers: { Authorization: `Bearer ${token}`, [IDEMPOTENCY_HEADER]: id },
      });
      return "sent";
    } catch (error) {
      const { status, code, message } = toApiError(error);
      return outcomeOfFailure(status, { code, message });
    }
  }

  const outbox = makeOutbox({
    storage: AsyncStorage,
    owner: user.id,
    send,
    onSent: (write) => refreshTopics(client, write.topics),
    onRefused(_write, { message }) {
      showToast(t("outbox.notSaved", { reason: message }));
      // A refusal means that this device's picture of what is allowed is out of date.
      refreshTopics(client, [ORGANISATION_TOPIC]);
    },
    onDelayed(failures) {
      if (failures === 1 && onlineManager.isOnline())
        showToast(t("outbox.willRetry"), { label: t("common.retry"), onPress: outbox.flush });
    },
    onStorageFailure: () => showToast(t("outbox.notStored")),
  });
  return outbox;
}

/** Sends now, on reconnecting and on returning to the foreground, until the result is called. */
export function runOutbox(outbox: Outbox): () => void {
  const flushIf = (isReady: boolean): unknown => isReady && outbox.flush();
  const stops = [onlineManager.subscribe(flushIf), focusManager.subscribe(flushIf), outbox.close];
  outbox.flush();
  return () => {
    for (const stop of stops) stop();
  };
}
