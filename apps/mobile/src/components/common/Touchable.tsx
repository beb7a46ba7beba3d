import { type Destination, pathTo } from "@quarterbeat/contract/links";
import type { KeyboardEvent, ReactNode } from "react";
import { type GestureResponderEvent, Platform, Pressable, type PressableProps } from "react-native";

import { go } from "../../navigation/go";
import { cn } from "../../theme/cn";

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

/** react-native-web presses only buttons on Space. Radios, switches and checkboxes need it too. */
function pressOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== " ") return;
  event.preventDefault();
  event.currentTarget.click();
}

export function Touchable({ to, className, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      {...(to && linkProps(to))}
      {...(Platform.OS === "web" && "aria-checked" in props && { onKeyDown: pressOnSpace })}
      // iOS and Android have no "current" state, and announce "selected" instead.
      {...(Platform.OS !== "web" && props["aria-current"] && { "aria-selected": true })}
      className={cn("active:opacity-60", props.disabled && "opacity-50", className)}
    />
  );
}
