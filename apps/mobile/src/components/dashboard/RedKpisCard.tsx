import type { Kpi } from "@quarterbeat/contract/kpi";
import type { TeamId } from "@quarterbeat/domain/ids";
import { formatValue } from "@quarterbeat/i18n/formatValue";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Chip } from "../common/Chip";
import { Row } from "../common/Row";
import { Text } from "../common/Text";
import { Sparkline } from "../kpi/Sparkline";

const MAX_ROWS = 4;

export function RedKpisCard({ kpis, teamId }: { kpis: Kpi[]; teamId: TeamId | undefined }): ReactNode {
  const { t } = useTranslation();
  const hasMore = kpis.length > MAX_ROWS;
  return (
    <Card
      rows={kpis.length > 0}
      title={t("dashboard.kpis.title")}
      className="xl:flex-1"
      action={
        <Button
          variant="plain"
          label={t(hasMore ? "common.showMore" : "dashboard.kpis.all")}
          to={["Kpis", { teamId, filter: hasMore ? "attention" : undefined }]}
          className="-my-1 -mr-3"
        />
      }
    >
      {kpis.length === 0 && <Text tone="neutral">{t("dashboard.kpis.none")}</Text>}
      {kpis.slice(0, MAX_ROWS).map((kpi) => (
        <Row
          key={kpi.id}
          to={["Kpi", { id: kpi.id }]}
          title={kpi.name}
          note={t("dashboard.kpis.note", {
            owner: kpi.ownerName,
            threshold: formatValue(kpi.threshold, kpi.unit),
          })}
          trailing={
            <>
              <Sparkline kpi={kpi} width={48} />
              <View className="shrink">
                <Chip tone="bad" icon={TriangleAlert} label={formatValue(kpi.latestValue ?? 0, kpi.unit)} />
              </View>
            </>
          }
        />
      ))}
    </Card>
  );
}
