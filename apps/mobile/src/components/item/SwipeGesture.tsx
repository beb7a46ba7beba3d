import Check from "lucide-react-native/icons/check";
import { type PropsWithChildren, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, Platform, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { Icon } from "../common/Icon";
import { Text } from "../common/Text";

const FINISH_FROM = 88;

export type SwipeProps = PropsWithChildren<{ name: string; onFinish(): void }>;

export function SwipeGesture({ name, onFinish, children }: SwipeProps): ReactNode {
  const { t } = useTranslation();
  const [offset] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);

  const swipe = Gesture.Pan()
    .withTestId(`swipe ${name}`)
    .runOnJS(true)
    .activeOffsetX(12)
    .failOffsetY([-16, 16])
    .onStart(() => setIsSwiping(true))
    .onUpdate(({ translationX }) => offset.setValue(Math.max(0, translationX)))
    .onEnd(({ translationX }, isReleased) => {
      if (isReleased && translationX >= FINISH_FROM) onFinish();
      Animated.timing(offset, { toValue: 0, duration: 150, useNativeDriver: Platform.OS !== "web" }).start(
        () => setIsSwiping(false),
      );
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} className="-mx-4">
        {isSwiping && (
          <View aria-hidden className="absolute inset-0 flex-row items-center gap-2 bg-good px-4">
            <Icon icon={Check} colour="on-solid" />
            <Text variant="strong" className="text-on-solid">
              {t("common.done")}
            </Text>
          </View>
        )}
        <Animated.View style={{ transform: [{ translateX: offset }] }}>
          <View className="bg-card px-4">{children}</View>
        </Animated.View>
        {/* In a browser, letting go over the row would also count as a click on it. */}
        {isSwiping && <View className="absolute inset-0" />}
      </View>
    </GestureDetector>
  );
}
