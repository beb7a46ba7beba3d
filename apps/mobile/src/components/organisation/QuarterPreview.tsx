import { quarterDates } from "@quarterbeat/domain/time/quarter";
import { formatDays } from "@quarterbeat/i18n/format";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../common/Text";

const QUARTER_NAMES = ["Q1", "Q2", "Q3", "Q4"];
const NON_LEAP_YEAR = 2001;

/** The dates of the four quarters in a business year that begins in `startMonth` (1 to 12). */
export function QuarterPreview({ startMonth }: { startMonth: number }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {QUARTER_NAMES.map((name) => {
        const { first, last } = quarterDates(`${NON_LEAP_YEAR}-${name}`, startMonth);
        return (
          <View key={name} className="grow basis-2/5 rounded-xl bg-page px-3 py-2">
            <Text variant="strong">{name}</Text>
            <Text variant="note">{formatDays(first, last)}</Text>
          </View>
        );
      })}
    </View>
  );
}
