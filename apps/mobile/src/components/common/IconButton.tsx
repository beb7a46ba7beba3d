import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";

import { cn } from "../../theme/cn";
import type { Colour } from "../../theme/theme";
import { getTooltipProps } from "./browserProps";
import { Icon } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

type Props = TouchableProps & {
  icon: LucideIcon;
  label: string;
  colour?: Colour;
  size?: number;
  filled?: boolean;
};

export function IconButton({
  icon,
  label,
  colour,
  size = 20,
  filled,
  className,
  ...props
}: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      className={cn("h-11 w-11 items-center justify-center rounded-xl hover:bg-wash", className)}
      {...getTooltipProps(label)}
      {...props}
    >
      <Icon icon={icon} size={size} colour={colour} filled={filled} />
    </Touchable>
  );
}
