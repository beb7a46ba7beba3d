import type { TeamId } from "@quarterbeat/domain/ids";
import { addQuarters, type Quarter, weeksOfQuarter } from "@quarterbeat/domain/time/quarter";
import { formatQuarter } from "@quarterbeat/i18n/format";
import type { LucideIcon } from "lucide-react-native";
import Archive from "lucide-react-native/icons/archive";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Gauge from "lucide-react-native/icons/gauge";
import LayoutDashboard from "lucide-react-native/icons/layout-dashboard";
import Target from "lucide-react-native/icons/target";
import Users from "lucide-react-native/icons/users";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useMember } from "../../session/useSession";
import { useLayout } from "../../theme/useLayout";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { Row } from "../common/Row";
import { Screen } from "../common/Screen";
import { Select } from "../common/Select";
import { formatQuarterDays, useCurrentQuarter } from "../objective/quarters";
import { teamOptions } from "../team/teamOptions";
import { useTeams } from "../team/useTeams";
import { ExportButton, type ExportRequest } from "./ExportButton";

const QUARTER_OFFSETS = [1, 0, -1, -2, -3, -4];
const ICONS: Record<ExportRequest["kind"], LucideIcon> = {
  items: CalendarCheck,
  okrs: Target,
  kpis: Gauge,
  dashboard: LayoutDashboard,
  people: Users,
  company: Archive,
};

function ExportRow(request: ExportRequest): ReactNode {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  return (
    <Row
      leading={!isPhone && <Icon icon={ICONS[request.kind]} colour="accent" />}
      title={t(`export.kinds.${request.kind}.title`)}
      note={t(`export.kinds.${request.kind}.note`)}
      trailing={<ExportButton variant="secondary" {...request} />}
    />
  );
}

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { can, quarterStartMonth } = useMember();
  const currentQuarter = useCurrentQuarter();
  const teams = teamOptions(useTeams().data, () => true);
  const [teamId, setTeamId] = useState<TeamId>();
  const [quarter, setQuarter] = useState<Quarter>();
  const weeks = quarter ? weeksOfQuarter(quarter, quarterStartMonth) : [];
  const quarters = QUARTER_OFFSETS.map((offset) => addQuarters(currentQuarter, offset)).map((value) => ({
    value,
    label: formatQuarter(value),
    note: formatQuarterDays(value, quarterStartMonth),
  }));

  return (
    <Screen narrow title={t("settings.Export.title")} subtitle={t("export.subtitle")}>
      <View className="flex-row gap-3">
        <View className="flex-1">
          <Select
            label={t("team.label")}
            options={[{ value: undefined, label: t("export.allTeams") }, ...teams]}
            value={teamId}
            onChange={setTeamId}
          />
        </View>
        <View className="flex-1">
          <Select
            label={t("export.period")}
            options={[{ value: undefined, label: t("export.allTime") }, ...quarters]}
            value={quarter}
            onChange={setQuarter}
          />
        </View>
      </View>
      <Card rows title={t("export.spreadsheets")}>
        <ExportRow kind="items" filter={{ teamId, firstWeek: weeks[0], lastWeek: weeks.at(-1) }} />
        <ExportRow kind="okrs" filter={{ teamId, quarter }} />
        <ExportRow kind="kpis" filter={{ teamId }} />
        {can.readDashboard && <ExportRow kind="dashboard" filter={{ teamId }} />}
      </Card>
      {can.administer && (
        <Card rows title={t("export.wholeCompany")}>
          <ExportRow kind="people" />
          <ExportRow kind="company" />
        </Card>
      )}
    </Screen>
  );
}
