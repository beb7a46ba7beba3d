import type { InboxRoute } from "@quarterbeat/backend/feature/notice/inboxRoute";
import { type Notice, noticesTopic } from "@quarterbeat/contract/notice";
import type { NoticeId } from "@quarterbeat/domain/ids";
import { focusManager } from "@tanstack/react-query";
import { noop, union } from "es-toolkit";
import { use, useEffect, useEffectEvent, useState, useSyncExternalStore } from "react";

import { useAction } from "../../api/useAction";
import { IsShownContext } from "../../api/useRead";
import { useMember } from "../../session/useSession";

/** Seeing notices reads them. Gives whether a notice is new, which it stays for the rest of the visit. */
export function useMarkRead(notices: Notice[] = []): (notice: Notice) => boolean {
  const isShown = use(IsShownContext);
  const isInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const [newIds, setNewIds] = useState<NoticeId[]>([]);
  const markRead = useAction([noticesTopic(useMember().user.id)], (api, until: string) =>
    api<InboxRoute>().notifications.read.$post({ json: { until } }),
  );
  const unread = notices.filter((notice) => notice.readAt === null);
  const newestUnreadAt = unread[0]?.createdAt;

  const onSeen = useEffectEvent((until: string) => {
    setNewIds(
      union(
        newIds,
        unread.map((notice) => notice.id),
      ),
    );
    // Without a connection they stay unread, which is not worth a message.
    markRead.submit(until).catch(noop);
  });
  useEffect(() => {
    if (!isShown) setNewIds([]);
    else if (isInFront && newestUnreadAt) onSeen(newestUnreadAt);
  }, [isShown, isInFront, newestUnreadAt]);

  return (notice) => notice.readAt === null || newIds.includes(notice.id);
}
