import AlarmClock from "lucide-react-native/icons/alarm-clock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMember } from "../../session/useSession";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { Row } from "../common/Row";
import { Screen } from "../common/Screen";
import { PushSettingsCard } from "../push/PushSettingsCard";
import { PreferenceCard } from "./PreferenceCard";

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { can, companyName } = useMember();
  return (
    <Screen
      narrow
      title={t("settings.NotificationSettings.title")}
      subtitle={can.write ? t("preferences.intro", { company: companyName }) : companyName}
    >
      {can.write && (
        <>
          <PushSettingsCard />
          <PreferenceCard
            title={t("preferences.fromColleagues")}
            kinds={["question", "answer", "comment", "mention", "oneOnOne", "review", "upvote", "like"]}
          />
        </>
      )}
      <PreferenceCard
        title={t("preferences.scheduled")}
        kinds={can.write ? ["reportReminder", "deadlineReminder", "weeklyReport"] : ["weeklyReport"]}
      />
      {can.write && (
        <Card rows>
          <Row
            to={["ReminderSettings"]}
            leading={<Icon icon={AlarmClock} />}
            title={t("preferences.reminderTime")}
          />
        </Card>
      )}
    </Screen>
  );
}
