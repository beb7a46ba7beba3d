import type { TeamReportRow } from "@quarterbeat/contract/teamReport";
import { addWeeks } from "@quarterbeat/domain/time/week";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useParams } from "../../navigation/go";
import { useToday } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { FilterChoices } from "../common/FilterChoices";
import { PagedScreen } from "../common/PagedScreen";
import { SearchField } from "../common/TextField";
import { TeamKeyResultsCard } from "../goal/TeamKeyResultsCard";
import { TeamWeekFilter } from "../team/TeamWeekFilter";
import { useTeams } from "../team/useTeams";
import { useChosenWeek } from "../week/useChosenWeek";
import { LeftOverCard } from "./LeftOverCard";
import { NobodyToShow } from "./NobodyToShow";
import { ReporterRow } from "./ReporterRow";
import { TeamFigures } from "./TeamFigures";
import { useReviewQueue } from "./useReviewQueue";
import { useOwnTeamIds, useReporters, useTeamSummary } from "./useTeamReport";

const FILTERS = ["all", "needsHelp", "toReview", "missing"] as const;
const SEARCH_FROM = 16;

function StartReviewButton(): ReactNode {
  const { t } = useTranslation();
  const {
    count,
    weeks: [first],
  } = useReviewQueue();
  return (
    first && (
      <Button
        label={t("teamReport.start", { count })}
        trailingIcon={ArrowRight}
        to={["MemberWeek", { userId: first.person.id, week: first.weekStart }]}
      />
    )
  );
}

export function TeamReportScreen(): ReactNode {
  const { t } = useTranslation();
  const { can } = useMember();
  const { currentWeek } = useToday();
  const [{ teamId, ...params }, setParams] = useParams<"TeamReport">();
  const { week, position } = useChosenWeek(params.week);
  const [chosenFilter, setChosenFilter] = useState<(typeof FILTERS)[number]>("all");
  const [search, setSearch] = useState("");
  const teams = useTeams().data;
  const ownTeamIds = useOwnTeamIds();
  const soleTeamId = teamId ?? (ownTeamIds.length === 1 ? ownTeamIds[0] : undefined);

  const scope = { week, teamId };
  const lastWeek = addWeeks(week, -1);
  const summary = useTeamSummary(scope).data;
  const filters = FILTERS.filter((each) => summary?.counts[each]);
  const filter = filters.includes(chosenFilter) ? chosenFilter : "all";
  const isSearchable = (summary?.counts.all ?? 0) >= SEARCH_FROM;
  const q = isSearchable ? search.trim() : "";
  const read = useReporters(scope, filter, q);

  const render = (row: TeamReportRow): ReactNode => (
    <ReporterRow row={row} teamName={row.teamId === soleTeamId ? undefined : teams?.get(row.teamId)?.name} />
  );

  return (
    <PagedScreen
      rows
      title={t("navigation.TeamReport")}
      subtitle={position}
      filters={
        <TeamWeekFilter
          teamId={teamId}
          week={week}
          noTeamLabel={t(can.write ? "teamReport.myPeople" : "teamReport.myTeams")}
          onTeamChange={(value) => setParams({ teamId: value })}
          onWeekChange={(value) => setParams({ week: value })}
        />
      }
      actions={<StartReviewButton />}
      read={read}
      keyOf={({ person }) => person.id}
      render={render}
      after={soleTeamId && read.data && <TeamKeyResultsCard teamId={soleTeamId} week={week} />}
      empty={
        q || filter !== "all" ? (
          <EmptyState icon={SearchX} title={t("common.noMatches")} />
        ) : (
          <NobodyToShow scope={scope} />
        )
      }
    >
      {week === currentWeek && (
        <LeftOverCard
          scope={{ week: lastWeek, teamId }}
          render={render}
          onOpenWeek={() => setParams({ week: lastWeek })}
        />
      )}
      {summary && summary.counts.all > 0 && <TeamFigures summary={summary} />}
      {summary && filters.length > 1 && (
        <FilterChoices
          label={t("teamReport.filter")}
          options={filters.map((value) => ({
            value,
            label: t(`teamReport.filters.${value}`, { count: summary.counts[value] }),
          }))}
          value={filter}
          onChange={setChosenFilter}
        />
      )}
      {isSearchable && <SearchField label={t("teamReport.find")} value={search} onChangeText={setSearch} />}
    </PagedScreen>
  );
}
