import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ExpandRow } from "../common/ExpandRow";
import { Text } from "../common/Text";
import { useCollapsedList } from "../common/useCollapsedList";

const COLLAPSED_COUNT = 6;

type Props<Team> = { teams: Team[]; teamCount: number; children(team: Team): ReactNode };

/** The rows of a card that compares teams: a few, and the rest on request. */
export function FirstTeams<Team>({ teams, teamCount, children }: Props<Team>): ReactNode {
  const { t } = useTranslation();
  const { visibleEntries, isCollapsed, expand } = useCollapsedList(teams, COLLAPSED_COUNT);
  return (
    <>
      {visibleEntries.map(children)}
      {isCollapsed && <ExpandRow label={t("common.showMore")} onPress={expand} />}
      {!isCollapsed && teamCount > teams.length && (
        <Text variant="note" className="py-3">
          {t("dashboard.teams.more", { shown: teams.length, count: teamCount })}
        </Text>
      )}
    </>
  );
}
