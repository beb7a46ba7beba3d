import type { MemberRoute } from "@quarterbeat/backend/feature/member/memberRoute";
import Building from "lucide-react-native/icons/building";
import DoorOpen from "lucide-react-native/icons/door-open";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAction } from "../../api/useAction";
import { refreshAccount } from "../../session/refreshAccount";
import { updateAccount } from "../../session/sessionStore";
import { useMember, useSession } from "../../session/useSession";
import { Card } from "../common/Card";
import { Chip } from "../common/Chip";
import { confirm } from "../common/confirm";
import { Icon } from "../common/Icon";
import { Row } from "../common/Row";
import { Screen } from "../common/Screen";

export function CompaniesScreen(): ReactNode {
  const { t } = useTranslation();
  const { user, memberships } = useSession();
  const { companyId: openId, companyName: name } = useMember();
  const leave = useAction([], async (api) => {
    await api<MemberRoute>().leave.$post();
    await refreshAccount();
  });

  async function askToLeave(): Promise<void> {
    const question = {
      title: t("company.leave.question", { name }),
      body: t("company.leave.body"),
      action: t("company.leave.confirm"),
    };
    if (await confirm(question)) leave.run();
  }

  return (
    <Screen narrow title={t("settings.Companies.title")}>
      <Card rows>
        {memberships.map(({ companyId, companyName, role }) => (
          <Row
            key={companyId}
            leading={<Icon icon={Building} />}
            title={companyName}
            note={t(`common.roles.${role}`)}
            trailing={companyId === openId && <Chip tone="good" label={t("company.current")} />}
            onPress={companyId === openId ? undefined : () => updateAccount({ user, memberships }, companyId)}
          />
        ))}
        <Row to={["Join"]} leading={<Icon icon={Plus} />} title={t("company.another")} />
      </Card>
      <Card rows>
        <Row
          leading={<Icon icon={DoorOpen} colour="bad" />}
          title={t("company.leave.title", { name })}
          note={t("company.leave.note")}
          onPress={askToLeave}
        />
      </Card>
    </Screen>
  );
}
