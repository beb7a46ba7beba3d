import type { TeamId } from "@quarterbeat/domain/ids";
import { TEAM_ROLES } from "@quarterbeat/domain/organisation/roles";
import { homeAmong, type Standing, seatIn } from "@quarterbeat/domain/organisation/standing";
import type { Team, TeamTree } from "@quarterbeat/domain/organisation/teamTree";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Choices } from "../common/Choices";
import { Select } from "../common/Select";
import { TeamListField } from "../team/TeamListField";
import { teamOptions } from "../team/teamOptions";

type Props = { tree: TeamTree; standing: Standing; onChange(changes: Partial<Standing>): void };

/** A person's teams, their role in each, and which of them is home. */
export function SeatsField({ tree, standing, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const homes = teamOptions(tree, (team) => !team.archivedAt && seatIn(standing, team.id) !== undefined);

  function chooseTeams(teamIds: TeamId[]): void {
    const teams: Standing["teams"] = teamIds.map(
      (teamId) => seatIn(standing, teamId) ?? { teamId, role: "member" },
    );
    onChange({ teams, homeTeamId: homeAmong({ ...standing, teams }, tree) });
  }

  function roleChoices({ id, name }: Team): ReactNode {
    return (
      <Choices
        label={t("member.roleIn", { team: name })}
        options={TEAM_ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
        value={seatIn(standing, id)?.role}
        onChange={(role) =>
          onChange({ teams: standing.teams.map((seat) => (seat.teamId === id ? { ...seat, role } : seat)) })
        }
      />
    );
  }

  return (
    <>
      <TeamListField
        label={t("member.teams")}
        value={standing.teams.map((seat) => seat.teamId)}
        onChange={chooseTeams}
        isOffered={(team) => !team.archivedAt}
        controlsFor={roleChoices}
      />
      {homes.length > 0 && (
        <Select
          label={t("member.homeTeam")}
          hint={t("member.homeTeamHint")}
          options={homes}
          value={standing.homeTeamId}
          onChange={(homeTeamId) => onChange({ homeTeamId })}
        />
      )}
    </>
  );
}
