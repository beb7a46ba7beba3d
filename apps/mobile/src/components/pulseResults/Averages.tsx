import type { PersonAnswers, PulseFilter, PulseResults } from "@quarterbeat/contract/pulseResults";
import type { PulseAverage } from "@quarterbeat/domain/pulse/pulse";
import { t } from "@quarterbeat/i18n";
import { formatAverage } from "@quarterbeat/i18n/formatHealth";
import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";

import { Card } from "../common/Card";
import { Chip } from "../common/Chip";
import { Row } from "../common/Row";
import { Text } from "../common/Text";
import { FirstTeams } from "../dashboard/FirstTeams";
import { PulseChart } from "./PulseChart";

function AverageChip(average: PulseAverage): ReactNode {
  if (average.average === null) return <Chip label={t("pulseResults.hidden")} />;
  return <Chip tone="warn" icon={Star} label={formatAverage(average)} />;
}

function countAnswers(average: PulseAverage | undefined): string | undefined {
  return typeof average?.answers === "number"
    ? t("pulseResults.answers", { count: average.answers })
    : undefined;
}

type TrendProps = { results: PulseResults; answers: PersonAnswers["answers"] | undefined };

/** The average over time, or one person's `answers` beside it. */
export function TrendCard({ results: { question, team, trend }, answers }: TrendProps): ReactNode {
  const latest = trend.at(-1);
  const trendName = team
    ? t("pulseResults.teamAverage", { team: team.name })
    : t("pulseResults.companyAverage");
  return (
    <Card
      className="pt-2 md:pt-0"
      title={question.text}
      action={latest && !answers && <AverageChip {...latest} />}
    >
      {!answers && (
        <Text variant="note">{[trendName, countAnswers(latest)].filter(Boolean).join(" · ")}</Text>
      )}
      <PulseChart
        title={question.text}
        trend={trend}
        person={answers && { answers, trendName }}
        height={220}
      />
      {latest?.average === null && <Text variant="note">{t("pulseResults.hiddenBody")}</Text>}
      {trend.some(({ approximate }) => approximate) && (
        <Text variant="note">{t("pulseResults.rounded")}</Text>
      )}
    </Card>
  );
}

export function TeamAveragesCard({
  results,
  filter,
}: {
  results: PulseResults;
  filter: PulseFilter;
}): ReactNode {
  return (
    <Card rows title={t("dashboard.teams.title")}>
      <FirstTeams {...results}>
        {({ id, name, ...average }) => (
          <Row
            key={id}
            to={["PulseResults", { ...filter, teamId: id }]}
            title={name}
            note={countAnswers(average)}
            trailing={<AverageChip {...average} />}
          />
        )}
      </FirstTeams>
    </Card>
  );
}
