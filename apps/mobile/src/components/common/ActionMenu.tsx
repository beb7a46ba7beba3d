import type { LucideIcon } from "lucide-react-native";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "./Icon";
import { OnlineIconButton } from "./OnlineButton";
import { PickerSheet } from "./PickerSheet";

export type MenuAction = { label: string; icon: LucideIcon; isDestructive?: boolean; run(): unknown };

export function ActionMenu({
  title,
  actions,
}: {
  title: string;
  actions: (MenuAction | false)[];
}): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const offered = actions.filter((action) => action !== false);
  if (offered.length === 0) return null;
  return (
    <>
      <OnlineIconButton
        icon={Ellipsis}
        size={20}
        colour="ink"
        label={t("goal.moreActions")}
        onPress={() => setIsOpen(true)}
        className="border border-line bg-card"
      />
      {isOpen && (
        <PickerSheet
          title={title}
          options={offered.map(({ label, icon, isDestructive }, value) => ({
            value,
            label,
            tone: isDestructive ? "bad" : undefined,
            leading: <Icon icon={icon} colour={isDestructive ? "bad" : "muted"} />,
          }))}
          onPick={(index) => offered[index]?.run()}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
