import X from "lucide-react-native/icons/x";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, Platform, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { cn } from "../../theme/cn";
import { ThemeScope } from "../../theme/ThemeScope";
import { useLayout } from "../../theme/useLayout";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { ToastHost } from "./ToastHost";

type Props = PropsWithChildren<{ title: string; onClose(): void; footer?: ReactNode }>;

/** A sheet on a phone and a dialog elsewhere. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, footer, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={Platform.OS === "web" ? "none" : "fade"}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View className={cn("flex-1 items-center", isPhone ? "justify-end" : "justify-center")}>
            <View
              className="absolute inset-0 bg-scrim"
              onStartShouldSetResponder={() => true}
              onResponderRelease={onClose}
            />
            <View
              className={cn(
                "max-h-[88%] w-full border border-line bg-card",
                isPhone ? "rounded-t-3xl" : "max-w-lg rounded-3xl",
              )}
              style={{ paddingBottom: isPhone ? bottom : 0 }}
            >
              <View className="flex-row items-center gap-2 pt-3 pr-3 pl-5">
                <Text variant="figure" role="heading" aria-level={2} className="flex-1">
                  {title}
                </Text>
                <IconButton icon={X} label={t("common.close")} onPress={onClose} />
              </View>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-4 px-5 pt-2 pb-5"
              >
                {children}
              </ScrollView>
              {footer && (
                <View className="flex-row flex-wrap justify-end gap-2 border-line border-t px-5 py-3">
                  {footer}
                </View>
              )}
            </View>
          </View>
        </KeyboardAvoidingView>
        <ToastHost />
      </ThemeScope>
    </Modal>
  );
}
