import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Avatar } from "../components/common/Avatar";
import { CountBadge } from "../components/common/CountBadge";
import { Icon } from "../components/common/Icon";
import { Logo } from "../components/common/Logo";
import { Text } from "../components/common/Text";
import { Touchable } from "../components/common/Touchable";
import { useMember } from "../session/useSession";
import { cn } from "../theme/cn";
import { sectionsFor, tabOf } from "./sections";
import { useSectionCounts } from "./useSectionCounts";

export function Sidebar({ openTab }: { openTab: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const { user, companyName, can } = useMember();
  const counts = useSectionCounts();
  const { top, bottom, left } = useSafeAreaInsets();

  return (
    <View
      role="navigation"
      aria-label={t("navigation.main")}
      className="border-line border-r bg-card"
      style={{ width: 232 + left, paddingTop: top, paddingBottom: bottom, paddingLeft: left }}
    >
      <ScrollView contentContainerClassName="px-3 pb-3">
        <Logo className="px-2 pt-5 pb-4" />
        <Touchable
          to={["Search"]}
          aria-label={t("navigation.Search")}
          className="mb-3 min-h-11 flex-row items-center gap-2 rounded-xl border border-line px-3 hover:bg-wash"
        >
          <Icon icon={Search} size={16} />
          <Text variant="note" className="flex-1">
            {t("navigation.Search")}
          </Text>
          {Platform.OS === "web" && <Text variant="note">{t("navigation.searchKeys")}</Text>}
        </Touchable>
        {sectionsFor(can)
          .filter(({ name }) => name !== "More")
          .map(({ name, icon }) => {
            const isOpen = tabOf(name) === openTab;
            const label = t(`navigation.${name}`);
            const count = counts[name] ?? 0;
            return (
              <Touchable
                key={name}
                to={[name]}
                aria-label={count > 0 ? t("navigation.withCount", { name: label, count }) : undefined}
                aria-current={isOpen ? "page" : undefined}
                className={cn(
                  "min-h-11 flex-row items-center gap-3 rounded-xl px-3",
                  isOpen ? "bg-accent-tint" : "hover:bg-wash",
                )}
              >
                <Icon icon={icon} colour={isOpen ? "accent" : "muted"} />
                <Text variant="strong" tone={isOpen ? "accent" : "neutral"} className="flex-1">
                  {label}
                </Text>
                <CountBadge count={count} />
              </Touchable>
            );
          })}
      </ScrollView>
      <Touchable
        to={can.write ? ["Person", { userId: user.id }] : ["Profile"]}
        className="m-3 flex-row items-center gap-2 rounded-xl p-2 hover:bg-wash"
      >
        <Avatar person={user} />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={1}>
            {user.name}
          </Text>
          <Text variant="note" numberOfLines={1}>
            {companyName}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}
