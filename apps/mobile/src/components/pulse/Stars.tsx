import { MAX_STARS } from "@quarterbeat/domain/pulse/pulse";
import Star from "lucide-react-native/icons/star";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";

const COUNTS = Array.from({ length: MAX_STARS }, (_, index) => index + 1);

function StarIcon({ isLit, size }: { isLit: boolean; size: number }): ReactNode {
  return <Icon icon={Star} size={size} colour={isLit ? "warn-fill" : "outline"} filled={isLit} />;
}

export function Stars({ value, size = 16 }: { value: number; size?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t("pulse.stars", { count: value })} className="flex-row gap-0.5">
      {COUNTS.map((count) => (
        <StarIcon key={count} isLit={count <= value} size={size} />
      ))}
    </View>
  );
}

export function StarPicker({
  label,
  value,
  onChange,
}: {
  label: string;
  value: number | null;
  onChange(stars: number): void;
}): ReactNode {
  const { t } = useTranslation();
  const [hovered, setHovered] = useState<number>();
  return (
    <View role="radiogroup" aria-label={label} className="max-w-sm flex-row">
      {COUNTS.map((count) => (
        <Touchable
          key={count}
          role="radio"
          aria-label={t("pulse.stars", { count })}
          aria-checked={count === value}
          onPress={() => onChange(count)}
          onHoverIn={() => setHovered(count)}
          onHoverOut={() => setHovered(undefined)}
          className="h-12 flex-1 items-center justify-center rounded-xl"
        >
          <StarIcon isLit={count <= (hovered ?? value ?? 0)} size={32} />
        </Touchable>
      ))}
    </View>
  );
}
