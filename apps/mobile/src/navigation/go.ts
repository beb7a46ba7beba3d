import type { Destination, ScreenName, ScreenParams } from "@quarterbeat/contract/links";
import {
  CommonActions,
  createNavigationContainerRef,
  type ParamListBase,
  StackActions,
  useNavigation,
  useRoute,
} from "@react-navigation/native";
import { isEqual } from "es-toolkit";
import { useCallback } from "react";

import { isSection, tabOf } from "./sections";

export const navigationRef = createNavigationContainerRef<ParamListBase>();

/** Opens a screen: a section's first screen in its own tab, and any other on top of the current one. */
export function go(...[screen, params]: Destination): void {
  if (isSection(screen)) {
    navigationRef.dispatch(CommonActions.navigate(tabOf(screen), { screen, params, pop: true }));
    return;
  }
  // A link stays pressable until the native transition starts, so a double tap calls this twice.
  const currentRoute = navigationRef.getCurrentRoute();
  const isAlreadyOpen = currentRoute?.name === screen && isEqual(currentRoute.params, params);
  if (!isAlreadyOpen) navigationRef.dispatch(StackActions.push(screen, params));
}

export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
}

type Params<Name extends ScreenName> = NonNullable<ScreenParams[Name]> & object;

/** The screen's parameters, and a way to change them and so its address. Anyone can type an address. */
export function useParams<Name extends ScreenName>(): [
  Params<Name>,
  (changes: Partial<Params<Name>>) => void,
] {
  const navigation = useNavigation();
  const { params } = useRoute<{ key: string; name: Name; params: Params<Name> }>();
  const setParams = useCallback(
    (changes: Partial<Params<Name>>) => navigation.dispatch(CommonActions.setParams(changes)),
    [navigation],
  );
  return [{ ...params }, setParams];
}
