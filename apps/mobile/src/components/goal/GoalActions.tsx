import type { LucideIcon } from "lucide-react-native";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Plus from "lucide-react-native/icons/plus";
import { type ComponentProps, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "../../api/connection";
import { useLayout } from "../../theme/useLayout";
import { Button } from "../common/Button";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { PickerSheet } from "../common/PickerSheet";

// Check-ins and KPI values wait in the outbox. Every other change to a goal needs the server, so these are off without it.

export function OnlineButton(props: ComponentProps<typeof Button>): ReactNode {
  return <Button {...props} disabled={!useIsOnline()} />;
}

export function OnlineIconButton(props: ComponentProps<typeof IconButton>): ReactNode {
  return <IconButton size={16} {...props} disabled={!useIsOnline()} />;
}

/** A list's main action, which a phone has room for only as a plus. */
export function NewButton(props: { label: string; onPress(): void }): ReactNode {
  return useLayout().isPhone ? (
    <OnlineIconButton
      {...props}
      icon={Plus}
      size={20}
      colour="on-solid"
      className="bg-accent hover:bg-accent"
    />
  ) : (
    <OnlineButton {...props} icon={Plus} />
  );
}

export type MenuAction = { label: string; icon: LucideIcon; run(): unknown };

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
          options={offered.map(({ label, icon }, value) => ({ value, label, leading: <Icon icon={icon} /> }))}
          onPick={(index) => offered[index]?.run()}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
