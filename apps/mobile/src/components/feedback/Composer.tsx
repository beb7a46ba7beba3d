import { messageSchema, type Person } from "@quarterbeat/contract/fields";
import { completeMention } from "@quarterbeat/domain/feedback/mentions";
import type { ItemId } from "@quarterbeat/domain/ids";
import AtSign from "lucide-react-native/icons/at-sign";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type TextInput, View } from "react-native";

import { cn } from "../../theme/cn";
import { useLayout } from "../../theme/useLayout";
import { ErrorText } from "../common/ErrorText";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Input } from "../common/Input";
import { Text } from "../common/Text";
import { FIELD_FRAME } from "../common/TextField";
import { Touchable } from "../common/Touchable";
import { useDraft } from "../common/useDraft";
import { MentionSuggestions } from "./MentionSuggestions";
import { useMentionable } from "./useMentionable";

export type Composed = { text: string; isQuestion: boolean; mentions: Person[] };

type Props = {
  label: string;
  draftName: string;
  /** Settles whether it is a question. If left out, the person chooses. */
  isQuestion?: boolean;
  /** The item whose readers can be mentioned. */
  itemId?: ItemId;
  autoFocus?: boolean;
  onSend(composed: Composed): void;
};

/** The field for a comment or a message. With a keyboard, Enter completes a mention, or else sends. */
export function Composer({ label, draftName, isQuestion, itemId, autoFocus, onSend }: Props): ReactNode {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const input = useRef<TextInput>(null);
  const [text, setText] = useDraft(draftName);
  const [isAsking, setIsAsking] = useState(false);
  const [mentions, setMentions] = useState<Person[]>([]);
  const mentionable = useMentionable(itemId, text);
  const parsed = messageSchema.safeParse(text);
  const error = text.trim() && parsed.error?.issues[0]?.message;

  function typeOn(typed: string): void {
    setText(typed);
    input.current?.focus();
  }

  function mention(person: Person): void {
    setMentions([...mentions, person]);
    typeOn(completeMention(text, person.name));
  }

  function send(): void {
    if (!parsed.success) return;
    setText("");
    setIsAsking(false);
    setMentions([]);
    onSend({ text: parsed.data, isQuestion: isQuestion ?? isAsking, mentions });
  }

  return (
    <View className="w-full">
      <MentionSuggestions people={mentionable} onPick={mention} />
      <View className="flex-row items-end gap-2">
        <View className={cn(FIELD_FRAME, "flex-1 items-end", error && "border-bad")}>
          <Input
            ref={input}
            multiline
            autoFocus={autoFocus}
            aria-label={label}
            placeholder={label}
            value={text}
            onChangeText={setText}
            onEnter={isPhone ? undefined : () => (mentionable[0] ? mention(mentionable[0]) : send())}
          />
          {itemId && (
            <IconButton
              icon={AtSign}
              size={18}
              label={t("feedback.mention")}
              onPress={() => typeOn(`${text.trimEnd()} @`.trimStart())}
              className="-mr-3"
            />
          )}
        </View>
        <IconButton
          icon={SendHorizontal}
          colour="on-solid"
          label={t("feedback.send")}
          disabled={!parsed.success}
          onPress={send}
          className="mb-px bg-accent hover:bg-accent"
        />
      </View>
      {error ? <ErrorText message={error} /> : null}
      {isQuestion === undefined && (
        <Touchable
          role="checkbox"
          aria-checked={isAsking}
          onPress={() => setIsAsking(!isAsking)}
          className="-mb-2 min-h-11 flex-row items-center gap-2 self-start rounded-xl pr-2"
        >
          <Icon icon={isAsking ? SquareCheck : Square} colour={isAsking ? "accent" : "muted"} />
          <Text tone={isAsking ? "accent" : "neutral"} className="shrink font-strong text-sm">
            {t("feedback.asQuestion")}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
