import type { CommentRoute } from "@quarterbeat/backend/feature/comment/commentRoute";
import type { Person } from "@quarterbeat/contract/fields";
import { ORGANISATION_TOPIC } from "@quarterbeat/contract/topic";
import { mentionBeingTyped } from "@quarterbeat/domain/feedback/mentions";
import type { ItemId } from "@quarterbeat/domain/ids";

import { useRead } from "../../api/useRead";
import { matchesQuery } from "../search/matches";

/** The item's readers whose names match the mention that is being typed. */
export function useMentionable(itemId: ItemId | undefined, text: string): Person[] {
  const q = itemId && mentionBeingTyped(text)?.toLowerCase();
  const { data } = useRead({
    key: ["mentionable", itemId, q],
    topics: [ORGANISATION_TOPIC],
    enabled: q !== undefined,
    keepPrevious: true,
    fetch: (api) =>
      api<CommentRoute>().items[":id"].mentionable.$get({ param: { id: String(itemId) }, query: { q } }),
  });
  // The last result stays while the next loads, and Enter must not pick someone who no longer matches.
  return data && q !== undefined ? data.data.filter(({ name }) => matchesQuery(name, q)) : [];
}
