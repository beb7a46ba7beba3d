import type { TeamId } from "@quarterbeat/domain/ids";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLayout } from "../../theme/useLayout";
import { WeekStepper } from "../week/WeekStepper";
import { TeamFilter } from "./TeamFilter";

type Props = {
  teamId: TeamId | undefined;
  week: WeekStart;
  /** The label for no team. Defaults to the whole company. */
  noTeamLabel?: string;
  onTeamChange(teamId: TeamId | undefined): void;
  onWeekChange(week: WeekStart): void;
};

/** Both filters on one line. The team name is truncated where the line is too short. */
export function TeamWeekFilter({ teamId, week, noTeamLabel, onTeamChange, onWeekChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  return (
    <View className="max-w-full flex-row items-center justify-between gap-2">
      <TeamFilter
        value={teamId}
        noTeamLabel={noTeamLabel ?? t(isPhone ? "dashboard.company" : "team.wholeCompany")}
        onChange={onTeamChange}
      />
      <WeekStepper week={week} onChange={onWeekChange} />
    </View>
  );
}
