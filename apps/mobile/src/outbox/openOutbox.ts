import { IDEMPOTENCY_HEADER } from "@quarterbeat/contract/http";
import { ORGANISATION_TOPIC } from "@quarterbeat/contract/topic";
import { t } from "@quarterbeat/i18n";
import { classifyFailure, makeOutbox, type Outbox, type Outcome } from "@quarterbeat/outbox/outbox";
import type { Write } from "@quarterbeat/outbox/write";
import { OUTBOX_PREFIX } from "@quarterbeat/outbox/writeStore";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager, type QueryClient } from "@tanstack/react-query";
import { create } from "zustand";

import { toApiError } from "../api/apiError";
import { refreshTopics } from "../api/cache";
import { onChanceToConnect } from "../api/connection";
import { asBearer, http } from "../api/http";
import { showToast } from "../components/common/toast";
import { watchOtherTabs } from "../services/otherTabs";
import { type CrashReporter, type Stop, stopAll } from "../services/services";
import type { Session } from "../session/sessionStore";

const STUCK_AFTER_FAILURES = 3;

/** Names the write that has failed several times in a row, and holds back those behind it. */
export const useStuckWrite = create<{ id?: string }>(() => ({}));

export function openOutbox(session: Session, client: QueryClient, crashes: CrashReporter): Outbox {
  const { baseURL, headers } = asBearer(session);
  let lastWarnedOf: string | undefined;

  async function send({ id, companyId, request }: Write): Promise<Outcome> {
    if (!onlineManager.isOnline()) return "paused";
    try {
      await http.request({
        method: request.method,
        baseURL,
        url: `/companies/${companyId}${request.path}`,
        data: request.body,
        headers: { ...headers, [IDEMPOTENCY_HEADER]: id },
      });
      return "sent";
    } catch (error) {
      const { status, code, message } = toApiError(error);
      return classifyFailure(status, { code, message });
    }
  }

  const outbox = makeOutbox({
    storage: AsyncStorage,
    // Another server could claim the same id for its own user.
    owner: `${session.user.id}@${encodeURIComponent(session.serverUrl)}`,
    send,
    onSent: (write) => refreshTopics(client, write.topics),
    onRefused(_write, { message }) {
      showToast(t("outbox.notSaved", { reason: message }));
      // A refusal means that this device's picture of what is allowed is out of date.
      refreshTopics(client, [ORGANISATION_TOPIC]);
    },
    onDelayed({ id }, failureCount) {
      if (failureCount >= STUCK_AFTER_FAILURES) useStuckWrite.setState({ id });
      // A toast for each new write, not for each attempt. Offline, the banner says it all.
      const newest = outbox.writes().at(-1)?.id;
      if (newest === lastWarnedOf || !onlineManager.isOnline()) return;
      lastWarnedOf = newest;
      showToast(t("outbox.willRetry"), { label: t("common.retry"), onPress: outbox.flush });
    },
    onStorageFailure(error) {
      crashes.record(error, "storage");
      showToast(t("outbox.notStored"));
    },
  });
  return outbox;
}

/** Sends now and at every chance, and shows what other tabs write, until the result is called. */
export function runOutbox(outbox: Outbox): Stop {
  outbox.open();
  return stopAll([
    onChanceToConnect(outbox.flush),
    watchOtherTabs(OUTBOX_PREFIX, outbox.refresh),
    outbox.close,
  ]);
}
