import type { TeamId } from "@quarterbeat/domain/ids";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FilterButton } from "../common/FilterButton";
import { type Option, PickerSheet } from "../common/PickerSheet";
import { teamOptions } from "./teamOptions";
import { useTeams } from "./useTeams";

type Props = {
  value: TeamId | undefined;
  onChange(teamId: TeamId | undefined): void;
  /** The words for choosing no team, such as "Whole company". Without them, a team must be chosen. */
  noTeamLabel?: string;
};

export function TeamFilter({ value, onChange, noTeamLabel }: Props): ReactNode {
  const { t } = useTranslation();
  const teams: Option<TeamId | undefined>[] = teamOptions(useTeams().data, () => true);
  const options = noTeamLabel ? [{ value: undefined, label: noTeamLabel }, ...teams] : teams;
  const label = options.find((option) => option.value === value)?.label ?? t("team.label");
  return (
    <FilterButton
      icon={Users}
      label={t("team.label")}
      valueLabel={label}
      renderSheet={(close) => (
        <PickerSheet
          title={t("team.label")}
          options={options}
          value={value}
          onPick={onChange}
          onClose={close}
        />
      )}
    />
  );
}
