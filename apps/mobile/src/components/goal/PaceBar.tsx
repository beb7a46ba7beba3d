import type { Pace } from "@quarterbeat/domain/goal/pace";
import { formatPercent } from "@quarterbeat/i18n/format";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProgressBar } from "../common/ProgressBar";
import { Text } from "../common/Text";
import { PACE_TONES } from "./PaceChip";

type Props = {
  label: string;
  progress: number | null;
  shareGone?: number;
  pace?: Pace | null;
  closedAt?: string | null;
};

/** Progress as a bar and a percentage. An open goal also gets its pace colour and the expected-progress mark. */
export function PaceBar({ label, progress, shareGone = 0, pace, closedAt }: Props): ReactNode {
  const { t } = useTranslation();
  const isRunning = !closedAt && shareGone > 0 && shareGone < 1;
  return (
    <View className="flex-row items-center gap-2">
      <ProgressBar
        label={t("goal.progressOf", { name: label })}
        value={progress ?? 0}
        pace={isRunning ? shareGone : undefined}
        tone={pace && !closedAt ? PACE_TONES[pace] : "accent"}
        className="flex-1"
      />
      <Text className="min-w-9 text-right font-heavy text-sm">{formatPercent(progress)}</Text>
    </View>
  );
}
