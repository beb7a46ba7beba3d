import type { OneOnOneRoute } from "@quarterbeat/backend/feature/oneOnOne/oneOnOneRoute";
import { type ListedThread, ONE_ON_ONES_TOPIC } from "@quarterbeat/contract/oneOnOne";
import { formatAgo } from "@quarterbeat/i18n/format";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { usePagedRead } from "../../api/useRead";
import { now } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { cn } from "../../theme/cn";
import { Avatar } from "../common/Avatar";
import { Button } from "../common/Button";
import { Chip } from "../common/Chip";
import { CountBadge } from "../common/CountBadge";
import { EmptyState } from "../common/EmptyState";
import { NewButton } from "../common/OnlineButton";
import { PagedScreen } from "../common/PagedScreen";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { PartnerSheet } from "./PartnerSheet";

function ThreadRow({ thread }: { thread: ListedThread }): ReactNode {
  const { t } = useTranslation();
  const { user } = useMember();
  const { id, partner, activeAt, lastMessage, unreadCount, questionCount } = thread;
  const preview =
    lastMessage?.authorId === user.id ? t("oneOnOne.fromYou", { text: lastMessage.text }) : lastMessage?.text;
  return (
    <View className="border-line border-t">
      <Touchable
        to={["OneOnOne", { id }]}
        className="-mx-4 flex-row items-center gap-3 px-4 py-3 hover:bg-wash"
      >
        <Avatar person={partner} size={40} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <Text variant="strong" numberOfLines={1} className="flex-1">
              {partner.name}
            </Text>
            <Text variant="note">{formatAgo(activeAt, now(), user.timezone)}</Text>
          </View>
          <View className="flex-row items-center gap-2">
            <Text
              variant="note"
              numberOfLines={1}
              className={cn("flex-1", unreadCount > 0 && "font-strong text-ink")}
            >
              {preview ?? t("oneOnOne.noMessages")}
            </Text>
            {questionCount > 0 && <Chip tone="warn" label={t("oneOnOne.toAnswer")} />}
            {unreadCount > 0 && (
              <View accessible role="img" aria-label={t("oneOnOne.unread", { count: unreadCount })}>
                <CountBadge count={unreadCount} />
              </View>
            )}
          </View>
        </View>
      </Touchable>
    </View>
  );
}

export function OneOnOnesScreen(): ReactNode {
  const { t } = useTranslation();
  const [isStarting, setIsStarting] = useState(false);
  const read = usePagedRead({
    key: ["threads"],
    topics: [ONE_ON_ONES_TOPIC],
    fetch: (api, cursor) => api<OneOnOneRoute>()["one-on-ones"].$get({ query: { cursor } }),
  });
  const openPartnerSheet = (): void => setIsStarting(true);

  return (
    <PagedScreen
      rows
      narrow
      title={t("navigation.OneOnOnes")}
      subtitle={t("oneOnOne.listSubtitle")}
      actions={
        Boolean(read.data?.length) && <NewButton label={t("oneOnOne.start")} onPress={openPartnerSheet} />
      }
      read={read}
      keyOf={({ id }) => id}
      render={(thread) => <ThreadRow thread={thread} />}
      empty={
        <EmptyState
          icon={MessagesSquare}
          title={t("oneOnOne.empty")}
          body={t("oneOnOne.emptyBody")}
          action={<Button label={t("oneOnOne.startTitle")} onPress={openPartnerSheet} />}
        />
      }
    >
      {isStarting && <PartnerSheet onClose={() => setIsStarting(false)} />}
    </PagedScreen>
  );
}
