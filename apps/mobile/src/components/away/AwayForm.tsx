import { type Away, markAwaySchema } from "@quarterbeat/contract/away";
import { awayWindow } from "@quarterbeat/domain/organisation/away";
import { toDay } from "@quarterbeat/domain/time/calendar";
import { sundayOf, type WeekStart, weekRange } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";
import { formatWeek } from "@quarterbeat/i18n/format";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLayout } from "../../theme/useLayout";
import { Card } from "../common/Card";
import { FormField, FormSubmit } from "../common/Form";
import type { Option } from "../common/PickerSheet";
import { Select } from "../common/Select";
import { Text } from "../common/Text";
import { showToast } from "../common/toast";
import { useSchemaForm } from "../common/useSchemaForm";
import { useMarkAway } from "./useMarkAway";

const ENDS = ["firstWeek", "lastWeek"] as const;

function weekOptions(currentWeek: WeekStart): Option<string>[] {
  const { firstWeek, lastWeek } = awayWindow(currentWeek);
  const notes = [t("away.previousWeek"), t("week.thisWeek"), t("week.next")];
  return weekRange(firstWeek, lastWeek).map((week, index) => ({
    value: week,
    label: `${formatWeek(week)} ${toDay(sundayOf(week)).year()}`,
    note: notes[index],
  }));
}

export function AwayForm({ away: { person, currentWeek } }: { away: Away }): ReactNode {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const mark = useMarkAway(person.id);
  const options = weekOptions(currentWeek);
  const form = useSchemaForm(
    markAwaySchema,
    { firstWeek: currentWeek, lastWeek: currentWeek, away: true },
    async (period) => {
      await mark.submit(period);
      showToast(t("away.marked"));
    },
  );

  /** Takes the other end along, where the two would otherwise cross. */
  function choose(end: (typeof ENDS)[number], week: string): void {
    form.setValue(end, week);
    const { firstWeek, lastWeek } = form.getValues();
    if (firstWeek > lastWeek) for (const each of ENDS) form.setValue(each, week);
  }

  return (
    <Card title={t("away.add")}>
      <Text tone="neutral">{t("away.intro")}</Text>
      <View className={isPhone ? "gap-3" : "flex-row gap-3"}>
        {ENDS.map((end) => (
          <View key={end} className={isPhone ? undefined : "flex-1"}>
            <FormField form={form} name={end}>
              {(field) => (
                <Select
                  {...field}
                  label={t(`away.${end}`)}
                  options={options}
                  onChange={(week) => choose(end, week)}
                />
              )}
            </FormField>
          </View>
        ))}
      </View>
      <FormSubmit compact form={form} label={t("away.mark")} />
    </Card>
  );
}
