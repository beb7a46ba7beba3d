import type { WeekFigures } from "@quarterbeat/contract/teamReport";
import { t } from "@quarterbeat/i18n";
import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";

type Figure = { label: string; value: string | number | null; isStars?: boolean };

export function partOf(part: number, whole: number): string | null {
  return whole === 0 ? null : t("teamReport.partOf", { part, whole });
}

export function plansFigure({ plans, plansDone }: Pick<WeekFigures, "plans" | "plansDone">): Figure {
  return { label: t("teamReport.figures.plansDone"), value: partOf(plansDone, plans) };
}

export function happinessFigure(stars: number | null): Figure {
  return {
    label: t("teamReport.figures.happiness"),
    value: stars && Number(stars.toFixed(1)),
    isStars: true,
  };
}

/** A card of a few large numbers, side by side. */
export function Figures({ figures, note }: { figures: Figure[]; note?: string }): ReactNode {
  return (
    <Card className="px-2 py-3">
      <View className="flex-row flex-wrap justify-around gap-y-3">
        {figures.map(({ label, value, isStars }) => (
          <View key={label} accessible className="grow items-center px-1">
            <View className="flex-row items-center gap-1">
              <Text variant="figure">{value ?? "–"}</Text>
              {isStars && value !== null && <Icon filled icon={Star} size={16} colour="ink" />}
            </View>
            <Text variant="note">{label}</Text>
          </View>
        ))}
      </View>
      {note ? (
        <Text variant="note" className="px-2 text-center">
          {note}
        </Text>
      ) : null}
    </Card>
  );
}
