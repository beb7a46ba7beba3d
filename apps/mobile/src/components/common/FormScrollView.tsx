import { type ReactNode, useEffect, useRef } from "react";
import { type LayoutChangeEvent, Platform, ScrollView, type ScrollViewProps, TextInput } from "react-native";

/** Leaves room for the hint or error below an input. */
const MARGIN_BELOW_INPUT = 32;

type Props = Omit<ScrollViewProps, "onLayout" | "onScroll" | "onContentSizeChange"> & {
  /** Identifies the last entry of a conversation. Each new value scrolls to the end. */
  scrollToEndKey?: string;
  /** Each new value scrolls to that offset. */
  scrollToOffset?: number;
};

/** A ScrollView that keeps its focused input visible when the keyboard reduces its height. */
export function FormScrollView({ scrollToEndKey, scrollToOffset, ...props }: Props): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const lastScrollToEndKey = useRef<string>(undefined);

  useEffect(() => {
    if (scrollToOffset !== undefined) scrollView.current?.scrollTo({ y: scrollToOffset, animated: false });
  }, [scrollToOffset]);

  function scrollToNewEntry(): void {
    if (scrollToEndKey === lastScrollToEndKey.current) return;
    lastScrollToEndKey.current = scrollToEndKey;
    scrollView.current?.scrollToEnd({ animated: false });
  }

  function scrollToFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const container = scrollView.current?.getNativeScrollRef();
    if (!container) return;
    // The callback does not run for an input outside `container`. `top` ignores the scroll offset.
    TextInput.State.currentlyFocusedInput()?.measureLayout(container, (_left, top, _width, height) => {
      const requiredOffset = top + height + MARGIN_BELOW_INPUT - layout.height;
      if (requiredOffset > scrollOffset.current)
        scrollView.current?.scrollTo({ y: requiredOffset, animated: false });
    });
  }

  // Android and browsers do this themselves.
  const iosProps: ScrollViewProps = {
    onLayout: scrollToFocusedInput,
    onScroll({ nativeEvent }) {
      scrollOffset.current = nativeEvent.contentOffset.y;
    },
    // The number pad has no key that closes it.
    keyboardDismissMode: "on-drag",
  };

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToNewEntry}
      {...(Platform.OS === "ios" && iosProps)}
      {...props}
    />
  );
}
