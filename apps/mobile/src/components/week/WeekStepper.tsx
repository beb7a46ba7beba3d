import { addWeeks } from "@quarterbeat/domain/time/week";
import { formatWeek } from "@quarterbeat/i18n/format";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { type WeekChoice, WeekSheet } from "./WeekSheet";

export function WeekStepper(choice: WeekChoice): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { week, onChange } = choice;
  return (
    <View className="h-11 flex-row items-center rounded-xl border border-line bg-card">
      <IconButton
        icon={ChevronLeft}
        size={16}
        colour="ink"
        label={t("week.previous")}
        onPress={() => onChange(addWeeks(week, -1))}
      />
      <Touchable
        aria-label={`${t("week.choose")}: ${formatWeek(week)}`}
        onPress={() => setIsOpen(true)}
        className="h-11 justify-center rounded-lg"
      >
        <Text variant="strong">{formatWeek(week)}</Text>
      </Touchable>
      <IconButton
        icon={ChevronRight}
        size={16}
        colour="ink"
        label={t("week.next")}
        onPress={() => onChange(addWeeks(week, 1))}
      />
      {isOpen && <WeekSheet {...choice} onClose={() => setIsOpen(false)} />}
    </View>
  );
}
