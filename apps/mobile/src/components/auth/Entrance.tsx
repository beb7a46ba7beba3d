import { useNavigation } from "@react-navigation/native";
import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { cn } from "../../theme/cn";
import { FormScrollView } from "../common/FormScrollView";
import { KeyboardAvoider } from "../common/keyboard";
import { Logo } from "../common/Logo";
import { Text } from "../common/Text";
import { useScreenFocus } from "../common/useScreenFocus";

const WEEKS = Array.from({ length: 13 }, (_, index) => index + 1);

function beat(week: number): string {
  if (week === 7) return "h-4 bg-accent-fill";
  if (week === 4) return "bg-warn-fill";
  return week < 7 ? "bg-good-fill" : "bg-track";
}

type Props = PropsWithChildren<{ title: string; intro?: string; links?: ReactNode }>;

/** The frame of the screens that come before a company. */
export function Entrance({ title, intro, links, children }: Props): ReactNode {
  const { t } = useTranslation();
  const headerRef = useScreenFocus();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <KeyboardAvoider bottomInset={0}>
      <FormScrollView
        role="main"
        className="bg-page"
        style={{ marginTop: top }}
        contentContainerClassName="grow justify-center p-4"
      >
        <View className="w-full max-w-[420px] gap-4 self-center" style={{ paddingBottom: bottom }}>
          <View className="gap-3 px-1">
            <Logo />
            <Text tone="neutral">{t("auth.tagline")}</Text>
            <View aria-hidden className="flex-row items-center gap-1">
              {WEEKS.map((week) => (
                <View key={week} className={cn("h-2 flex-1 rounded", beat(week))} />
              ))}
            </View>
          </View>
          <View className="gap-4 rounded-2xl border border-line bg-card p-5">
            <View ref={headerRef} className="gap-1">
              <Text variant="title" role="heading" aria-level={1}>
                {title}
              </Text>
              {intro ? <Text tone="neutral">{intro}</Text> : null}
            </View>
            {children}
          </View>
          <View className="items-center">{links}</View>
        </View>
      </FormScrollView>
    </KeyboardAvoider>
  );
}
