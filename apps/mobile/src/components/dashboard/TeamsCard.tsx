import type { Dashboard } from "@quarterbeat/contract/dashboard";
import { FULL_SCORE, HEALTH_PARTS } from "@quarterbeat/domain/health/weights";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLayout } from "../../theme/useLayout";
import { Card } from "../common/Card";
import { ProgressBar } from "../common/ProgressBar";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { FirstTeams } from "./FirstTeams";
import { formatParts, formatScore } from "./healthFigures";

function TeamRow({ team, week }: { team: Dashboard["teams"][number]; week: string }): ReactNode {
  const { t } = useTranslation();
  const figures = formatParts(team);
  return (
    <View className="border-line border-t">
      <Touchable
        to={["Dashboard", { teamId: team.id, week }]}
        className="-mx-4 min-h-14 flex-row flex-wrap items-center gap-x-7 gap-y-2 px-4 py-2.5 hover:bg-wash"
      >
        <View className="grow basis-44 gap-0.5">
          <View className="flex-row gap-2">
            <Text variant="strong" numberOfLines={1} className="flex-1">
              {team.name}
            </Text>
            <Text variant="heading">{formatScore(team.score)}</Text>
          </View>
          <ProgressBar label={t("health.title")} value={(team.score ?? 0) / FULL_SCORE} />
        </View>
        <View className="max-w-full grow basis-80 flex-row">
          {HEALTH_PARTS.map((part) => (
            <View key={part} className="flex-1">
              <Text variant="label" className="font-body">
                {t(`health.parts.${part}`)}
              </Text>
              <Text className="font-strong text-sm">{figures[part]}</Text>
            </View>
          ))}
        </View>
      </Touchable>
    </View>
  );
}

export function TeamsCard({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  if (dashboard.teams.length === 0) return null;
  return (
    <Card rows title={t("dashboard.teams.title")} className={isWide ? "flex-[2]" : undefined}>
      <FirstTeams {...dashboard}>
        {(team) => <TeamRow key={team.id} team={team} week={dashboard.weekStart} />}
      </FirstTeams>
    </Card>
  );
}
