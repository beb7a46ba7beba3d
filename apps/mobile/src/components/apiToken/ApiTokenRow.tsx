import { API_TOKENS_TOPIC, type ApiToken } from "@quarterbeat/contract/apiToken";
import { formatAgo } from "@quarterbeat/i18n/format";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAction } from "../../api/useAction";
import { now } from "../../session/clock";
import { useSession } from "../../session/useSession";
import { Button } from "../common/Button";
import { Chip } from "../common/Chip";
import { confirm } from "../common/confirm";
import { Text } from "../common/Text";
import { showToast } from "../common/toast";
import { ACCESS_STYLES } from "./accessStyles";
import { apiTokensApi } from "./apiTokensApi";

type Props = { apiToken: ApiToken; onRevoked(): void };

export function ApiTokenRow({ apiToken, onRevoked }: Props): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useSession().user;
  const { id, name, access, suffix, createdAt, lastUsedAt } = apiToken;
  const revoke = useAction([API_TOKENS_TOPIC], () => apiTokensApi[":id"].$delete({ param: { id } }));

  async function confirmRevoke(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("apiToken.revoke.question", { name }),
      body: t("apiToken.revoke.body"),
      action: t("apiToken.revoke.confirm"),
    });
    if (!isConfirmed) return;
    revoke.run(undefined, () => {
      onRevoked();
      showToast(t("apiToken.revoke.done"));
    });
  }

  const createdLabel = t("apiToken.createdAgo", { ago: formatAgo(createdAt, now(), timezone) });
  const lastUsedLabel = lastUsedAt
    ? t("apiToken.usedAgo", { ago: formatAgo(lastUsedAt, now(), timezone) })
    : t("apiToken.neverUsed");
  return (
    <View className="flex-row items-center gap-3 border-line border-t py-3">
      <View className="flex-1 gap-1">
        <Text variant="strong">{name}</Text>
        <View className="flex-row flex-wrap gap-1">
          <Chip {...ACCESS_STYLES[access]} label={t(`apiToken.access.${access}.name`)} />
          <Chip label={lastUsedLabel} />
        </View>
        <Text variant="note">{`${t("apiToken.suffix", { suffix })} · ${createdLabel}`}</Text>
      </View>
      <Button
        variant="secondary"
        label={t("apiToken.revoke.action")}
        aria-label={t("apiToken.revoke.label", { name })}
        busy={revoke.isRunning}
        onPress={confirmRevoke}
      />
    </View>
  );
}
