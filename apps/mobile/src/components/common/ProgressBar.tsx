import type { ReactNode } from "react";
import { View } from "react-native";

import { cn } from "../../theme/cn";
import { TONES, type Tone } from "../../theme/theme";

type Props = {
  label: string;
  /** From 0 to 1, like `pace`. */
  value: number;
  /** Where it should be by now. */
  pace?: number;
  tone?: Tone;
  className?: string;
};

export function ProgressBar({ label, value, pace, tone = "accent", className }: Props): ReactNode {
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(value * 100)}
      className={cn("h-2 rounded-full bg-line", className)}
    >
      <View className={cn("h-2 rounded-full", TONES[tone].fill)} style={{ width: `${value * 100}%` }} />
      {pace !== undefined && (
        <View
          className="absolute -top-[3px] -ml-px h-3.5 w-0.5 rounded-full bg-muted"
          style={{ left: `${pace * 100}%` }}
        />
      )}
    </View>
  );
}
