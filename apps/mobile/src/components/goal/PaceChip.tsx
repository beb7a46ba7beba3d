import type { Pace } from "@quarterbeat/domain/goal/pace";
import Clock from "lucide-react-native/icons/clock";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Tone } from "../../theme/theme";
import { Chip } from "../common/Chip";

export const PACE_TONES: Record<Pace, Tone> = { on_track: "good", at_risk: "warn", off_track: "bad" };

/** A goal's status in words. */
export function PaceChip({ pace, closedAt }: { pace: Pace | null; closedAt?: string | null }): ReactNode {
  const { t } = useTranslation();
  if (closedAt) return <Chip icon={Lock} label={t("goal.closed")} />;
  return pace ? (
    <Chip tone={PACE_TONES[pace]} label={t(`goal.pace.${pace}`)} />
  ) : (
    <Chip label={t("goal.notMeasured")} />
  );
}

export function StaleChip(): ReactNode {
  const { t } = useTranslation();
  return <Chip icon={Clock} tone="warn" label={t("goal.stale")} />;
}
