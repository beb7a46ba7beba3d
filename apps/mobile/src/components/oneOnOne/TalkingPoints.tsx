import type { OneOnOneRoute } from "@quarterbeat/backend/feature/oneOnOne/oneOnOneRoute";
import { personGoalsTopic } from "@quarterbeat/contract/goal";
import type { Message, TalkingPoint, Thread } from "@quarterbeat/contract/oneOnOne";
import { weekTopic } from "@quarterbeat/contract/week";
import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CornerDownRight from "lucide-react-native/icons/corner-down-right";
import Plus from "lucide-react-native/icons/plus";
import Target from "lucide-react-native/icons/target";
import TrendingDown from "lucide-react-native/icons/trending-down";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useRead } from "../../api/useRead";
import type { Colour } from "../../theme/theme";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { useSendMessage } from "./messageWrites";

const MARKS: Record<TalkingPoint["kind"], { icon: LucideIcon; colour: Colour }> = {
  happiness: { icon: TrendingDown, colour: "warn" },
  keyResult: { icon: Target, colour: "bad" },
  problem: { icon: CircleAlert, colour: "bad" },
  plan: { icon: CornerDownRight, colour: "accent" },
};

type Props = {
  thread: Thread;
  messages: Message[];
  /** Where they share the room with the messages, they can be folded away, and are left out if there are none. */
  foldable?: boolean;
};

/** What the member's own data suggests talking about, less what the thread has raised already. */
export function TalkingPoints({ thread, messages, foldable }: Props): ReactNode {
  const { t } = useTranslation();
  const [isFolded, setIsFolded] = useState(messages.length > 0);
  const send = useSendMessage(thread);
  const read = useRead({
    key: ["talking-points", thread.id],
    topics: [weekTopic(thread.memberId), personGoalsTopic(thread.memberId)],
    fetch: (api) =>
      api<OneOnOneRoute>()["one-on-ones"][":id"]["talking-points"].$get({ param: { id: thread.id } }),
  });
  const points = read.data?.data.filter(({ question }) => !messages.some(({ text }) => text === question));
  if (!points || (foldable && points.length === 0)) return null;

  const fold = foldable && (
    <Button
      variant="plain"
      aria-expanded={!isFolded}
      label={t(isFolded ? "oneOnOne.points.show" : "oneOnOne.points.hide")}
      onPress={() => setIsFolded(!isFolded)}
      className="-my-1 -mr-3"
    />
  );
  return (
    <Card rows title={t("oneOnOne.points.title")} count={points.length} action={fold}>
      {points.length === 0 && (
        <Text variant="note" className="border-line border-t py-3">
          {t("oneOnOne.points.none")}
        </Text>
      )}
      {(foldable && isFolded ? [] : points).map(({ kind, title, reason, question }) => (
        <View key={question} className="flex-row items-center gap-3 border-line border-t py-2">
          <Icon {...MARKS[kind]} />
          <View className="flex-1">
            <Text numberOfLines={3}>{title}</Text>
            <Text variant="note">{reason}</Text>
          </View>
          <IconButton
            icon={Plus}
            colour="accent"
            label={t("oneOnOne.points.add", { title })}
            onPress={() => send({ text: question, isQuestion: true })}
            className="bg-accent-tint"
          />
        </View>
      ))}
    </Card>
  );
}
