import type { IntegrationRoute } from "@quarterbeat/backend/feature/integration/integrationRoute";
import { type ImportPreview, INTEGRATIONS_TOPIC, type Integration } from "@quarterbeat/contract/integration";
import { formatNumber } from "@quarterbeat/i18n/format";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useRead } from "../../api/useRead";
import { cn } from "../../theme/cn";
import { TONES, type Tone } from "../../theme/theme";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Loaded } from "../common/Loaded";
import { Row } from "../common/Row";
import { Text } from "../common/Text";
import { useTeams } from "../team/useTeams";
import { CollapsedList } from "./CollapsedList";
import { useIntegrationActions } from "./useIntegrationActions";

function Count({ label, count, tone }: { label: string; count: number; tone: Tone }): ReactNode {
  return (
    <View
      role="group"
      aria-label={label}
      className={cn("flex-1 items-center rounded-xl py-2", TONES[tone].tint)}
    >
      <Text variant="figure" tone={tone}>
        {formatNumber(count)}
      </Text>
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

function Audiences({ teams }: Pick<ImportPreview, "teams">): ReactNode {
  const { t } = useTranslation();
  const teamTree = useTeams().data;

  function renderTeam({ teamId, count }: ImportPreview["teams"][number]): ReactNode {
    const team = teamTree?.get(teamId);
    if (!team) return null;
    return (
      <Row
        key={teamId}
        title={team.name}
        note={t(`team.audience.${team.visibility}`)}
        trailing={<Text variant="note">{t("integration.preview.issueCount", { count })}</Text>}
      />
    );
  }

  return (
    <View>
      <Text variant="label" className="pb-2">
        {t("integration.preview.audience")}
      </Text>
      <CollapsedList rows={teams} renderRow={renderTeam} />
    </View>
  );
}

export function PreviewCard({
  integration: { id, importing, fallback },
}: {
  integration: Integration;
}): ReactNode {
  const { t } = useTranslation();
  const { edit } = useIntegrationActions(id);
  const read = useRead({
    key: ["importPreview", id],
    topics: [INTEGRATIONS_TOPIC],
    fetch: (api) => api<IntegrationRoute>().integrations[":id"].preview.$get({ param: { id } }),
  });
  return (
    <Card title={t(importing ? "integration.preview.titleImporting" : "integration.preview.title")}>
      {!importing && <Text variant="note">{t("integration.preview.hint")}</Text>}
      <Loaded read={read} skeletonCards={1}>
        {({ plans, progress, unmatched, teams }) => (
          <>
            <View className="flex-row gap-2">
              <Count tone="accent" label={t("integration.preview.plans")} count={plans} />
              <Count tone="good" label={t("integration.preview.progress")} count={progress} />
              <Count
                tone="neutral"
                label={t(`integration.preview.${fallback ? "unassigned" : "skipped"}`)}
                count={unmatched}
              />
            </View>
            {teams.length > 0 && <Audiences teams={teams} />}
          </>
        )}
      </Loaded>
      <Button
        variant={importing ? "secondary" : "primary"}
        icon={importing ? Pause : Play}
        label={t(importing ? "integration.preview.pause" : "integration.preview.start")}
        busy={edit.isRunning}
        onPress={() => edit.run({ importing: !importing })}
      />
    </Card>
  );
}
