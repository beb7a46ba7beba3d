import type { IntegrationRoute } from "@quarterbeat/backend/feature/integration/integrationRoute";
import { type ImportPreview, INTEGRATIONS_TOPIC, type Integration } from "@quarterbeat/contract/integration";
import { formatNumber } from "@quarterbeat/i18n/format";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { type ReactNode, useState } from "react";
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
import { useIntegrationActions } from "./useIntegrationActions";

const TEAMS_SHOWN = 5;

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
  const [showsAll, setShowsAll] = useState(false);
  const tree = useTeams().data;
  const shown = showsAll ? teams : teams.slice(0, TEAMS_SHOWN);
  return (
    <View>
      <Text variant="label" className="pb-2">
        {t("integration.preview.audience")}
      </Text>
      {shown.map(({ teamId, count }) => {
        const team = tree?.get(teamId);
        const trailing = <Text variant="note">{formatNumber(count)}</Text>;
        return (
          team && (
            <Row
              key={teamId}
              title={team.name}
              note={t(`team.audience.${team.visibility}`)}
              trailing={trailing}
            />
          )
        );
      })}
      {shown.length < teams.length && (
        <Button
          variant="plain"
          label={t("common.showAll", { count: teams.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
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
