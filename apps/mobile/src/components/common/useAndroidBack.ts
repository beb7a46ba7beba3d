import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** For a step within a screen: Android's Back calls `onBack`, if given, instead of leaving the screen. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
