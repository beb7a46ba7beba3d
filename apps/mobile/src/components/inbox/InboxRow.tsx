import type { Person } from "@quarterbeat/contract/fields";
import type { Destination } from "@quarterbeat/contract/links";
import type { Instant } from "@quarterbeat/domain/time/instant";
import { formatAgo } from "@quarterbeat/i18n/format";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { now } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { cn } from "../../theme/cn";
import { useLayout } from "../../theme/useLayout";
import { Avatar } from "../common/Avatar";
import { Chip } from "../common/Chip";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";

type Props = {
  /** Null for a reminder. */
  from: Person | null;
  deed: string;
  text: string | null;
  subject: string | null;
  at: Instant;
  to: Destination;
  isNew?: boolean;
  icon?: ReactNode;
  /** A button. A phone renders it below the text, which it would otherwise squeeze. */
  action?: ReactNode;
};

export function InboxRow({ from, deed, text, subject, at, to, isNew, icon, action }: Props): ReactNode {
  const { t } = useTranslation();
  const isStacked = useLayout().isPhone && Boolean(action);
  const ago = formatAgo(at, now(), useMember().user.timezone);
  const [lead, context] = [text, subject].filter(Boolean);
  return (
    <View className={cn("border-line border-t", !isStacked && "flex-row items-start gap-2")}>
      <Touchable
        to={to}
        className={cn(
          "flex-row items-start gap-3 rounded-lg py-3 hover:opacity-75",
          isStacked ? "pb-2" : "flex-1",
        )}
      >
        {from ? (
          <Avatar person={from} />
        ) : (
          <View className="h-8 w-8 items-center justify-center rounded-full bg-warn-tint">
            <Icon icon={AlarmClock} size={16} colour="warn" />
          </View>
        )}
        <View className="flex-1">
          <Text variant="strong">
            {from?.name ?? deed}
            {from && <Text variant="note"> {deed}</Text>}
          </Text>
          {lead ? <Text numberOfLines={4}>{lead}</Text> : null}
          <View className="flex-row items-center gap-1.5">
            {isNew && <Chip tone="accent" label={t("inbox.new")} />}
            <Text variant="note" numberOfLines={action ? 2 : 1} className="flex-1">
              {[ago, context].filter(Boolean).join(" · ")}
            </Text>
          </View>
        </View>
      </Touchable>
      <View className={isStacked ? "items-start pb-3 pl-11" : "pt-3"}>{action ?? icon}</View>
    </View>
  );
}
