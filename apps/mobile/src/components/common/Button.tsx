import type { LucideIcon } from "lucide-react-native";
import { type ReactNode, use } from "react";
import { ActivityIndicator, useWindowDimensions } from "react-native";

import { cn } from "../../theme/cn";
import { type Colour, usePalette } from "../../theme/theme";
import { StretchButtonsContext } from "./ButtonRow";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const VARIANTS = {
  primary: { frame: "bg-accent hover:opacity-90", colour: "on-solid" },
  secondary: { frame: "border border-line bg-card hover:bg-wash", colour: "ink" },
  soft: { frame: "bg-accent-tint hover:opacity-80", colour: "accent" },
  plain: { frame: "px-3 hover:bg-accent-tint", colour: "accent" },
  danger: { frame: "bg-bad-tint hover:opacity-80", colour: "bad" },
} satisfies Record<string, { frame: string; colour: Colour }>;

type Props = TouchableProps & {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  busy?: boolean;
};

export function Button({
  label,
  variant = "primary",
  icon,
  trailingIcon,
  busy,
  disabled,
  className,
  ...props
}: Props): ReactNode {
  const { frame, colour } = VARIANTS[variant];
  const color = usePalette()[colour];
  const hasLargeText = useWindowDimensions().fontScale > 1;
  const isStretched = use(StretchButtonsContext);
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      className={cn(
        "min-h-11 flex-row items-center justify-center gap-2 rounded-xl px-4",
        frame,
        isStretched && "grow",
        className,
      )}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon icon={icon} size={16} colour={colour} />
      )}
      <Text
        variant="strong"
        numberOfLines={hasLargeText ? 2 : 1}
        className="shrink text-center"
        style={{ color }}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={16} colour={colour} />}
    </Touchable>
  );
}
