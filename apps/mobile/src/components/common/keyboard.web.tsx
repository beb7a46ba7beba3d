import type { ReactNode } from "react";
import { View } from "react-native";

import type { KeyboardAvoiderProps } from "./keyboard";

// A browser resizes or pans the viewport for its keyboard, so the app has nothing to adjust.
export { Fragment as KeyboardProvider } from "react";

export function KeyboardAvoider({ children }: KeyboardAvoiderProps): ReactNode {
  return <View className="flex-1">{children}</View>;
}

export function useKeyboardHeight(): number {
  return 0;
}
