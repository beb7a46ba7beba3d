import { t } from "@quarterbeat/i18n";
import { formatDay, formatWeek } from "@quarterbeat/i18n/format";

import type { Destination } from "./links";
import type { Notice } from "./notice";

/** What happened, to follow the name of whoever did it. The Inbox, push and mail all say the same. */
export function describeDeed({ kind, ownerId, userId, itemId, dueDate }: Notice): string {
  if (kind === "comment" && ownerId === userId) return t(itemId ? "inbox.onYourItem" : "inbox.onYourWeek");
  return t(`inbox.deeds.${kind}`, { day: dueDate && formatDay(dueDate) });
}

export function headlineOf(notice: Notice): string {
  const deed = describeDeed(notice);
  return notice.from ? t("inbox.headline", { name: notice.from.name, deed }) : deed;
}

/** The item or week that it is about. */
export function describeSubject({
  itemText,
  weekStart,
}: Pick<Notice, "itemText" | "weekStart">): string | null {
  if (itemText === "") return t("item.textRemoved");
  return itemText ?? (weekStart && t("inbox.weekOf", { week: formatWeek(weekStart) }));
}

export function destinationOf({
  userId,
  ownerId,
  itemId,
  threadId,
  weekStart,
}: Pick<Notice, "userId" | "itemId" | "weekStart"> &
  Partial<Pick<Notice, "ownerId" | "threadId">>): Destination {
  if (threadId) return ["OneOnOne", { id: threadId }];
  if (itemId) return ["Item", { id: itemId }];
  if (!weekStart) return ["Person", { userId }];
  return ownerId && ownerId !== userId
    ? ["MemberWeek", { userId: ownerId, week: weekStart }]
    : ["MyWeek", { week: weekStart }];
}
