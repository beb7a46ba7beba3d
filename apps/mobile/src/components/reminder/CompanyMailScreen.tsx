import type { ReminderRoute } from "@quarterbeat/backend/feature/reminder/reminderRoute";
import type { WeeklyReportRoute } from "@quarterbeat/backend/feature/weeklyReport/weeklyReportRoute";
import { type EditReminder, REMINDERS_TOPIC, type Reminder } from "@quarterbeat/contract/reminder";
import Send from "lucide-react-native/icons/send";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAction } from "../../api/useAction";
import { useMember } from "../../session/useSession";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Loaded } from "../common/Loaded";
import { Screen } from "../common/Screen";
import { Switch } from "../common/Switch";
import { Text } from "../common/Text";
import { showToast } from "../common/toast";
import { DeliveryCard } from "./DeliveryCard";
import { MailFailureNotice } from "./MailFailureNotice";
import { SlotFields } from "./SlotFields";
import { useMailDelivery } from "./useMailDelivery";
import { useReminders } from "./useReminders";

function PreviewButton(): ReactNode {
  const { t } = useTranslation();
  const { email } = useMember().user;
  const preview = useAction([], (api) => api<WeeklyReportRoute>()["weekly-reports"].preview.$post());
  return (
    <Button
      variant="soft"
      icon={Send}
      label={t("reminder.preview.send")}
      busy={preview.isRunning}
      onPress={() => preview.run(undefined, () => showToast(t("reminder.preview.sent", { email })))}
      className="self-start"
    />
  );
}

function ScheduleCard({ reminder }: { reminder: Reminder }): ReactNode {
  const { t } = useTranslation();
  const { kind, active } = reminder;
  const save = useAction([REMINDERS_TOPIC], (api, json: EditReminder) =>
    api<ReminderRoute>().reminders[":kind"].$patch({ param: { kind }, json }),
  );
  const change = (changes: EditReminder): void => save.run(changes, () => showToast(t("common.saved")));
  return (
    <Card
      title={t(`reminder.kinds.${kind}.title`)}
      action={
        <Switch
          title={t("reminder.company.send", { mail: t(`reminder.kinds.${kind}.inSentence`) })}
          value={save.pendingInput?.active ?? active}
          onChange={(isOn) => change({ active: isOn })}
        />
      }
    >
      <Text variant="note" className="-mt-2">
        {t(active ? `reminder.kinds.${kind}.note` : "reminder.company.off")}
      </Text>
      {active && <SlotFields slot={reminder} onChange={change} />}
      {kind === "weekly" && <PreviewButton />}
    </Card>
  );
}

export function CompanyMailScreen(): ReactNode {
  const { t } = useTranslation();
  const delivery = useMailDelivery();
  return (
    <Screen narrow title={t("settings.CompanyMail.title")} subtitle={t("reminder.company.zone")}>
      <MailFailureNotice />
      <Loaded read={useReminders()}>
        {({ data }) => (
          <>
            {data.map((reminder) => (
              <ScheduleCard key={reminder.kind} reminder={reminder} />
            ))}
            <Loaded read={delivery} skeletonCards={1}>
              {(totals) => <DeliveryCard totals={totals} />}
            </Loaded>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
