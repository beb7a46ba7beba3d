import type { AwayRoute } from "@quarterbeat/backend/feature/away/awayRoute";
import type { MarkAway } from "@quarterbeat/contract/away";
import { weekTopic } from "@quarterbeat/contract/week";
import type { UserId } from "@quarterbeat/domain/ids";

import { type Action, useAction } from "../../api/useAction";

export function useMarkAway(userId: UserId): Action<MarkAway, unknown> {
  return useAction([weekTopic(userId)], (api, json: MarkAway) =>
    api<AwayRoute>().people[":userId"].away.$patch({ param: { userId }, json }),
  );
}
