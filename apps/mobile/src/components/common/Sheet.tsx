import X from "lucide-react-native/icons/x";
import { type PropsWithChildren, type ReactNode, use, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, Easing, Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IsShownContext } from "../../api/useRead";
import { cn } from "../../theme/cn";
import { ThemeScope } from "../../theme/ThemeScope";
import { useLayout, useLayoutLock } from "../../theme/useLayout";
import { ButtonRow } from "./ButtonRow";
import { FormScrollView } from "./FormScrollView";
import { IconButton } from "./IconButton";
import { KeyboardAvoider } from "./keyboard";
import { Overlay } from "./Overlay";
import { Text } from "./Text";
import { ToastHost } from "./ToastHost";

type Props = PropsWithChildren<{
  title: string;
  onClose(): void;
  /** Stays above the scrolling content, such as a search field. */
  toolbar?: ReactNode;
  footer?: ReactNode;
  scrollToEndKey?: string;
  scrollToOffset?: number;
}>;

const ENTER_ANIMATION = {
  toValue: 1,
  duration: 220,
  easing: Easing.out(Easing.cubic),
  useNativeDriver: true,
};
const SLIDE_DISTANCE = 64;

/** Animates from 0 to 1 after mounting. In a browser it starts at 1. */
function useEnterProgress(): Animated.Value {
  const [progress] = useState(() => new Animated.Value(Platform.OS === "web" ? 1 : 0));
  useEffect(() => {
    if (Platform.OS !== "web") Animated.timing(progress, ENTER_ANIMATION).start();
  }, [progress]);
  return progress;
}

function SheetPanel({ title, onClose, toolbar, footer, children, ...scrollProps }: Props): ReactNode {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  useLayoutLock();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const bottomInset = isPhone ? bottom : 0;
  return (
    <KeyboardAvoider bottomInset={bottomInset}>
      <View
        className={cn("flex-1 items-center", isPhone ? "justify-end" : "justify-center")}
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
        onAccessibilityEscape={onClose}
      >
        <View
          className="absolute inset-0"
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          className={cn(
            "w-full border border-line bg-card",
            isPhone ? "max-h-[94%] rounded-t-3xl" : "max-h-[88%] max-w-lg rounded-3xl",
          )}
          style={{ paddingBottom: bottomInset }}
        >
          <View className="flex-row items-center gap-2 pt-3 pr-3 pl-5">
            <Text variant="figure" role="heading" aria-level={2} numberOfLines={3} className="min-w-0 flex-1">
              {title}
            </Text>
            <IconButton icon={X} label={t("common.close")} onPress={onClose} />
          </View>
          {toolbar ? <View className="px-5 py-2">{toolbar}</View> : null}
          <FormScrollView
            {...scrollProps}
            alwaysBounceVertical={false}
            contentContainerClassName="gap-4 px-5 pt-2 pb-5"
          >
            {children}
          </FormScrollView>
          {footer ? <ButtonRow className="border-line border-t px-5 py-3">{footer}</ButtonRow> : null}
        </View>
      </View>
    </KeyboardAvoider>
  );
}

/** Fades the scrim in, and slides `children` up over it. */
function EnterTransition({ children }: PropsWithChildren): ReactNode {
  const opacity = useEnterProgress();
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [SLIDE_DISTANCE, 0] });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>
      <View className="absolute inset-0 bg-scrim" />
      <Animated.View style={{ flex: 1, transform: [{ translateY }] }}>{children}</Animated.View>
    </Animated.View>
  );
}

/** A sheet on a phone and a dialog elsewhere. It is open while it is mounted and its screen is shown. */
export function Sheet(props: Props): ReactNode {
  // A link inside the sheet can push another screen, which the sheet would otherwise cover.
  if (!use(IsShownContext)) return null;
  return (
    <Overlay label={props.title} onRequestClose={props.onClose}>
      <ThemeScope>
        <EnterTransition>
          <SheetPanel {...props} />
        </EnterTransition>
        <ToastHost isInSheet />
      </ThemeScope>
    </Overlay>
  );
}
