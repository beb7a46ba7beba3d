import { useNavigation, useRoute } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { goBack } from "../../navigation/go";
import { useLayout } from "../../theme/useLayout";
import { ConnectionBanner } from "../outbox/ConnectionBanner";
import { IconButton } from "./IconButton";
import { KeyboardAvoider } from "./keyboard";
import { Text } from "./Text";
import { useScreenFocus } from "./useScreenFocus";

export type ScreenProps = {
  title: string;
  subtitle?: string;
  /** Before the title, such as an avatar. */
  leading?: ReactNode;
  /** Pickers for what the screen shows. Beside the title on a wide screen, and below it elsewhere. */
  filters?: ReactNode;
  actions?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** One readable column, for forms and threads. */
  narrow?: boolean;
};

/** The classes that centre a screen's content and give it its margins. */
export function useColumn(narrow: boolean | undefined): string {
  return `w-full self-center ${narrow ? "max-w-[792px]" : "max-w-[1280px]"} ${useLayout().isPhone ? "px-4" : "px-9"}`;
}

export function ScreenHeader({ title, subtitle, leading, filters, actions }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const { isPhone, isWide } = useLayout();
  const headerRef = useScreenFocus();
  const canGoBack = useNavigation().getState()?.routes[0]?.key !== useRoute().key;
  // Beside an avatar, a long name would fill much of a phone's screen.
  const maxLines = leading && isPhone ? 2 : undefined;
  return (
    <View ref={headerRef} className={isPhone ? "gap-3 pt-4" : "gap-3 pt-7 pb-1"}>
      <View className="flex-row flex-wrap items-start gap-x-2">
        {canGoBack && (
          <IconButton
            icon={ChevronLeft}
            label={t("common.back")}
            onPress={goBack}
            className="mt-[3px] -mr-1 -ml-3"
          />
        )}
        {leading ? <View className="min-h-[50px] justify-center">{leading}</View> : null}
        <View className="min-h-[50px] min-w-32 flex-1 justify-center">
          <Text
            variant={canGoBack && isPhone ? "figure" : "title"}
            role="heading"
            aria-level={1}
            numberOfLines={maxLines}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="note" numberOfLines={maxLines}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {isWide && filters ? <View className="min-h-[50px] justify-center">{filters}</View> : null}
        {actions && (
          <View className="min-h-[50px] max-w-full flex-row flex-wrap content-center items-center gap-2">
            {actions}
          </View>
        )}
      </View>
      {!isWide && filters}
    </View>
  );
}

/** What every screen has around its scrolling part. */
export function ScreenFrame({ title, footer, narrow, children }: PropsWithChildren<ScreenProps>): ReactNode {
  const navigation = useNavigation();
  const { isPhone } = useLayout();
  const insets = useSafeAreaInsets();
  // The tab bar covers the bottom inset, or the sidebar covers the left one.
  const padding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: isPhone ? 0 : insets.bottom,
    paddingLeft: isPhone ? insets.left : 0,
  };
  const column = useColumn(narrow);
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <KeyboardAvoider bottomInset={padding.paddingBottom}>
      <View role="main" className="flex-1 bg-page" style={padding}>
        <ConnectionBanner />
        {children}
        {footer && (
          <View className="border-line border-t bg-card py-2">
            <View className={column}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoider>
  );
}
