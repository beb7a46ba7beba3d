import type { TeamId } from "@quarterbeat/domain/ids";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Users from "lucide-react-native/icons/users";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../common/Button";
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
  const [isOpen, setIsOpen] = useState(false);
  const teams: Option<TeamId | undefined>[] = teamOptions(useTeams().data, () => true);
  const options = noTeamLabel ? [{ value: undefined, label: noTeamLabel }, ...teams] : teams;
  const label = options.find((option) => option.value === value)?.label ?? t("team.label");
  return (
    <>
      <Button
        variant="secondary"
        icon={Users}
        trailingIcon={ChevronDown}
        label={label}
        aria-label={`${t("team.label")}: ${label}`}
        onPress={() => setIsOpen(true)}
        className="max-w-56 shrink px-3"
      />
      {isOpen && (
        <PickerSheet
          title={t("team.label")}
          options={options}
          value={value}
          onPick={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
