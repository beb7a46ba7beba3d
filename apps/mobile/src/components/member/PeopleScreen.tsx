import { MEMBER_GROUPS, type Member, type MemberFilter } from "@quarterbeat/contract/member";
import type { TeamId } from "@quarterbeat/domain/ids";
import { liveSeats } from "@quarterbeat/domain/organisation/standing";
import SearchX from "lucide-react-native/icons/search-x";
import UserPlus from "lucide-react-native/icons/user-plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLayout } from "../../theme/useLayout";
import { Avatar } from "../common/Avatar";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { FilterChoices } from "../common/FilterChoices";
import { PagedScreen } from "../common/PagedScreen";
import { Row } from "../common/Row";
import { SearchField } from "../common/TextField";
import { TeamFilter } from "../team/TeamFilter";
import { teamNames } from "../team/teamNames";
import { useTeams } from "../team/useTeams";
import { RoleChip } from "./RoleChip";
import { useMembers } from "./useMembers";

export function PeopleScreen(): ReactNode {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const tree = useTeams().data;
  const [q, setQ] = useState("");
  const [teamId, setTeamId] = useState<TeamId>();
  const [group, setGroup] = useState<MemberFilter["group"]>();
  const read = useMembers({ q, teamId, group });

  function render(member: Member): ReactNode {
    const seats = tree ? liveSeats(member, tree) : [];
    const teams = teamNames(tree, [
      member.homeTeamId,
      ...seats.map((seat) => seat.teamId),
      ...member.observerTeamIds,
    ]);
    return (
      <Row
        to={["PersonSettings", { userId: member.id }]}
        leading={<Avatar person={member} />}
        title={member.name}
        note={[member.email, teams].filter(Boolean).join(isPhone ? "\n" : " · ")}
        trailing={<RoleChip of={member.overallRole} />}
      />
    );
  }

  return (
    <PagedScreen
      narrow
      rows
      title={t("settings.People.title")}
      actions={
        <>
          {!isPhone && <Button variant="secondary" label={t("settings.Import.title")} to={["Import"]} />}
          <Button icon={UserPlus} label={t("invite.submit")} to={["Invites"]} />
        </>
      }
      read={read}
      keyOf={(member) => member.id}
      render={render}
      empty={<EmptyState icon={SearchX} title={t("member.nobody")} body={t("member.nobodyBody")} />}
    >
      <View className="flex-row gap-2">
        <View className="min-w-40 flex-1">
          <SearchField label={t("member.search")} value={q} onChangeText={setQ} />
        </View>
        <TeamFilter value={teamId} onChange={setTeamId} noTeamLabel={t("member.allTeams")} />
      </View>
      <FilterChoices
        label={t("member.filter")}
        options={[undefined, ...MEMBER_GROUPS].map((value) => ({
          value,
          label: t(`member.groups.${value ?? "all"}`),
        }))}
        value={group}
        onChange={setGroup}
      />
    </PagedScreen>
  );
}
