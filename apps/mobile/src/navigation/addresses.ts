import type { Abilities } from "@quarterbeat/contract/account";
import { COMPANY_PARAM } from "@quarterbeat/contract/companyLink";
import { SCREEN_PATHS, type ScreenName } from "@quarterbeat/contract/links";
import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type NavigationState,
  type PartialState,
} from "@react-navigation/native";

import { homeSection, isSection, startSection, tabOf } from "./sections";

type State = PartialState<NavigationState>;
export type Target = { name: ScreenName; params?: object; companyId?: string };

/** How far in the person is: signed out, without a company, or in one with these abilities. */
export type Stage = "signedOut" | "noCompany" | Abilities;

export const SIGNED_OUT_SCREENS: ScreenName[] = ["SignIn", "SignUp", "ForgotPassword"];

// A screen has one address, whichever tab's stack it is on, so addresses are matched as one flat list.
const FLAT = { screens: SCREEN_PATHS };

export function isScreenName(name: string): name is ScreenName {
  return name in SCREEN_PATHS;
}

function routeAt(path: string): State["routes"][number] | undefined {
  try {
    return getStateFromPath(path, FLAT)?.routes[0];
  } catch {
    // A broken escape, as in a link that a mail program has cut short.
    return undefined;
  }
}

export function targetOf(path: string): Target | null {
  const route = routeAt(path);
  if (!route || !isScreenName(route.name)) return null;
  const { [COMPANY_PARAM]: companyId, ...params }: Record<string, string | undefined> = { ...route.params };
  return { name: route.name, params, companyId };
}

export function addressOf(state: NavigationState | Omit<State, "stale">): string {
  const route = findFocusedRoute(state);
  if (!route || !isScreenName(route.name)) return "/";
  const params = Object.fromEntries(
    Object.entries(route.params ?? {}).filter(([, value]) => value !== undefined),
  );
  return getPathFromState({ routes: [{ name: route.name, params }] }, FLAT);
}

export function stateFor(stage: Stage, link: Target | null): State {
  const target = link && { name: link.name, params: link.params };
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
