import type { Pace } from "@quarterbeat/domain/goal/pace";
import Clock from "lucide-react-native/icons/clock";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Tone } from "../../theme/theme";
import { Chip } from "../common/Chip";

export const PACE_TONES: Record<Pace, Tone> = { on_track: "good", at_risk: "warn", off_track: "bad" };

type Props = { pace: Pace | null; closedAt?: string | null; shareGone?: number; progress?: number };

/** A goal's status in words. */
export function PaceChip({ pace, closedAt, shareGone, progress }: Props): ReactNode {
  const { t } = useTranslation();
  if (closedAt) return <Chip icon={Lock} label={t("goal.closed")} />;
  if (!pace) return <Chip label={t("goal.notMeasured")} />;
  if (shareGone === 0 && progress === 0) return <Chip label={t("goal.notStarted")} />;
  return <Chip tone={PACE_TONES[pace]} label={t(`goal.pace.${pace}`)} />;
}

export function StaleChip(): ReactNode {
  const { t } = useTranslation();
  return <Chip icon={Clock} tone="warn" label={t("goal.stale")} />;
}
