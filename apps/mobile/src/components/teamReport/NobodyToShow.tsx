import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useToday } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { useTeams } from "../team/useTeams";
import type { TeamScope } from "./useTeamReport";

/** Why the Team report is empty, and the next step for each role. */
export function NobodyToShow({ scope: { week, teamId } }: { scope: TeamScope }): ReactNode {
  const { t } = useTranslation();
  const { can } = useMember();
  const { currentWeek } = useToday();
  const seesNoTeam = useTeams().data?.all.length === 0;

  if (seesNoTeam) {
    const okrs = <Button variant="secondary" label={t("teamReport.empty.openOkrs")} to={["Okrs"]} />;
    return (
      <EmptyState
        icon={Users}
        title={t("teamReport.empty.noTeams")}
        body={t("teamReport.empty.noTeamsBody")}
        action={okrs}
      />
    );
  }
  if (teamId || !can.write || week < currentWeek)
    return (
      <EmptyState icon={Users} title={t("teamReport.empty.team")} body={t("teamReport.empty.teamBody")} />
    );
  return (
    <EmptyState
      icon={Users}
      title={t("teamReport.empty.alone")}
      body={t(can.administer ? "teamReport.empty.inviteBody" : "teamReport.empty.chooseBody")}
      action={can.administer && <Button label={t("teamReport.empty.invite")} to={["Invites"]} />}
    />
  );
}
