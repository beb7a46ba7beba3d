import { type ComponentType, createElement, type PropsWithChildren, type ReactNode, useEffect } from "react";
import { create } from "zustand";

import type { SwipeProps } from "./SwipeGesture";

const useGesture = create<{ Gesture?: ComponentType<SwipeProps> }>(() => ({}));

/** The gesture libraries are a quarter of the app, so a browser loads them after it has drawn a screen. */
export function SwipeRoot({ children }: PropsWithChildren): ReactNode {
  useEffect(() => {
    import("./SwipeGesture").then(
      ({ SwipeGesture }) => useGesture.setState({ Gesture: SwipeGesture }),
      // Every swipe also has a button.
      () => undefined,
    );
  }, []);
  return children;
}

export function SwipeToFinish(props: SwipeProps): ReactNode {
  const { Gesture } = useGesture();
  return Gesture ? createElement(Gesture, props) : props.children;
}
