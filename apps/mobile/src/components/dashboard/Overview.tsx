import type { Concern, Dashboard } from "@quarterbeat/contract/dashboard";
import type { Page } from "@quarterbeat/contract/page";
import type { TeamId } from "@quarterbeat/domain/ids";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { Read } from "../../api/useRead";
import { useLayout } from "../../theme/useLayout";
import { AttentionCard } from "./AttentionCard";
import type { ItemsBehind } from "./CountedItemsSheet";
import { HappinessCard } from "./HappinessCard";
import { HealthCard } from "./HealthCard";
import { RedKpisCard } from "./RedKpisCard";
import { TeamsCard } from "./TeamsCard";

type Props = {
  dashboard: Dashboard;
  attention: Read<Page<Concern>>;
  teamId: TeamId | undefined;
  onOpen(items: ItemsBehind): void;
};

/** The cards above the list of people. In a single column, "Needs attention" precedes the chart. */
export function Overview({ dashboard, attention, teamId, onOpen }: Props): ReactNode {
  const { isWide } = useLayout();
  const happinessCard = <HappinessCard dashboard={dashboard} teamId={teamId} />;
  return (
    <>
      <View className={isWide ? "flex-row gap-3" : "gap-3"}>
        <HealthCard dashboard={dashboard} teamId={teamId} onOpen={onOpen} />
        {isWide && happinessCard}
      </View>
      <AttentionCard read={attention} week={dashboard.weekStart} />
      {!isWide && happinessCard}
      <View className="gap-3 xl:flex-row">
        <TeamsCard dashboard={dashboard} />
        <RedKpisCard kpis={dashboard.redKpis} teamId={teamId} />
      </View>
    </>
  );
}
