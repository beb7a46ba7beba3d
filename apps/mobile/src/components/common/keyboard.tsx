import type { PropsWithChildren, ReactNode } from "react";
import { KeyboardAvoidingView, useKeyboardState } from "react-native-keyboard-controller";

// React Native's own keyboard events come from Android's main window, so they are unreliable in a Modal.
export { KeyboardProvider } from "react-native-keyboard-controller";

export type KeyboardAvoiderProps = PropsWithChildren<{
  /** The safe-area padding at the bottom of `children`, which the keyboard may cover. */
  bottomInset: number;
}>;

/** Fills its parent, which must start at the top of the window, and shrinks to end above the keyboard. */
export function KeyboardAvoider({ bottomInset, children }: KeyboardAvoiderProps): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Returns 0 while the keyboard is hidden. */
export function useKeyboardHeight(): number {
  return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
}
