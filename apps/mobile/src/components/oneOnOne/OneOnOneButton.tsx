import type { Pair, Thread } from "@quarterbeat/contract/oneOnOne";
import Lock from "lucide-react-native/icons/lock";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { go } from "../../navigation/go";
import { Button } from "../common/Button";
import { Icon } from "../common/Icon";
import { Loaded } from "../common/Loaded";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { MessageComposer } from "./MessageComposer";
import { MessageList } from "./MessageList";
import { TalkingPoints } from "./TalkingPoints";
import { useMessages } from "./useMessages";
import { useOpenThread } from "./useOpenThread";

const PREVIEW_MESSAGE_COUNT = 3;

function ThreadSheet({ thread, onClose }: { thread: Thread; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const read = useMessages(thread.id);

  function openWholeThread(): void {
    onClose();
    go("OneOnOne", { id: thread.id });
  }

  return (
    <Sheet
      title={t("oneOnOne.with", { name: thread.partner.name })}
      onClose={onClose}
      scrollToEndKey={read.data?.at(-1)?.id}
      footer={<MessageComposer thread={thread} />}
    >
      <View className="-my-2 flex-row items-center gap-1.5">
        <Icon icon={Lock} size={14} />
        <Text variant="note" className="flex-1">
          {t("oneOnOne.private")}
        </Text>
        <Button
          variant="plain"
          label={t("oneOnOne.openThread")}
          onPress={openWholeThread}
          className="-mr-3"
        />
      </View>
      <Loaded read={read} skeletonCards={1}>
        {(messages) => (
          <>
            <TalkingPoints foldable thread={thread} messages={messages} />
            {messages.length > 0 ? (
              <MessageList messages={messages.slice(-PREVIEW_MESSAGE_COUNT)} partner={thread.partner} />
            ) : (
              <Text tone="neutral">{t("oneOnOne.noMessagesBody")}</Text>
            )}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}

/** Opens the end of a one-on-one over the current screen, so that a reviewer keeps their place. */
export function OneOnOneButton({ pair, className }: { pair: Pair; className?: string }): ReactNode {
  const { t } = useTranslation();
  const [thread, setThread] = useState<Thread>();
  const open = useOpenThread();
  return (
    <>
      <Button
        variant="secondary"
        icon={Lock}
        label={t("oneOnOne.short")}
        busy={open.isRunning}
        onPress={() => open.run(pair, setThread)}
        className={className}
      />
      {thread && <ThreadSheet thread={thread} onClose={() => setThread(undefined)} />}
    </>
  );
}
