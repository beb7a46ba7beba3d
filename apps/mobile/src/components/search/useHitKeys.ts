import type { Hit } from "@quarterbeat/contract/search";
import { useEffect, useState } from "react";
import type { TextInputKeyPressEvent } from "react-native";

import { go, goBack } from "../../navigation/go";
import { destinationOfHit } from "./hits";
import { scrollToHit } from "./scrollToHit";

type HitKeys = { chosen: Hit | undefined; reset(): void; onKeyPress(event: TextInputKeyPressEvent): void };

/** Arrows choose a hit and Enter opens it. Pressed ahead of the results, Enter waits for them. */
export function useHitKeys(hits: Hit[], areCurrent: boolean): HitKeys {
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isEntered, setIsEntered] = useState(false);
  const chosen = hits[selectedIndex];

  useEffect(() => {
    if (!isEntered || !areCurrent) return;
    setIsEntered(false);
    if (chosen) go(...destinationOfHit(chosen));
  }, [isEntered, areCurrent, chosen]);

  function moveSelection(offset: number): void {
    const nextIndex = (selectedIndex + offset + hits.length) % hits.length;
    const hit = hits[nextIndex];
    if (!hit) return;
    setSelectedIndex(nextIndex);
    scrollToHit(hit);
  }

  const actions: Record<string, () => void> = {
    ArrowDown: () => moveSelection(1),
    ArrowUp: () => moveSelection(-1),
    Enter: () => setIsEntered(true),
    Escape: goBack,
  };

  return {
    chosen,
    reset() {
      setSelectedIndex(0);
      setIsEntered(false);
    },
    onKeyPress(event) {
      const action = actions[event.nativeEvent.key];
      if (!action || Reflect.get(event.nativeEvent, "isComposing")) return;
      event.preventDefault();
      action();
    },
  };
}
