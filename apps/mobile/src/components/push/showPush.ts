import type { PushRoute } from "@quarterbeat/backend/feature/push/pushRoute";
import type { PushId } from "@quarterbeat/contract/push";
import { isAxiosError } from "axios";

import { accountApi, bodyOf } from "../../api/client";
import type { Services } from "../../services/services";

/** Raises the notification that a live event named, unless the relay brings it to this device. */
export async function showPush({ push, crashes }: Services, id: PushId): Promise<void> {
  try {
    if ((await push.permission()) !== "granted") return;
    const { isRelayed, ...content } = await bodyOf(
      accountApi<PushRoute>().me.pushes[":id"].$get({ param: { id } }),
    );
    if (!isRelayed) await push.show(id, content);
  } catch (error) {
    if (!isAxiosError(error)) crashes.record(error, "push");
  }
}
