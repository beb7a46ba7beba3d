import type { Ref } from "react";
import type { View } from "react-native";

/** The native stack moves the accessibility focus between screens itself. */
export function useScreenFocus(): Ref<View> {
  return null;
}
