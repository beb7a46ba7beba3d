import type { Invite } from "@quarterbeat/contract/invite";
import type { TeamTree } from "@quarterbeat/domain/organisation/teamTree";
import { dateAt } from "@quarterbeat/domain/time/calendar";
import { formatDay } from "@quarterbeat/i18n/format";
import Link from "lucide-react-native/icons/link";
import Mail from "lucide-react-native/icons/mail";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSession } from "../../session/useSession";
import { Chip } from "../common/Chip";
import { Icon } from "../common/Icon";
import { Row } from "../common/Row";
import { teamNames } from "../team/teamNames";

type Props = { invite: Invite; tree: TeamTree | undefined; onPress?(): void };

export function InviteRow({ invite, tree, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { email, name, role, state } = invite;
  const expiryDate = formatDay(dateAt(invite.expiresAt, useSession().user.timezone));
  const teams = teamNames(tree, [invite.teamId, ...invite.extraTeamIds, ...invite.observerTeamIds]);
  const summary = [name, t(`common.roles.${role}`), teams].filter(Boolean).join(" · ");
  const isOpen = state === "open";
  return (
    <Row
      leading={<Icon icon={email ? Mail : Link} />}
      title={email ?? t("invite.anyone")}
      note={isOpen ? `${summary}\n${t("invite.until", { date: expiryDate })}` : summary}
      trailing={
        !isOpen && <Chip tone={state === "unsent" ? "warn" : "bad"} label={t(`invite.states.${state}`)} />
      }
      onPress={onPress}
    />
  );
}
