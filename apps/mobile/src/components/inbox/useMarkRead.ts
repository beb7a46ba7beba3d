import type { InboxRoute } from "@quarterbeat/backend/feature/notice/inboxRoute";
import { type Notice, noticesTopic } from "@quarterbeat/contract/notice";
import type { NoticeId } from "@quarterbeat/domain/ids";
import { union } from "es-toolkit/array";
import { noop } from "es-toolkit/function";
import { useEffect, useEffectEvent, useState } from "react";

import { useAction } from "../../api/useAction";
import { useMember } from "../../session/useSession";
import { useIsScreenActive } from "../common/useIsScreenActive";

/** Marks `notices` as read. The returned predicate reports a notice as new until the screen is left. */
export function useMarkRead(notices: Notice[] = []): (notice: Notice) => boolean {
  const isScreenActive = useIsScreenActive();
  const [newIds, setNewIds] = useState<NoticeId[]>([]);
  const markRead = useAction([noticesTopic(useMember().user.id)], (api, until: string) =>
    api<InboxRoute>().notifications.read.$post({ json: { until } }),
  );
  const unreadNotices = notices.filter((notice) => notice.readAt === null);
  const unreadIds = unreadNotices.map((notice) => notice.id);
  const newestUnreadAt = unreadNotices[0]?.createdAt;

  const onSeen = useEffectEvent((until: string) => {
    setNewIds(union(newIds, unreadIds));
    // On failure the notices stay unread, and the next visit retries.
    markRead.submit(until).catch(noop);
  });
  useEffect(() => {
    if (!isScreenActive) setNewIds([]);
    else if (newestUnreadAt) onSeen(newestUnreadAt);
  }, [isScreenActive, newestUnreadAt]);

  return (notice) => notice.readAt === null || newIds.includes(notice.id);
}
