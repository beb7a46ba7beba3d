import LogOut from "lucide-react-native/icons/log-out";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMember } from "../../session/useSession";
import { useSignOut } from "../../session/useSignOut";
import { Avatar } from "../common/Avatar";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Chip } from "../common/Chip";
import { Icon } from "../common/Icon";
import { Row } from "../common/Row";
import { Screen } from "../common/Screen";
import { SETTINGS_GROUPS, settingsIn } from "./settingsMenu";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { user, companyName, role, can } = useMember();
  const signOut = useSignOut();
  return (
    <Screen
      narrow
      title={t("navigation.Settings")}
      subtitle={companyName}
      actions={<Button variant="secondary" icon={LogOut} label={t("auth.signOut")} onPress={signOut} />}
    >
      <Card rows>
        <Row
          leading={<Avatar person={user} size={40} />}
          title={user.name}
          note={user.email}
          trailing={<Chip tone="accent" label={t(`common.roles.${role}`)} />}
        />
      </Card>
      {SETTINGS_GROUPS.filter((group) => settingsIn(group, can).length > 0).map((group) => (
        <Card key={group} rows title={t(`settings.groups.${group}`)}>
          {settingsIn(group, can).map(({ screen, icon }) => (
            <Row
              key={screen}
              to={[screen]}
              leading={<Icon icon={icon} />}
              title={t(`settings.${screen}.title`)}
              note={t(`settings.${screen}.note`)}
            />
          ))}
        </Card>
      ))}
    </Screen>
  );
}
