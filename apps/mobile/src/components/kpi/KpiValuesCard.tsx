import type { KpiRoute } from "@quarterbeat/backend/feature/kpi/kpiRoute";
import { KPIS_TOPIC, type Kpi, type WeekValue } from "@quarterbeat/contract/kpi";
import { isUnderperforming } from "@quarterbeat/domain/goal/kpi";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { formatAgo, formatWeek } from "@quarterbeat/i18n/format";
import { formatValue } from "@quarterbeat/i18n/formatValue";
import Pencil from "lucide-react-native/icons/pencil";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { usePagedRead } from "../../api/useRead";
import { now } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { ListCard } from "../common/ListCard";
import { Row } from "../common/Row";
import { Text } from "../common/Text";
import { KpiValueSheet } from "./KpiValueSheet";
import { usePendingValues, withValueWrites } from "./kpiWrites";

export function KpiValuesCard({ kpi }: { kpi: Kpi }): ReactNode {
  const { t } = useTranslation();
  const { user } = useMember();
  const [correcting, setCorrecting] = useState<WeekStart>();
  const { id, unit, can } = kpi;
  const read = usePagedRead({
    key: ["kpiValues", id],
    topics: [KPIS_TOPIC],
    keepOffline: true,
    fetch: (api, cursor) => api<KpiRoute>().kpis[":id"].values.$get({ param: { id }, query: { cursor } }),
  });
  const values = withValueWrites(read.data ?? [], usePendingValues(id, read.readAt)).reverse();

  function renderRow({ weekStart, value }: WeekValue): ReactNode {
    const saved = read.data?.find((entry) => entry.weekStart === weekStart && entry.value === value);
    const isRed = isUnderperforming(kpi, value);
    const week = formatWeek(weekStart);
    const trailing = (
      <>
        {isRed && <Icon icon={TriangleAlert} size={14} colour="bad" />}
        <Text variant="heading" tone={isRed ? "bad" : undefined} className="min-w-0 shrink text-right">
          {formatValue(value, unit)}
        </Text>
        {can.update && (
          <IconButton
            icon={Pencil}
            size={16}
            label={t("kpi.editValueNamed", { name: week })}
            onPress={() => setCorrecting(weekStart)}
            className="-mx-2"
          />
        )}
      </>
    );
    const note = saved ? `${saved.author.name} · ${formatAgo(saved.at, now(), user.timezone)}` : user.name;
    return <Row key={weekStart} title={week} note={note} trailing={trailing} />;
  }

  return (
    <>
      <ListCard title={t("kpi.values")} read={{ ...read, data: values }} collapsedCount={13}>
        {(shown) => shown.map(renderRow)}
      </ListCard>
      {correcting && (
        <KpiValueSheet kpi={kpi} week={correcting} values={values} onClose={() => setCorrecting(undefined)} />
      )}
    </>
  );
}
