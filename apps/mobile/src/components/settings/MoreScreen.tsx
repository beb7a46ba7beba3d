import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { phoneTabsFor, sectionsFor } from "../../navigation/sections";
import { useSectionCounts } from "../../navigation/useSectionCounts";
import { useMember } from "../../session/useSession";
import { Avatar } from "../common/Avatar";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { CountBadge } from "../common/CountBadge";
import { Icon } from "../common/Icon";
import { Row } from "../common/Row";
import { Screen } from "../common/Screen";

/** The sections that a phone's tabs have no room for. */
export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { user, companyName, can } = useMember();
  const counts = useSectionCounts();
  const tabs = phoneTabsFor(can);
  return (
    <Screen
      narrow
      title={t("navigation.More")}
      actions={<Button variant="secondary" icon={Search} label={t("navigation.Search")} to={["Search"]} />}
    >
      <Card rows>
        <Row
          to={can.write ? ["Person", { userId: user.id }] : ["Profile"]}
          leading={<Avatar person={user} size={40} />}
          title={user.name}
          note={companyName}
        />
      </Card>
      <Card rows>
        {sectionsFor(can)
          .filter((section) => !tabs.includes(section))
          .map(({ name, icon }) => (
            <Row
              key={name}
              to={[name]}
              leading={<Icon icon={icon} />}
              title={t(`navigation.${name}`)}
              trailing={<CountBadge count={counts[name] ?? 0} />}
            />
          ))}
      </Card>
    </Screen>
  );
}
