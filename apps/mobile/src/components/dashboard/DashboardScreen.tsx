import type { PeopleColumn } from "@quarterbeat/contract/dashboard";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Users from "lucide-react-native/icons/users";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useParams } from "../../navigation/go";
import { useToday } from "../../session/clock";
import { useLayout } from "../../theme/useLayout";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { PagedScreen } from "../common/PagedScreen";
import { TeamFilter } from "../team/TeamFilter";
import { useChosenWeek } from "../week/useChosenWeek";
import { WeekStepper } from "../week/WeekStepper";
import { AttentionCard } from "./AttentionCard";
import { afterRead } from "./afterRead";
import { CountedItemsSheet, type ItemsBehind } from "./CountedItemsSheet";
import { HappinessCard } from "./HappinessCard";
import { HealthCard } from "./HealthCard";
import { PeopleTableHead, PersonTableRow } from "./PeopleTable";
import { PeopleTilesHead, PersonTile } from "./PeopleTiles";
import { nextOrder, readOrder } from "./peopleOrder";
import { RedKpisCard } from "./RedKpisCard";
import { TeamsCard } from "./TeamsCard";
import { useDashboard } from "./useDashboard";

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const [{ teamId, ...params }, setParams] = useParams<"Dashboard">();
  const { week, position } = useChosenWeek(params.week);
  const hasBegun = week <= useToday().currentWeek;
  const [behind, setBehind] = useState<ItemsBehind>();

  const filter = { week, teamId };
  const order = readOrder(params.sort);
  const { dashboard, attention, people } = useDashboard(filter, order, hasBegun);
  const { data } = dashboard;
  const [Head, Person] = isWide ? [PeopleTableHead, PersonTableRow] : [PeopleTilesHead, PersonTile];
  const sortBy = (column: PeopleColumn): void => setParams({ sort: nextOrder(order, column) });

  const nobody = (
    <EmptyState icon={Users} title={t("dashboard.people.nobody")} body={t("dashboard.people.nobodyBody")} />
  );
  const notBegun = (
    <EmptyState
      icon={CalendarClock}
      title={t("dashboard.notBegun")}
      body={t("dashboard.notBegunBody")}
      action={
        <Button
          variant="secondary"
          label={t("week.thisWeek")}
          onPress={() => setParams({ week: undefined })}
        />
      }
    />
  );

  return (
    <PagedScreen
      rows={isWide}
      title={t("navigation.Dashboard")}
      subtitle={position}
      actions={
        <>
          <TeamFilter
            value={teamId}
            noTeamLabel={t("team.wholeCompany")}
            onChange={(chosen) => setParams({ teamId: chosen })}
          />
          <WeekStepper week={week} onChange={(chosen) => setParams({ week: chosen })} />
        </>
      }
      read={hasBegun ? afterRead(dashboard, people) : { ...people, data: [] }}
      keyOf={({ person }) => person.id}
      render={(row) => (
        <>
          {row === people.data?.[0] && <Head order={order} onSort={sortBy} />}
          <Person row={row} onOpen={setBehind} />
        </>
      )}
      empty={hasBegun ? nobody : notBegun}
    >
      {data && (
        <>
          <View className={isWide ? "flex-row gap-3" : "gap-3"}>
            <HealthCard dashboard={data} teamId={teamId} onOpen={setBehind} />
            <HappinessCard dashboard={data} teamId={teamId} />
          </View>
          <AttentionCard read={attention} week={week} />
          <View className={isWide ? "flex-row gap-3" : "gap-3"}>
            <TeamsCard dashboard={data} />
            <RedKpisCard kpis={data.redKpis} teamId={teamId} />
          </View>
        </>
      )}
      {behind && <CountedItemsSheet filter={{ ...filter, ...behind }} onClose={() => setBehind(undefined)} />}
    </PagedScreen>
  );
}
