import { type ComponentType, createElement, type ReactNode, useEffect } from "react";
import { create } from "zustand";

import type { SwipeProps } from "./SwipeGesture";

/** Gesture Handler needs its root view only on iOS and Android. */
export { Fragment as SwipeRoot } from "react";

const useGestureModule = create<{ SwipeGesture?: ComponentType<SwipeProps> }>(() => ({}));

function loadGestureModule(): void {
  import("./SwipeGesture").then(
    ({ SwipeGesture }) => useGestureModule.setState({ SwipeGesture }),
    // If the chunk fails to load, the row's button still finishes the plan.
    () => undefined,
  );
}

/** The gesture libraries are a quarter of the bundle, so they load after the first row has rendered. */
export function SwipeToFinish(props: SwipeProps): ReactNode {
  const SwipeGesture = useGestureModule((state) => state.SwipeGesture);
  useEffect(loadGestureModule, []);
  return SwipeGesture ? createElement(SwipeGesture, props) : props.children;
}
