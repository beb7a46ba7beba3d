import { type ReactNode, useEffect, useId } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";

import { useLayout } from "../../theme/useLayout";
import { useKeyboardHeight } from "./keyboard";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { hideToast, useToast } from "./toast";

// A sheet covers the app, so each has a host of its own, and the newest host shows the toast.
const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

const ABOVE_TABS_AND_FOOTER = 132;

export function ToastHost({ isInSheet }: { isInSheet?: boolean }): ReactNode {
  const id = useId();
  const isOnTop = useHosts(({ ids }) => ids.at(-1) === id);
  const { toast } = useToast();
  const { isPhone } = useLayout();
  const insets = useSafeAreaInsets();
  const coveredHeight = Math.max(insets.bottom, useKeyboardHeight());
  // On a phone a sheet is at the bottom, where the toast would cover its controls.
  const position =
    isInSheet && isPhone
      ? { top: insets.top + 8 }
      : { bottom: coveredHeight + (isPhone ? ABOVE_TABS_AND_FOOTER : 80) };

  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, (toast.action ? 6000 : 2500) + toast.text.length * 40);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast || !isOnTop) return null;
  const { text, action } = toast;
  return (
    <View
      role="alert"
      className="absolute mx-4 min-h-12 max-w-lg flex-row items-center gap-4 self-center rounded-2xl bg-ink px-4"
      style={position}
    >
      <Text className="shrink py-3 text-page">{text}</Text>
      {action && (
        <Touchable
          className="min-h-11 min-w-11 items-center justify-center rounded-xl"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text variant="heading" className="text-page underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
