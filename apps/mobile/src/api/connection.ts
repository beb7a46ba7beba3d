import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { AppState, Platform } from "react-native";
import { create } from "zustand";

import { type Stop, stopAll } from "../services/services";

const useServerAnswers = create<boolean>(() => true);

export function setServerAnswers(answers: boolean): void {
  useServerAnswers.setState(answers);
}

export function watchConnection(): Stop {
  // NetInfo would otherwise poll a third party's address to see whether the internet is there.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // In a browser, TanStack Query's own listeners stay on beside these.
  const appState = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
    // iOS delivers no network events to an app in the background.
    if (state === "active" && Platform.OS === "ios") NetInfo.refresh();
  });
  return stopAll([
    NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false)),
    () => appState.remove(),
  ]);
}

/** Tells when the network is back, the app is in front again, or the server has answered after a silence. */
export function onChanceToConnect(listener: () => void): Stop {
  const tellIf = (isGood: boolean): unknown => isGood && listener();
  return stopAll([
    onlineManager.subscribe(tellIf),
    focusManager.subscribe(tellIf),
    useServerAnswers.subscribe(tellIf),
  ]);
}

/** Whether the device has a network. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** "unreachable" is a network that leads nowhere, as on a train, or a server that is down. */
export function useConnection(): "good" | "offline" | "unreachable" {
  const answers = useServerAnswers();
  if (!useIsOnline()) return "offline";
  return answers ? "good" : "unreachable";
}
