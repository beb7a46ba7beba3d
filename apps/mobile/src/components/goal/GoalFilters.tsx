import type { GoalFilter } from "@quarterbeat/contract/goal";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useParams } from "../../navigation/go";
import { useMember } from "../../session/useSession";
import { Choices } from "../common/Choices";
import { TeamFilter } from "../team/TeamFilter";

const FILTERS = ["all", "mine", "team", "attention"] as const;
export type FilterName = (typeof FILTERS)[number];

type Chosen = { name: FilterName; query: GoalFilter & { only?: "attention" } };

/** The filter in the address of the OKRs, KPIs or Projects screen, and what it asks of the server. */
export function useGoalFilter(): Chosen {
  const { user, teamId: homeTeamId, observerTeamIds } = useMember();
  const [{ filter, teamId }] = useParams<"Okrs" | "Kpis" | "Projects">();
  const name = FILTERS.find((each) => each === filter) ?? (teamId ? "team" : "all");
  const queries: Record<FilterName, Chosen["query"]> = {
    all: {},
    mine: { userId: user.id },
    team: { teamId: teamId ?? homeTeamId ?? observerTeamIds[0] },
    attention: { only: "attention", teamId },
  };
  return { name, query: queries[name] };
}

export function GoalFilters({ without }: { without?: FilterName }): ReactNode {
  const { t } = useTranslation();
  const { can } = useMember();
  const [, setParams] = useParams<"Okrs" | "Kpis" | "Projects">();
  const { name, query } = useGoalFilter();
  const offered = FILTERS.filter((each) => each !== without && (can.write || each !== "mine"));
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <Choices
        label={t("goal.filters.label")}
        options={offered.map((value) => ({ value, label: t(`goal.filters.${value}`) }))}
        value={name}
        onChange={(filter) => setParams({ filter: filter === "all" ? undefined : filter, teamId: undefined })}
      />
      {query.teamId && <TeamFilter value={query.teamId} onChange={(teamId) => setParams({ teamId })} />}
    </View>
  );
}
