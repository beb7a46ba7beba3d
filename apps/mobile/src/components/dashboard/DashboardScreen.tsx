import type { PeopleColumn } from "@quarterbeat/contract/dashboard";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Users from "lucide-react-native/icons/users";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { afterRead } from "../../api/afterRead";
import { useParams } from "../../navigation/go";
import { useToday } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { useLayout } from "../../theme/useLayout";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { PagedScreen } from "../common/PagedScreen";
import { MailFailureNotice } from "../reminder/MailFailureNotice";
import { TeamWeekFilter } from "../team/TeamWeekFilter";
import { useChosenWeek } from "../week/useChosenWeek";
import { CountedItemsSheet, type ItemsBehind } from "./CountedItemsSheet";
import { Overview } from "./Overview";
import { PeopleTableHead, PersonTableRow } from "./PeopleTable";
import { PeopleTilesHead, PersonTile } from "./PeopleTiles";
import { nextOrder, readOrder } from "./peopleOrder";
import { useDashboard } from "./useDashboard";

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const { can } = useMember();
  const { isWide } = useLayout();
  const [{ teamId, ...params }, setParams] = useParams<"Dashboard">();
  const { week, position } = useChosenWeek(params.week);
  const hasBegun = week <= useToday().currentWeek;
  const [drillDown, setDrillDown] = useState<ItemsBehind>();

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
      filters={
        <TeamWeekFilter
          teamId={teamId}
          week={week}
          onTeamChange={(value) => setParams({ teamId: value })}
          onWeekChange={(value) => setParams({ week: value })}
        />
      }
      read={hasBegun ? afterRead(dashboard, people) : { ...people, data: [] }}
      keyOf={({ person }) => person.id}
      render={(row) => (
        <>
          {row === people.data?.[0] && <Head filter={filter} order={order} onSort={sortBy} />}
          <Person row={row} onOpen={setDrillDown} />
        </>
      )}
      empty={hasBegun ? nobody : notBegun}
    >
      {can.administer && (
        <MailFailureNotice
          action={
            <Button
              variant="plain"
              label={t("reminder.delivery.details")}
              to={["CompanyMail"]}
              className="-my-2.5 -mr-3"
            />
          }
        />
      )}
      {data && <Overview dashboard={data} attention={attention} teamId={teamId} onOpen={setDrillDown} />}
      {drillDown && (
        <CountedItemsSheet filter={{ ...filter, ...drillDown }} onClose={() => setDrillDown(undefined)} />
      )}
    </PagedScreen>
  );
}
