import type { ReminderRoute } from "@quarterbeat/backend/feature/reminder/reminderRoute";
import { type OwnSlot, REMINDERS_TOPIC, type Reminder } from "@quarterbeat/contract/reminder";
import { NOTICE_KIND_OF } from "@quarterbeat/domain/reminder/schedule";
import { formatSlot } from "@quarterbeat/i18n/formatSlot";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAction } from "../../api/useAction";
import { useMember } from "../../session/useSession";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Loaded } from "../common/Loaded";
import { Notice } from "../common/Notice";
import { Screen } from "../common/Screen";
import { Text } from "../common/Text";
import { showToast } from "../common/toast";
import { PreferenceCard } from "../inbox/PreferenceCard";
import { SlotFields } from "./SlotFields";
import { useReminders } from "./useReminders";

function OwnSlotFields({ reminder }: { reminder: Reminder }): ReactNode {
  const { t } = useTranslation();
  const { kind, own } = reminder;
  const save = useAction([REMINDERS_TOPIC], (api, json: OwnSlot | null) => {
    const route = api<ReminderRoute>().reminders[":kind"].own;
    return json ? route.$put({ param: { kind }, json }) : route.$delete({ param: { kind } });
  });
  const change = (slot: OwnSlot | null): void => save.run(slot, () => showToast(t("common.saved")));
  return (
    <>
      <SlotFields slot={own ?? reminder} onChange={change} />
      {own && (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="note">{t("reminder.own.differs", { slot: formatSlot(reminder) })}</Text>
          <Button variant="soft" label={t("reminder.own.reset")} onPress={() => change(null)} />
        </View>
      )}
    </>
  );
}

export function ReminderSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { can, user } = useMember();
  return (
    <Screen
      narrow
      title={t("settings.ReminderSettings.title")}
      subtitle={t("reminder.own.zone", { zone: user.timezone.replaceAll("_", " ") })}
    >
      <Loaded read={useReminders()}>
        {({ data }) => {
          const reminders = data.filter(({ kind }) => can.write || kind === "weekly");
          return (
            <>
              {reminders.map((reminder) => (
                <Card key={reminder.kind} title={t(`reminder.kinds.${reminder.kind}.title`)}>
                  <Text variant="note" className="-mt-2">
                    {t(`reminder.kinds.${reminder.kind}.note`)}
                  </Text>
                  {reminder.active ? (
                    <OwnSlotFields reminder={reminder} />
                  ) : (
                    <Notice tone="neutral" text={t("reminder.own.off")} />
                  )}
                </Card>
              ))}
              <PreferenceCard
                title={t("reminder.own.channels")}
                kinds={reminders.map(({ kind }) => NOTICE_KIND_OF[kind])}
              />
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
