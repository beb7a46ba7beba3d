import type { Person } from "@quarterbeat/contract/fields";
import type { Instant } from "@quarterbeat/domain/time/instant";
import { formatAgo } from "@quarterbeat/i18n/format";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { now } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { Avatar } from "../common/Avatar";
import { Text } from "../common/Text";
import { UnsentMark } from "../outbox/UnsentMark";

type Props = PropsWithChildren<{
  by: Person;
  at: Instant;
  /** A word after the time. */
  note?: string;
  /** A chip beside the name. */
  badge?: ReactNode;
  isUnsent?: boolean;
  actions?: ReactNode;
}>;

/** What someone said or did, under their name: a comment, an upvote or a review. */
export function Remark({ by, at, note, badge, isUnsent, actions, children }: Props): ReactNode {
  const { timezone } = useMember().user;
  return (
    <View className="flex-row items-start gap-3 border-line border-t py-3">
      <Avatar person={by} />
      <View className="flex-1 gap-1">
        <View className="flex-row items-start">
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
            <Text variant="strong" className="shrink">
              {by.name}
            </Text>
            {badge}
            <Text variant="note">{[formatAgo(at, now(), timezone), note].filter(Boolean).join(" · ")}</Text>
            {isUnsent && <UnsentMark />}
          </View>
          {actions && <View className="-my-3 -mr-3 flex-row">{actions}</View>}
        </View>
        {children}
      </View>
    </View>
  );
}
