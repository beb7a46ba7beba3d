import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../common/Button";
import { Text } from "../common/Text";

const AT_FIRST = 6;

type Props<Team> = { teams: Team[]; teamCount: number; children(team: Team): ReactNode };

/** The rows of a card that compares teams: a few, and the rest on request. */
export function FirstTeams<Team>({ teams, teamCount, children }: Props<Team>): ReactNode {
  const { t } = useTranslation();
  const [wantsAll, setWantsAll] = useState(false);
  const shown = wantsAll ? teams : teams.slice(0, AT_FIRST);
  return (
    <>
      {shown.map(children)}
      {shown.length < teams.length && (
        <Button
          variant="plain"
          label={t("common.showMore")}
          onPress={() => setWantsAll(true)}
          className="my-1"
        />
      )}
      {wantsAll && teamCount > teams.length && (
        <Text variant="note" className="py-3">
          {t("dashboard.teams.more", { shown: teams.length, count: teamCount })}
        </Text>
      )}
    </>
  );
}
