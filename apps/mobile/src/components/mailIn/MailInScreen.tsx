import type { MailInRoute } from "@quarterbeat/backend/feature/mailIn/mailInRoute";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Copy from "lucide-react-native/icons/copy";
import List from "lucide-react-native/icons/list";
import MailCheck from "lucide-react-native/icons/mail-check";
import MailX from "lucide-react-native/icons/mail-x";
import PenLine from "lucide-react-native/icons/pen-line";
import Send from "lucide-react-native/icons/send";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking, View } from "react-native";

import { useAction } from "../../api/useAction";
import { refreshAccount } from "../../session/refreshAccount";
import { useMember } from "../../session/useSession";
import { useLayout } from "../../theme/useLayout";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { confirm } from "../common/confirm";
import { copyText } from "../common/copyText";
import { EmptyState } from "../common/EmptyState";
import { Icon } from "../common/Icon";
import { Row } from "../common/Row";
import { Screen } from "../common/Screen";
import { Text } from "../common/Text";
import { showToast } from "../common/toast";

const TIPS = [
  ["headings", List],
  ["finish", CircleCheck],
  ["submit", Send],
  ["receipt", MailCheck],
] as const;

function AddressCard({ address }: { address: string }): ReactNode {
  const { t } = useTranslation();
  const { user } = useMember();
  const { isPhone } = useLayout();
  const replace = useAction([], async (api) => {
    await api<MailInRoute>()["inbound-address"].replace.$post();
    await refreshAccount();
  });

  async function confirmReplace(): Promise<void> {
    if (await confirm(t("mailIn.replace", { returnObjects: true })))
      replace.run(undefined, () => showToast(t("mailIn.replace.done")));
  }

  function openMailApp(): void {
    const body = encodeURIComponent(t("mailIn.template").replaceAll("\n", "\r\n"));
    Linking.openURL(
      `mailto:${address}?subject=${encodeURIComponent(t("mailIn.subject"))}&body=${body}`,
    ).catch(() => showToast(t("mailIn.noMailApp")));
  }

  return (
    <Card
      title={t("mailIn.address")}
      action={
        <Button
          variant="plain"
          label={t("mailIn.replace.button")}
          busy={replace.isRunning}
          onPress={confirmReplace}
          className="-mr-3"
        />
      }
    >
      <Text selectable variant="strong" tone="accent" className="rounded-xl bg-accent-tint px-4 py-3">
        {address}
      </Text>
      <Text variant="note">{t("mailIn.sendFrom", { email: user.email })}</Text>
      <View className={isPhone ? "gap-2" : "flex-row gap-2"}>
        <Button icon={Copy} label={t("mailIn.copy")} onPress={() => copyText(address)} />
        <Button variant="secondary" icon={PenLine} label={t("mailIn.write")} onPress={openMailApp} />
      </View>
    </Card>
  );
}

export function MailInScreen(): ReactNode {
  const { t } = useTranslation();
  const { inboundAddress, companyName } = useMember();
  return (
    <Screen narrow title={t("settings.MailIn.title")} subtitle={companyName}>
      {inboundAddress ? (
        <>
          <AddressCard address={inboundAddress} />
          <Card rows title={t("mailIn.howTo")}>
            <Text selectable className="mb-4 rounded-xl bg-wash px-4 py-3">
              {t("mailIn.example")}
            </Text>
            {TIPS.map(([tip, icon]) => (
              <Row
                key={tip}
                leading={<Icon icon={icon} />}
                title={t(`mailIn.tips.${tip}.title`)}
                note={t(`mailIn.tips.${tip}.note`)}
              />
            ))}
          </Card>
        </>
      ) : (
        <Card>
          <EmptyState
            icon={MailX}
            title={t("mailIn.off.title")}
            body={t("mailIn.off.body")}
            action={<Button variant="secondary" label={t("mailIn.off.action")} to={["MyWeek"]} />}
          />
        </Card>
      )}
    </Screen>
  );
}
