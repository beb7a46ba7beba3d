import { type Destination, pathTo } from "@quarterbeat/contract/links";
import type { ReactNode } from "react";
import { type GestureResponderEvent, Platform, Pressable, type PressableProps } from "react-native";

import { go } from "../../navigation/go";
import { cn } from "../../theme/cn";
import { getCheckableProps } from "./browserProps";

export type TouchableProps = PressableProps & {
  /** Makes it a link, which a browser can also open in a new tab. */
  to?: Destination;
  /** Marks the open tab or the chosen option. */
  "aria-current"?: boolean | "page";
};

export function linkProps(to: Destination): {
  role: "link";
  href: string;
  onPress(event: GestureResponderEvent): void;
} {
  return {
    role: "link",
    href: pathTo(...to),
    onPress(event) {
      const wantsNewTab = ["ctrlKey", "metaKey", "shiftKey"].some((key) => Reflect.get(event, key));
      if (wantsNewTab) return;
      event.preventDefault();
      go(...to);
    },
  };
}

export function Touchable({ to, className, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      {...(to && linkProps(to))}
      {...("aria-checked" in props && getCheckableProps())}
      // iOS and Android have no "current" state, and announce "selected" instead.
      {...(Platform.OS !== "web" && props["aria-current"] && { "aria-selected": true })}
      className={cn("active:opacity-60", props.disabled && "opacity-50", className)}
    />
  );
}
