import type { TagRoute } from "@quarterbeat/backend/feature/project/tagRoute";
import { LINKED_ITEMS_TOPIC } from "@quarterbeat/contract/goal";
import Hash from "lucide-react-native/icons/hash";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePagedRead } from "../../api/useRead";
import { EmptyState } from "../common/EmptyState";
import { PagedScreen } from "../common/PagedScreen";
import type { ScreenProps } from "../common/ScreenFrame";
import { LinkedItem } from "../goal/LinkedItem";

/** A screen that lists a hashtag's items, below its `children`. */
export function TaggedItems({ tag, ...screen }: PropsWithChildren<ScreenProps> & { tag: string }): ReactNode {
  const { t } = useTranslation();
  const read = usePagedRead({
    key: ["taggedItems", tag],
    topics: [LINKED_ITEMS_TOPIC],
    fetch: (api, cursor) =>
      api<TagRoute>().tags[":tag"].items.$get({ param: { tag: encodeURIComponent(tag) }, query: { cursor } }),
  });
  return (
    <PagedScreen
      {...screen}
      rows
      narrow
      read={read}
      keyOf={({ id }) => id}
      render={(item) => <LinkedItem item={item} among={read.data ?? []} />}
      empty={
        <EmptyState
          icon={Hash}
          title={t("project.noItems.title", { tag })}
          body={t("project.noItems.body", { tag })}
        />
      }
    />
  );
}
