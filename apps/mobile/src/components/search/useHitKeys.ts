import type { Hit } from "@quarterbeat/contract/search";
import { useEffect, useState } from "react";
import { Platform, type TextInputKeyPressEvent } from "react-native";

import { go, goBack } from "../../navigation/go";
import { destinationOfHit, elementIdOf } from "./hits";

type HitKeys = { chosen: Hit | undefined; reset(): void; onKeyPress(event: TextInputKeyPressEvent): void };

/** Arrows choose a hit and Enter opens it. Pressed ahead of the results, Enter waits for them. */
export function useHitKeys(hits: Hit[], areCurrent: boolean): HitKeys {
  const [position, setPosition] = useState(0);
  const [isEntered, setIsEntered] = useState(false);
  const chosen = hits[position];

  useEffect(() => {
    if (!isEntered || !areCurrent) return;
    setIsEntered(false);
    if (chosen) go(...destinationOfHit(chosen));
  }, [isEntered, areCurrent, chosen]);

  function step(by: number): void {
    const next = (position + by + hits.length) % hits.length;
    const hit = hits[next];
    if (!hit) return;
    setPosition(next);
    if (Platform.OS === "web") document.getElementById(elementIdOf(hit))?.scrollIntoView({ block: "center" });
  }

  const actions: Record<string, () => void> = {
    ArrowDown: () => step(1),
    ArrowUp: () => step(-1),
    Enter: () => setIsEntered(true),
    Escape: goBack,
  };

  return {
    chosen,
    reset() {
      setPosition(0);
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
