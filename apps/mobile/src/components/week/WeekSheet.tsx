import type { Report } from "@quarterbeat/domain/report/report";
import { addQuarters, quarterOf, weeksOfQuarter } from "@quarterbeat/domain/time/quarter";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { formatQuarter, formatWeek } from "@quarterbeat/i18n/format";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useToday } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { Chip } from "../common/Chip";
import { IconButton } from "../common/IconButton";
import { OptionList } from "../common/PickerSheet";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { reportStatus } from "./reportStatus";

export type WeekChoice = {
  week: WeekStart;
  onChange(week: WeekStart): void;
  /** One's own reports, to show each week's state. */
  reports?: Report[];
};

export function WeekSheet({
  week,
  onChange,
  reports = [],
  onClose,
}: WeekChoice & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { quarterStartMonth } = useMember();
  const { currentWeek } = useToday();
  const [quarter, setQuarter] = useState(quarterOf(week, quarterStartMonth));

  const options = weeksOfQuarter(quarter, quarterStartMonth).map((value) => {
    const report = reports.find(({ weekStart }) => weekStart === value);
    return {
      value,
      label: formatWeek(value),
      note: value === currentWeek ? t("week.thisWeek") : undefined,
      trailing: report && <Chip {...reportStatus(report, currentWeek, true)} />,
    };
  });

  function pick(picked: WeekStart): void {
    onClose();
    onChange(picked);
  }

  return (
    <Sheet title={t("week.choose")} onClose={onClose}>
      <View className="-my-2 flex-row items-center justify-between">
        <IconButton
          icon={ChevronLeft}
          label={t("week.earlier")}
          onPress={() => setQuarter(addQuarters(quarter, -1))}
        />
        <Text variant="heading">{formatQuarter(quarter)}</Text>
        <IconButton
          icon={ChevronRight}
          label={t("week.later")}
          onPress={() => setQuarter(addQuarters(quarter, 1))}
        />
      </View>
      <OptionList options={options} value={week} onPick={pick} />
    </Sheet>
  );
}
