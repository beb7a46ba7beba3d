import type { Integration } from "@quarterbeat/contract/integration";
import { formatAgo } from "@quarterbeat/i18n/format";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import KeyRound from "lucide-react-native/icons/key-round";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { now } from "../../session/clock";
import { useMember } from "../../session/useSession";
import type { Tone } from "../../theme/theme";
import { useLayout } from "../../theme/useLayout";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Chip } from "../common/Chip";
import { Notice } from "../common/Notice";
import { ProgressBar } from "../common/ProgressBar";
import { Text } from "../common/Text";
import { useIntegrationActions } from "./useIntegrationActions";

type Props = { integration: Integration };

const STATE_TONES = {
  syncing: "accent",
  failing: "bad",
  unfinished: "warn",
  paused: "warn",
  importing: "good",
} satisfies Record<string, Tone>;

function stateOf({ issuesRead, lastError, projectKeys, importing }: Integration): keyof typeof STATE_TONES {
  if (issuesRead !== null) return "syncing";
  if (lastError) return "failing";
  if (projectKeys.length === 0) return "unfinished";
  return importing ? "importing" : "paused";
}

export function StateChip({ integration }: Props): ReactNode {
  const { t } = useTranslation();
  const state = stateOf(integration);
  return <Chip tone={STATE_TONES[state]} label={t(`integration.states.${state}`)} />;
}

export function useLastSync({ lastSyncAt }: Integration): string {
  const { t } = useTranslation();
  const { user } = useMember();
  return lastSyncAt
    ? t("integration.sync.last", { ago: formatAgo(lastSyncAt, now(), user.timezone) })
    : t("integration.sync.never");
}

export function SyncCard({ integration, onReplaceToken }: Props & { onReplaceToken(): void }): ReactNode {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const { issuesRead, issuesWaiting, issueCount, importing, lastError, needsNewToken } = integration;
  const { sync } = useIntegrationActions(integration.id);
  const lastSync = useLastSync(integration);
  const isSyncing = issuesRead !== null;
  const writtenCount = issueCount - issuesWaiting;
  const progressLabel = t("integration.sync.writing", { done: writtenCount, total: issueCount });
  return (
    <Card>
      <View className={isPhone ? "gap-3" : "flex-row items-center justify-between gap-3"}>
        <View role="status" className="shrink">
          <Text variant="strong">
            {isSyncing ? t("integration.sync.reading", { count: issuesRead }) : lastSync}
          </Text>
          {!needsNewToken && <Text variant="note">{t("integration.sync.schedule")}</Text>}
        </View>
        <Button
          variant="secondary"
          icon={RefreshCw}
          label={t("integration.sync.now")}
          busy={sync.isRunning || isSyncing}
          onPress={() => sync.run()}
        />
      </View>
      {importing && !isSyncing && issuesWaiting > 0 && (
        <View className="gap-1">
          <ProgressBar label={progressLabel} value={writtenCount / issueCount} />
          <Text variant="note">{progressLabel}</Text>
        </View>
      )}
      {lastError ? <Notice tone="bad" icon={CircleAlert} text={lastError} /> : null}
      {needsNewToken && (
        <Button
          icon={KeyRound}
          label={t("integration.token.replace")}
          onPress={onReplaceToken}
          className={isPhone ? undefined : "self-start"}
        />
      )}
    </Card>
  );
}
