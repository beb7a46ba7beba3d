import type { TeamReportRoute } from "@quarterbeat/backend/feature/teamReport/teamReportRoute";
import { teamWeekTopic } from "@quarterbeat/contract/week";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePagedRead } from "../../api/useRead";
import { useParams } from "../../navigation/go";
import { useToday } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { Avatar } from "../common/Avatar";
import { Chip } from "../common/Chip";
import { EmptyState } from "../common/EmptyState";
import { PagedScreen } from "../common/PagedScreen";
import { Row } from "../common/Row";
import { TeamFilter } from "../team/TeamFilter";
import { reportStatus } from "../week/reportStatus";
import { useChosenWeek } from "../week/useChosenWeek";
import { WeekStepper } from "../week/WeekStepper";

export function TeamReportScreen(): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const { currentWeek } = useToday();
  const [params, setParams] = useParams<"TeamReport">();
  const { week, position } = useChosenWeek(params.week);
  const teamId =
    params.teamId ??
    member.teams.find(({ role }) => role === "manager")?.id ??
    member.teamId ??
    member.observerTeamIds[0];
  const read = usePagedRead({
    key: ["team-report", teamId, week],
    topics: teamId ? [teamWeekTopic(teamId)] : [],
    fetch: (api, cursor) =>
      api<TeamReportRoute>().weeks[":weekStart"].teams[":teamId"].$get({
        param: { weekStart: week, teamId: String(teamId) },
        query: { cursor },
      }),
  });

  return (
    <PagedScreen
      rows
      title={t("navigation.TeamReport")}
      subtitle={position}
      actions={
        <>
          <TeamFilter value={teamId} onChange={(chosen) => setParams({ teamId: chosen })} />
          <WeekStepper week={week} onChange={(chosen) => setParams({ week: chosen })} />
        </>
      }
      read={read}
      keyOf={({ person }) => person.id}
      render={({ person, report }) => (
        <Row
          to={["MemberWeek", { userId: person.id, week, teamId }]}
          leading={<Avatar person={person} />}
          title={person.name}
          trailing={<Chip {...reportStatus(report, currentWeek)} />}
        />
      )}
      empty={<EmptyState icon={Users} title={t("teamReport.nobody")} />}
    />
  );
}
