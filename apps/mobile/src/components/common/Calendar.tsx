import { type CalendarDate, fromDay, toDay } from "@quarterbeat/domain/time/calendar";
import { formatDate } from "@quarterbeat/i18n/format";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import CalendarIcon from "lucide-react-native/icons/calendar";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { usePalette, useScheme } from "../../theme/theme";
import { Button } from "./Button";

export type CalendarProps = { label: string; value: CalendarDate; onChange(date: CalendarDate): void };

/** The platform's own date picker. It works in UTC, where a date is the same for everyone. */
export function Calendar({ label, value, onChange }: CalendarProps): ReactNode {
  const { accent } = usePalette();
  const scheme = useScheme();
  const picker = {
    value: toDay(value).toDate(),
    timeZoneName: "UTC",
    onValueChange: (_event: unknown, date: Date) => onChange(fromDay(toDay(date.toISOString()))),
  };
  return Platform.OS === "android" ? (
    <Button
      variant="secondary"
      icon={CalendarIcon}
      label={formatDate(value)}
      aria-label={`${label}: ${formatDate(value)}`}
      onPress={() => DateTimePickerAndroid.open({ ...picker, mode: "date", firstDayOfWeek: 1 })}
    />
  ) : (
    <DateTimePicker
      {...picker}
      aria-label={label}
      mode="date"
      display="inline"
      accentColor={accent}
      themeVariant={scheme}
    />
  );
}
