import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { AppState, Platform } from "react-native";

export function watchConnection(): void {
  // NetInfo would otherwise poll a third party's address to see whether the internet is there.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // In a browser, TanStack Query's own listeners for `online` and `offline` stay on beside this one.
  NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false));
  if (Platform.OS !== "web")
    AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active"));
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
