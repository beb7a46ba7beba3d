import type { Dashboard } from "@quarterbeat/contract/dashboard";
import type { TeamId } from "@quarterbeat/domain/ids";
import { formatAverage } from "@quarterbeat/i18n/formatHealth";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLayout } from "../../theme/useLayout";
import { Card } from "../common/Card";
import { Chip } from "../common/Chip";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { PulseChart } from "../pulseResults/PulseChart";

type Props = { dashboard: Dashboard; teamId: TeamId | undefined };

export function HappinessCard({
  dashboard: { happiness, happinessTrend, health, weekStart },
  teamId,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const title = t("health.parts.happiness");
  const average = formatAverage(happiness);
  const isHidden = happiness.average === null;
  return (
    <Card
      title={title}
      className={isWide ? "flex-1" : undefined}
      action={
        <Touchable
          to={["PulseResults", { week: weekStart, teamId }]}
          aria-label={t("dashboard.named", { name: t("pulseResults.title"), value: average })}
          className="-my-1 min-h-11 flex-row items-center gap-1 rounded-xl hover:opacity-75"
        >
          {isHidden ? (
            <Chip label={t("pulseResults.title")} />
          ) : (
            <Chip
              tone="warn"
              icon={Star}
              label={health.soFar ? t("dashboard.thisWeeksAverage", { average }) : average}
            />
          )}
          <Icon icon={ChevronRight} size={16} />
        </Touchable>
      }
    >
      <PulseChart title={title} trend={happinessTrend} height={176} />
      {isHidden && <Text variant="note">{t("pulseResults.hiddenBody")}</Text>}
    </Card>
  );
}
