import Copy from "lucide-react-native/icons/copy";
import Terminal from "lucide-react-native/icons/terminal";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getAbsoluteApiUrl } from "../../session/serverAddress";
import { useSession } from "../../session/useSession";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { copyText } from "../common/copyText";
import { Notice } from "../common/Notice";
import { Text } from "../common/Text";

export function CreatedTokenCard({ token, onDone }: { token: string; onDone(): void }): ReactNode {
  const { t } = useTranslation();
  const baseUrl = getAbsoluteApiUrl(useSession().serverUrl);
  const testCommand = `curl -H "Authorization: Bearer ${token}" ${baseUrl}/me`;
  return (
    <Card
      title={t("apiToken.created.title")}
      action={<Button variant="plain" label={t("common.done")} onPress={onDone} className="-mr-3" />}
    >
      <Notice tone="warn" icon={TriangleAlert} text={t("apiToken.created.warning")} />
      <Text selectable variant="strong" tone="accent" className="rounded-xl bg-accent-tint px-4 py-3">
        {token}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          icon={Copy}
          label={t("apiToken.created.copy")}
          onPress={() => copyText(token)}
          className="grow"
        />
        <Button
          variant="secondary"
          icon={Terminal}
          label={t("apiToken.created.copyCommand")}
          onPress={() => copyText(testCommand)}
          className="grow"
        />
      </View>
    </Card>
  );
}
