import type { CheckIn } from "@quarterbeat/contract/keyResult";
import { formatAgo } from "@quarterbeat/i18n/format";
import { formatValue, formatValues } from "@quarterbeat/i18n/formatValue";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { now } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { Avatar } from "../common/Avatar";
import { Chip } from "../common/Chip";
import { Text } from "../common/Text";
import { PaceChip } from "./PaceChip";

export function CheckInRow({ checkIn, trailing }: { checkIn: CheckIn; trailing?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { user } = useMember();
  const { author, keyResult, value, previousValue, note, call, at } = checkIn;
  return (
    <View className="flex-row items-start gap-3 border-line border-t py-3">
      <Avatar person={author} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          <Text variant="strong" className="min-w-0 shrink">
            {keyResult.title}
          </Text>
          {value === previousValue ? (
            <Chip label={`${t("checkIn.noChange")} · ${formatValue(value, keyResult.unit)}`} />
          ) : (
            <Chip tone="accent" label={formatValues(previousValue, "→", value, keyResult.unit)} />
          )}
          {call && <PaceChip pace={call} />}
        </View>
        {note ? <Text>{note}</Text> : null}
        <Text variant="note">{`${author.name} · ${formatAgo(at, now(), user.timezone)}`}</Text>
      </View>
      {trailing && <View className="-mt-1.5 -mr-2">{trailing}</View>}
    </View>
  );
}
