import LogOut from "lucide-react-native/icons/log-out";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useMember } from "../../session/useSession";
import { useSignOut } from "../../session/useSignOut";
import { useLayout } from "../../theme/useLayout";
import { Avatar } from "../common/Avatar";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Chip } from "../common/Chip";
import { Icon } from "../common/Icon";
import { Row } from "../common/Row";
import { Screen } from "../common/Screen";
import { type SettingsGroup, settingsIn } from "./settingsMenu";

function SettingsGroupCard({ group }: { group: SettingsGroup }): ReactNode {
  const { t } = useTranslation();
  const entries = settingsIn(group, useMember().can);
  if (entries.length === 0) return null;
  return (
    <Card rows title={t(`settings.groups.${group}`)}>
      {entries.map(({ screen, icon }) => (
        <Row
          key={screen}
          to={[screen]}
          leading={<Icon icon={icon} />}
          title={t(`settings.${screen}.title`)}
          note={t(`settings.${screen}.note`)}
        />
      ))}
    </Card>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { user, companyName, role, can } = useMember();
  const signOut = useSignOut();
  const hasTwoColumns = useLayout().isWide && can.administer;
  const columnClassName = hasTwoColumns ? "flex-1 gap-3" : "gap-3";
  return (
    <Screen
      narrow={!hasTwoColumns}
      title={t("navigation.Settings")}
      subtitle={companyName}
      actions={<Button variant="secondary" icon={LogOut} label={t("auth.signOut")} onPress={signOut} />}
    >
      <View className={hasTwoColumns ? "flex-row items-start gap-5" : "gap-3"}>
        <View className={columnClassName}>
          <Card rows>
            <Row
              leading={<Avatar person={user} size={40} />}
              title={user.name}
              note={user.email}
              trailing={<Chip tone="accent" label={t(`common.roles.${role}`)} />}
            />
          </Card>
          <SettingsGroupCard group="you" />
        </View>
        <View className={columnClassName}>
          <SettingsGroupCard group="company" />
          <SettingsGroupCard group="data" />
        </View>
      </View>
    </Screen>
  );
}
