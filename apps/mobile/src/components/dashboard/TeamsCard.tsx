import type { Dashboard } from "@quarterbeat/contract/dashboard";
import { FULL_SCORE, HEALTH_PARTS } from "@quarterbeat/domain/health/weights";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { formatScore } from "@quarterbeat/i18n/formatHealth";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLayout } from "../../theme/useLayout";
import { Card } from "../common/Card";
import { ProgressBar } from "../common/ProgressBar";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { FirstTeams } from "./FirstTeams";
import { formatParts } from "./formatParts";

type TeamProps = { team: Dashboard["teams"][number] };

const PART_COLUMN = "w-[92px] text-right";

function ColumnHeaders(): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="flex-row">
      {HEALTH_PARTS.map((part) => (
        <Text key={part} variant="label" className={PART_COLUMN}>
          {t(`health.parts.${part}`)}
        </Text>
      ))}
    </View>
  );
}

function TableCells({ team }: TeamProps): ReactNode {
  const { t } = useTranslation();
  const values = formatParts(team);
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="strong" numberOfLines={1} className="flex-1">
        {team.name}
      </Text>
      <ProgressBar label={t("health.title")} value={(team.score ?? 0) / FULL_SCORE} className="flex-1" />
      <Text variant="heading" className="min-w-7">
        {formatScore(team.score)}
      </Text>
      <View className="flex-row">
        {HEALTH_PARTS.map((part) => (
          <Text key={part} className={PART_COLUMN}>
            {values[part]}
          </Text>
        ))}
      </View>
    </View>
  );
}

function StackedCells({ team }: TeamProps): ReactNode {
  const { t } = useTranslation();
  const values = formatParts(team);
  return (
    <>
      <View className="flex-row gap-2 pb-0.5">
        <Text variant="strong" numberOfLines={1} className="flex-1">
          {team.name}
        </Text>
        <Text variant="heading">{formatScore(team.score)}</Text>
      </View>
      <ProgressBar label={t("health.title")} value={(team.score ?? 0) / FULL_SCORE} />
      <View className="flex-row pt-2">
        {HEALTH_PARTS.map((part) => (
          <View key={part} className="flex-1">
            <Text variant="label" className="font-body">
              {t(`health.parts.${part}`)}
            </Text>
            <Text className="font-strong text-sm">{values[part]}</Text>
          </View>
        ))}
      </View>
    </>
  );
}

function TeamRow({ team, week }: TeamProps & { week: WeekStart }): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  return (
    <View className="border-line border-t">
      <Touchable
        to={["Dashboard", { teamId: team.id, week }]}
        aria-label={t("dashboard.teams.row", {
          name: team.name,
          score: formatScore(team.score),
          ...formatParts(team),
        })}
        className="-mx-4 min-h-11 justify-center px-4 py-2.5 hover:bg-wash"
      >
        {isWide ? <TableCells team={team} /> : <StackedCells team={team} />}
      </Touchable>
    </View>
  );
}

export function TeamsCard({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  if (dashboard.teams.length === 0) return null;
  return (
    <Card
      rows
      title={t("dashboard.teams.title")}
      action={isWide && <ColumnHeaders />}
      className="xl:flex-[2]"
    >
      <FirstTeams {...dashboard}>
        {(team) => <TeamRow key={team.id} team={team} week={dashboard.weekStart} />}
      </FirstTeams>
    </Card>
  );
}
