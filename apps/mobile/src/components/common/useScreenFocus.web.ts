import { type Ref, use, useEffect, useRef } from "react";
import type { View } from "react-native";

import { IsShownContext } from "../../api/useRead";

/**
 * Moves the focus into a screen when it is shown: to the link by which it was left, or else to its title.
 * Tab and the scroll keys then act on that screen. Returns the ref for the view that contains the title.
 */
export function useScreenFocus(): Ref<View> {
  const isShown = use(IsShownContext);
  const header = useRef<View & HTMLElement>(null);
  const lastLink = useRef<HTMLElement>(null);

  useEffect(() => {
    const screen = header.current?.closest("main");
    const title = header.current?.querySelector("h1");
    if (!isShown || !screen || !title) return;

    const focused = document.activeElement;
    if (!screen.contains(focused) && !focused?.closest("[aria-modal]")) {
      title.tabIndex = -1;
      (lastLink.current?.isConnected ? lastLink.current : title).focus({ preventScroll: true });
    }

    function recordLink({ target }: FocusEvent): void {
      lastLink.current = target instanceof HTMLAnchorElement ? target : null;
    }
    screen.addEventListener("focusin", recordLink);
    return () => screen.removeEventListener("focusin", recordLink);
  }, [isShown]);

  return header;
}
