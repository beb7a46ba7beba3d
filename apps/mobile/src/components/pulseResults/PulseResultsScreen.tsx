import type { PersonAnswers } from "@quarterbeat/contract/pulseResults";
import type { TeamId } from "@quarterbeat/domain/ids";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { afterRead } from "../../api/afterRead";
import { useParams } from "../../navigation/go";
import { Avatar } from "../common/Avatar";
import { Columns } from "../common/Columns";
import { PagedScreen } from "../common/PagedScreen";
import { SectionHeading } from "../common/SectionHeading";
import { Select } from "../common/Select";
import { Text } from "../common/Text";
import { TeamWeekFilter } from "../team/TeamWeekFilter";
import { useChosenWeek } from "../week/useChosenWeek";
import { WeekStepper } from "../week/WeekStepper";
import { HeatmapHeader, HeatmapRow } from "./AnswerHeatmap";
import { AnswerHistoryCard, TextAnswerRow } from "./Answers";
import { TeamAveragesCard, TrendCard } from "./Averages";
import { usePulseResults } from "./usePulseResults";

export function PulseResultsScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ teamId, userId, questionId, ...params }, setParams] = useParams<"PulseResults">();
  const { week, position } = useChosenWeek(params.week);
  const filter = { week, teamId, userId, questionId };
  const { results, people } = usePulseResults(filter);
  const { data } = results;
  const [first] = people.data ?? [];
  const trend = data?.question.kind === "stars" && (
    <TrendCard results={data} answers={userId && (first?.answers ?? [])} />
  );

  function selectWeek(value: WeekStart): void {
    setParams({ week: value });
  }

  /** Keeps a company question selected. A team's own question does not exist in other teams. */
  function selectTeam(value: TeamId | undefined): void {
    setParams({ teamId: value, questionId: data?.question.team === null ? questionId : undefined });
  }

  function renderRow(row: PersonAnswers): ReactNode {
    if (userId) return <AnswerHistoryCard {...row} />;
    if (data?.question.kind === "text") return <TextAnswerRow {...row} filter={filter} />;
    return (
      <>
        {row === first && <HeatmapHeader lastWeek={week} />}
        <HeatmapRow {...row} filter={filter} />
      </>
    );
  }

  return (
    <PagedScreen
      rows={!userId}
      title={data?.person?.name ?? t("pulseResults.title")}
      subtitle={userId ? t("pulseResults.title") : position}
      leading={data?.person && <Avatar person={data.person} size={44} />}
      filters={
        !userId && (
          <TeamWeekFilter teamId={teamId} week={week} onTeamChange={selectTeam} onWeekChange={selectWeek} />
        )
      }
      actions={userId ? <WeekStepper week={week} onChange={selectWeek} /> : undefined}
      read={afterRead(results, people)}
      keyOf={({ person }) => person.id}
      render={renderRow}
      empty={<Text variant="note">{t("pulseResults.nobody")}</Text>}
    >
      {data && data.questions.length > 1 && (
        <Select
          label={t("pulseResults.question")}
          value={data.question.questionId}
          onChange={(chosen) => setParams({ questionId: chosen })}
          options={data.questions.map((question) => ({
            value: question.questionId,
            label: question.text,
            note: question.active ? question.team?.name : t("pulseResults.switchedOff"),
          }))}
        />
      )}
      {trend && !userId && data.teams.length > 0 ? (
        <Columns side={<TeamAveragesCard results={data} filter={filter} />}>{trend}</Columns>
      ) : (
        trend
      )}
      {data && first && !userId && <SectionHeading title={t("pulseResults.people")} />}
    </PagedScreen>
  );
}
