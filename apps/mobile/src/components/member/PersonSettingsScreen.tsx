import type { MemberRoute } from "@quarterbeat/backend/feature/member/memberRoute";
import { type Member, PEOPLE_TOPIC } from "@quarterbeat/contract/member";
import type { TeamTree } from "@quarterbeat/domain/organisation/teamTree";
import { dateAt } from "@quarterbeat/domain/time/calendar";
import type { Instant } from "@quarterbeat/domain/time/instant";
import { formatDate } from "@quarterbeat/i18n/format";
import TreePalm from "lucide-react-native/icons/tree-palm";
import User from "lucide-react-native/icons/user";
import UserX from "lucide-react-native/icons/user-x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useRead } from "../../api/useRead";
import { useParams } from "../../navigation/go";
import { useSession } from "../../session/useSession";
import { Avatar } from "../common/Avatar";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { Loaded } from "../common/Loaded";
import { Row } from "../common/Row";
import { Screen } from "../common/Screen";
import { useTeams } from "../team/useTeams";
import { DeactivateSheet } from "./DeactivateSheet";
import { RestoreCard } from "./RestoreCard";
import { StandingCard } from "./StandingCard";

function PersonSettings({ member, tree }: { member: Member; tree: TeamTree }): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const [isDeactivating, setIsDeactivating] = useState(false);
  const dayOf = (instant: Instant): string => formatDate(dateAt(instant, user.timezone));
  const userId = member.id;

  if (member.deactivatedAt)
    return <RestoreCard member={member} tree={tree} since={dayOf(member.deactivatedAt)} />;
  return (
    <>
      {/* Starts afresh when the person changes, so that Save cannot undo another admin's work unseen. */}
      <StandingCard key={JSON.stringify(member)} member={member} tree={tree} />
      {member.role !== "observer" && (
        <Card rows>
          <Row
            to={["Person", { userId }]}
            leading={<Icon icon={User} />}
            title={t("member.page")}
            note={t("member.joined", { date: dayOf(member.joinedAt) })}
          />
          <Row
            to={["Away", { userId }]}
            leading={<Icon icon={TreePalm} />}
            title={t("settings.Away.title")}
            note={t("settings.Away.note")}
          />
        </Card>
      )}
      {userId !== user.id && (
        <Card rows>
          <Row
            leading={<Icon icon={UserX} colour="bad" />}
            title={t("member.deactivate.title")}
            note={t("member.deactivate.note")}
            onPress={() => setIsDeactivating(true)}
          />
        </Card>
      )}
      {isDeactivating && <DeactivateSheet member={member} onClose={() => setIsDeactivating(false)} />}
    </>
  );
}

export function PersonSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ userId }] = useParams<"PersonSettings">();
  const teams = useTeams();
  const read = useRead({
    key: ["member", userId],
    topics: [PEOPLE_TOPIC],
    fetch: (api) => api<MemberRoute>().members[":userId"].$get({ param: { userId } }),
  });
  const { data } = read;
  return (
    <Screen
      narrow
      title={data?.name ?? t("settings.People.title")}
      subtitle={data?.email}
      leading={data && <Avatar person={data} size={44} />}
    >
      <Loaded read={read}>
        {(member) => <Loaded read={teams}>{(tree) => <PersonSettings member={member} tree={tree} />}</Loaded>}
      </Loaded>
    </Screen>
  );
}
