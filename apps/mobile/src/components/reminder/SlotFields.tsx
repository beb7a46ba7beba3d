import { SLOT_MINUTES, type Slot } from "@quarterbeat/domain/reminder/schedule";
import { DAY, MINUTE, toInstant } from "@quarterbeat/domain/time/instant";
import { formatWeekday } from "@quarterbeat/i18n/formatSlot";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Select } from "../common/Select";

// The list begins with the morning, so that the likely times are near its top.
const FIRST_MINUTE = 7 * 60;

const DAYS = [1, 2, 3, 4, 5, 6, 7].map((value) => ({ value, label: formatWeekday(value) }));
const TIMES = Array.from({ length: DAY / MINUTE / SLOT_MINUTES }, (_, index) => {
  const value = toInstant((FIRST_MINUTE + index * SLOT_MINUTES) * MINUTE).slice(11, 16);
  return { value, label: value };
});

export function SlotFields({
  slot,
  onChange,
}: {
  slot: Slot;
  onChange(changes: Partial<Slot>): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-3">
      {slot.weekday !== null && (
        <View className="flex-1">
          <Select
            label={t("reminder.day")}
            options={DAYS}
            value={slot.weekday}
            onChange={(weekday) => onChange({ weekday })}
          />
        </View>
      )}
      <View className="flex-1">
        <Select
          label={t("reminder.time")}
          options={TIMES}
          value={slot.time}
          onChange={(time) => onChange({ time })}
        />
      </View>
    </View>
  );
}
