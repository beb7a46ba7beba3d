import Copy from "lucide-react-native/icons/copy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { getAbsoluteApiUrl } from "../../session/serverAddress";
import { useSession } from "../../session/useSession";
import { Card } from "../common/Card";
import { copyText } from "../common/copyText";
import { IconButton } from "../common/IconButton";
import { Row } from "../common/Row";
import { Text } from "../common/Text";

export function ApiReferenceCard(): ReactNode {
  const { t } = useTranslation();
  const baseUrl = getAbsoluteApiUrl(useSession().serverUrl);
  const copyButton = (
    <IconButton
      icon={Copy}
      size={18}
      label={t("apiToken.reference.copyBaseUrl")}
      onPress={() => copyText(baseUrl)}
      className="-mr-3"
    />
  );
  return (
    <Card rows title={t("apiToken.reference.title")}>
      <Text tone="neutral" className="pb-3">
        {t("apiToken.intro")}
      </Text>
      <Row title={t("apiToken.reference.baseUrl")} note={baseUrl} trailing={copyButton} />
      <Row title={t("apiToken.reference.header")} note="Authorization: Bearer <token>" />
      <Row
        title={t("apiToken.reference.openApi")}
        note={t("apiToken.reference.openApiNote")}
        onPress={() => Linking.openURL(`${baseUrl}/openapi.json`)}
      />
    </Card>
  );
}
