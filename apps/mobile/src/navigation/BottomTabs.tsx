import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CountBadge } from "../components/common/CountBadge";
import { Icon } from "../components/common/Icon";
import { Text } from "../components/common/Text";
import { Touchable } from "../components/common/Touchable";
import { useMember } from "../session/useSession";
import { phoneTabsFor, tabOf } from "./sections";
import { useSectionCounts } from "./useSectionCounts";

export function BottomTabs({ openTab }: { openTab: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const tabs = phoneTabsFor(useMember().can);
  const counts = useSectionCounts();
  const { bottom } = useSafeAreaInsets();
  const open = tabs.find(({ name }) => tabOf(name) === openTab)?.name ?? "More";
  const underMore = Object.entries(counts)
    .filter(([section]) => !tabs.some(({ name }) => name === section))
    .reduce((sum, [, count]) => sum + count, 0);

  return (
    <View
      role="navigation"
      aria-label={t("navigation.main")}
      className="flex-row border-line border-t bg-card"
      style={{ paddingBottom: bottom }}
    >
      {tabs.map(({ name, icon }) => {
        const label =
          name === "TeamReport" || name === "WeeklyReport"
            ? t(`navigation.short.${name}`)
            : t(`navigation.${name}`);
        const count = name === "More" ? underMore : (counts[name] ?? 0);
        return (
          <Touchable
            key={name}
            to={[name]}
            aria-label={count > 0 ? t("navigation.withCount", { name: label, count }) : label}
            aria-current={name === open ? "page" : undefined}
            className="min-h-[60px] flex-1 items-center justify-center gap-0.5 rounded-xl"
          >
            <Icon icon={icon} size={22} colour={name === open ? "accent" : "muted"} />
            <Text
              variant="label"
              tone={name === open ? "accent" : "neutral"}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
            <CountBadge count={count} className="absolute top-1 left-1/2 ml-1.5" />
          </Touchable>
        );
      })}
    </View>
  );
}
