import type { OneOnOneRoute } from "@quarterbeat/backend/feature/oneOnOne/oneOnOneRoute";
import type { Thread } from "@quarterbeat/contract/oneOnOne";
import { ORGANISATION_TOPIC } from "@quarterbeat/contract/topic";
import Lock from "lucide-react-native/icons/lock";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { type PagedRead, useRead } from "../../api/useRead";
import { useParams } from "../../navigation/go";
import { cn } from "../../theme/cn";
import { useLayout } from "../../theme/useLayout";
import { EmptyState } from "../common/EmptyState";
import { Loaded } from "../common/Loaded";
import { ScreenFrame, ScreenHeader, useColumn } from "../common/ScreenFrame";
import { ShowMore } from "../common/ShowMore";
import { PersonLink } from "../person/PersonLink";
import { MessageComposer } from "./MessageComposer";
import { MessageList } from "./MessageList";
import { TalkingPoints } from "./TalkingPoints";
import { type ShownMessage, useMessages } from "./useMessages";

type Props = { thread: Thread; read: PagedRead<ShownMessage>; messages: ShownMessage[] };

/** Opens at the newest message and follows each new one. Earlier ones load in above without moving the rest. */
function History({ thread, read, messages }: Props): ReactNode {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const before = useRef<{ newestId?: string; oldestId?: string; height: number }>({ height: 0 });
  const showNewest = (): void => scroller.current?.scrollToEnd({ animated: false });

  function onContentSizeChange(_width: number, height: number): void {
    const newestId = messages.at(-1)?.id;
    const oldestId = messages[0]?.id;
    const hasLoadedEarlier = newestId === before.current.newestId && oldestId !== before.current.oldestId;
    if (hasLoadedEarlier) scroller.current?.scrollTo({ y: height - before.current.height, animated: false });
    else showNewest();
    before.current = { newestId, oldestId, height };
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      onLayout={showNewest}
      onContentSizeChange={onContentSizeChange}
      className="flex-1"
      contentContainerClassName="py-1"
    >
      <ShowMore read={read} />
      <MessageList messages={messages} partner={thread.partner} />
      {messages.length === 0 && (
        <EmptyState icon={Lock} title={t("oneOnOne.noMessages")} body={t("oneOnOne.noMessagesBody")} />
      )}
    </ScrollView>
  );
}

function Conversation(props: Props): ReactNode {
  const { isWide } = useLayout();
  return (
    <View className={cn("flex-1", isWide && "flex-row-reverse gap-5")}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        className={isWide ? "w-[32%] min-w-80 grow-0" : "max-h-[45%] grow-0 rounded-2xl"}
      >
        <TalkingPoints foldable={!isWide} thread={props.thread} messages={props.messages} />
      </ScrollView>
      <View className="flex-1 gap-3 pt-2">
        <History {...props} />
        <MessageComposer thread={props.thread} />
      </View>
    </View>
  );
}

export function OneOnOneScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ id }] = useParams<"OneOnOne">();
  const column = useColumn(false);
  const messagesRead = useMessages(id);
  const threadRead = useRead({
    key: ["thread", id],
    topics: [ORGANISATION_TOPIC],
    fetch: (api) => api<OneOnOneRoute>()["one-on-ones"][":id"].$get({ param: { id } }),
  });
  const partner = threadRead.data?.partner;
  const title = partner?.name ?? t("oneOnOne.title");

  return (
    <ScreenFrame title={title}>
      <View className={cn("flex-1 gap-3 pb-3", column)}>
        <ScreenHeader
          title={title}
          subtitle={partner && t("oneOnOne.private")}
          leading={partner && <PersonLink person={partner} />}
        />
        <Loaded read={threadRead}>
          {(thread) => (
            <Loaded read={messagesRead}>
              {(messages) => <Conversation thread={thread} read={messagesRead} messages={messages} />}
            </Loaded>
          )}
        </Loaded>
      </View>
    </ScreenFrame>
  );
}
