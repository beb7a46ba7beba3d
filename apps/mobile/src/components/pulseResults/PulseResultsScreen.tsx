import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useParams } from "../../navigation/go";
import { Avatar } from "../common/Avatar";
import { Columns } from "../common/Columns";
import { PagedScreen } from "../common/PagedScreen";
import { Select } from "../common/Select";
import { Text } from "../common/Text";
import { afterRead } from "../dashboard/afterRead";
import { TeamFilter } from "../team/TeamFilter";
import { useChosenWeek } from "../week/useChosenWeek";
import { WeekStepper } from "../week/WeekStepper";
import { AnswerHistoryCard, PersonAnswerRow } from "./Answers";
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

  return (
    <PagedScreen
      rows={!userId}
      title={data?.person?.name ?? t("pulseResults.title")}
      subtitle={userId ? t("pulseResults.title") : position}
      leading={data?.person && <Avatar person={data.person} size={44} />}
      actions={
        <>
          {!userId && (
            <TeamFilter
              value={teamId}
              noTeamLabel={t("team.wholeCompany")}
              onChange={(chosen) =>
                setParams({
                  teamId: chosen,
                  questionId: data?.question.team === null ? questionId : undefined,
                })
              }
            />
          )}
          <WeekStepper week={week} onChange={(chosen) => setParams({ week: chosen })} />
        </>
      }
      read={afterRead(results, people)}
      keyOf={({ person }) => person.id}
      render={(row) =>
        userId ? <AnswerHistoryCard {...row} /> : <PersonAnswerRow {...row} filter={filter} />
      }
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
      {data && first && !userId && (
        <Text variant="heading" role="heading" aria-level={2} className="mt-2">
          {t("pulseResults.people")}
        </Text>
      )}
    </PagedScreen>
  );
}
