import { focusManager } from "@tanstack/react-query";
import { use, useSyncExternalStore } from "react";

import { IsShownContext } from "../../api/useRead";

/** True while this screen is the visible one and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isAppFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return use(IsShownContext) && isAppFocused;
}
