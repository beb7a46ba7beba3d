import { use, useEffect } from "react";
import { BackHandler, Platform } from "react-native";

import { IsShownContext } from "../../api/useRead";

/** For a step within a screen: Android's Back calls `onBack`, if given, instead of leaving the screen. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const isShown = use(IsShownContext);
  useEffect(() => {
    if (!onBack || !isShown || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack, isShown]);
}
