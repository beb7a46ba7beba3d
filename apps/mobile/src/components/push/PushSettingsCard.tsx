import type { TestPushRoute } from "@quarterbeat/backend/feature/push/pushRoute";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Platform } from "react-native";

import { useAction } from "../../api/useAction";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Chip } from "../common/Chip";
import { Notice } from "../common/Notice";
import { Text } from "../common/Text";
import { showToast } from "../common/toast";
import { usePushPermission } from "./usePushPermission";

const DEVICE = Platform.OS === "web" ? "browser" : "phone";

/** Whether this device may show notifications, and a way to try one. */
export function PushSettingsCard(): ReactNode {
  const { t } = useTranslation();
  const { permission, ask } = usePushPermission();
  const test = useAction([], (api) => api<TestPushRoute>()["test-push"].$post());
  if (!permission) return null;

  const isOn = permission === "granted";
  return (
    <Card
      title={t("push.title")}
      action={<Chip tone={isOn ? "good" : "neutral"} label={t(isOn ? "push.on" : "push.off")} />}
    >
      {(isOn || permission === "undetermined") && <Text tone="neutral">{t(`push.about.${DEVICE}`)}</Text>}
      {permission === "denied" && <Notice tone="warn" icon={BellOff} text={t(`push.denied.${DEVICE}`)} />}
      {permission === "unavailable" && <Notice tone="warn" icon={BellOff} text={t("push.unavailable")} />}

      {isOn && (
        <Button
          variant="secondary"
          label={t("push.test.send")}
          busy={test.isRunning}
          onPress={() => test.run(undefined, () => showToast(t("push.test.sent")))}
          className="self-start"
        />
      )}
      {permission === "undetermined" && (
        <Button icon={Bell} label={t("push.turnOn")} onPress={ask} className="self-start" />
      )}
      {permission === "denied" && DEVICE === "phone" && (
        <Button
          variant="secondary"
          label={t("push.openSettings")}
          onPress={() => Linking.openSettings()}
          className="self-start"
        />
      )}
    </Card>
  );
}
