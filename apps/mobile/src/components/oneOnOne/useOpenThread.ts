import type { OneOnOneRoute } from "@quarterbeat/backend/feature/oneOnOne/oneOnOneRoute";
import { ONE_ON_ONES_TOPIC, type Pair, type Thread } from "@quarterbeat/contract/oneOnOne";
import { newId, threadIdSchema } from "@quarterbeat/domain/ids";

import { bodyOf } from "../../api/client";
import { type Action, useAction } from "../../api/useAction";

export function useOpenThread(): Action<Pair, Thread> {
  return useAction([ONE_ON_ONES_TOPIC], (api, { managerId, memberId }: Pair) =>
    bodyOf(
      api<OneOnOneRoute>()["one-on-ones"].$post({ json: { id: newId(threadIdSchema), managerId, memberId } }),
    ),
  );
}
