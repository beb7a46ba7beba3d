import type { Person } from "@quarterbeat/contract/fields";
import { formatAgo } from "@quarterbeat/i18n/format";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { now } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { cn } from "../../theme/cn";
import { AutolinkedText } from "../common/AutolinkedText";
import { Text } from "../common/Text";
import { QuestionChip } from "../feedback/QuestionChip";
import { UnsentMark } from "../outbox/UnsentMark";
import type { ShownMessage } from "./useMessages";

function Bubble({ message, partner }: { message: ShownMessage; partner: Person }): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useMember().user;
  const isOwn = message.authorId !== partner.id;
  return (
    <View className={cn("max-w-[85%] gap-1", isOwn ? "items-end self-end" : "items-start self-start")}>
      <View
        className={cn(
          "max-w-full items-start gap-1.5 rounded-2xl border px-3.5 py-2.5",
          isOwn ? "rounded-br-md border-accent-tint bg-accent-tint" : "rounded-bl-md border-line bg-card",
        )}
      >
        <Text selectable className="max-w-full">
          <AutolinkedText text={message.text} />
        </Text>
        {message.isQuestion && <QuestionChip answered={message.answered} />}
      </View>
      <View className="max-w-full flex-row items-center gap-1.5 px-1">
        {message.isUnsent && <UnsentMark />}
        <Text variant="note" className="shrink text-xs">
          {`${isOwn ? t("oneOnOne.you") : partner.name} · ${formatAgo(message.createdAt, now(), timezone)}`}
        </Text>
      </View>
    </View>
  );
}

export function MessageList({ messages, partner }: { messages: ShownMessage[]; partner: Person }): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="log" aria-label={t("oneOnOne.messages")} className="gap-3">
      {messages.map((message) => (
        <Bubble key={message.id} message={message} partner={partner} />
      ))}
    </View>
  );
}
