import type { Integration } from "@quarterbeat/contract/integration";
import { formatAgo } from "@quarterbeat/i18n/format";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { now } from "../../session/clock";
import { useMember } from "../../session/useSession";
import type { Tone } from "../../theme/theme";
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

export function SyncCard({ integration }: Props): ReactNode {
  const { t } = useTranslation();
  const { issuesRead, issuesWaiting, issueCount: total, importing, lastError } = integration;
  const { sync } = useIntegrationActions(integration.id);
  const lastSync = useLastSync(integration);
  const done = total - issuesWaiting;
  const writing = t("integration.sync.writing", { done, total });
  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-3">
        <View role="status" className="min-w-40 flex-1">
          <Text variant="strong">
            {issuesRead === null ? lastSync : t("integration.sync.reading", { count: issuesRead })}
          </Text>
          <Text variant="note">{t("integration.sync.schedule")}</Text>
        </View>
        <Button
          variant="secondary"
          icon={RefreshCw}
          label={t("integration.sync.now")}
          busy={sync.isRunning || issuesRead !== null}
          onPress={() => sync.run()}
        />
      </View>
      {importing && issuesRead === null && issuesWaiting > 0 && (
        <View className="gap-1">
          <ProgressBar label={writing} value={done / total} />
          <Text variant="note">{writing}</Text>
        </View>
      )}
      {lastError ? <Notice tone="bad" icon={CircleAlert} text={lastError} /> : null}
    </Card>
  );
}
