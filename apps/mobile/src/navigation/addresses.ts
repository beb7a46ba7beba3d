import type { Abilities } from "@quarterbeat/contract/account";
import { SCREEN_PATHS, type ScreenName } from "@quarterbeat/contract/links";
import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type NavigationState,
  type PartialState,
} from "@react-navigation/native";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { homeSection, isSection, startSection, tabOf } from "./sections";

type State = PartialState<NavigationState>;
type Target = { name: ScreenName; params?: object };

/** How far in the person is: signed out, without a company, or in one with these abilities. */
export type Stage = "signedOut" | "noCompany" | Abilities;

export const SIGNED_OUT_SCREENS: ScreenName[] = ["SignIn", "SignUp", "ForgotPassword"];

/** A link that was opened while signed out, to follow after signing in. */
export const useWaitingLink = create(
  persist<{ target: Target | null }>(() => ({ target: null }), {
    name: "waiting-link",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

// A screen has one address, whichever tab's stack it is on, so addresses are matched as one flat list.
const FLAT = { screens: SCREEN_PATHS };

export function isScreenName(name: string): name is ScreenName {
  return name in SCREEN_PATHS;
}

export function targetOf(path: string): Target | null {
  const route = getStateFromPath(path, FLAT)?.routes[0];
  return route && isScreenName(route.name) ? { name: route.name, params: route.params } : null;
}

export function addressOf(state: NavigationState | Omit<State, "stale">): string {
  const route = findFocusedRoute(state);
  if (!route || !isScreenName(route.name)) return "/";
  const params = Object.fromEntries(
    Object.entries(route.params ?? {}).filter(([, value]) => value !== undefined),
  );
  return getPathFromState({ routes: [{ name: route.name, params }] }, FLAT);
}

export function stateFor(stage: Stage, target: Target | null): State {
  const isForSignedOut = target !== null && SIGNED_OUT_SCREENS.includes(target.name);
  if (stage === "signedOut")
    return { routes: [isForSignedOut ? target : { name: target?.name === "Join" ? "SignUp" : "SignIn" }] };
  if (stage === "noCompany") return { routes: [target?.name === "Join" ? target : { name: "Join" }] };

  const screen = target && !isForSignedOut ? target : { name: startSection(stage) };
  const section = homeSection(screen.name, stage);
  const onTop = isSection(screen.name) ? [] : [screen];
  const routes = screen.name === section ? [screen] : [{ name: section }, ...onTop];
  return { routes: [{ name: tabOf(section), state: { routes } }] };
}
