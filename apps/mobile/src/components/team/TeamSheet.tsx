import type { TeamRoute } from "@quarterbeat/backend/feature/team/teamRoute";
import { ORGANISATION_TOPIC } from "@quarterbeat/contract/topic";
import type { UserId } from "@quarterbeat/domain/ids";
import type { Team, TeamTree } from "@quarterbeat/domain/organisation/teamTree";
import Mail from "lucide-react-native/icons/mail";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAction } from "../../api/useAction";
import { go } from "../../navigation/go";
import { Button } from "../common/Button";
import { Chip } from "../common/Chip";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { MailInvitesSheet } from "../invite/MailInvitesSheet";
import { ArchiveTeamSheet } from "./ArchiveTeamSheet";
import { TeamFormSheet } from "./TeamFormSheet";
import { TeamPeople } from "./TeamPeople";
import { VisibilityChip } from "./VisibilityChip";

type Props = { tree: TeamTree; team: Team; reporting: number; onClose(): void };

export function TeamSheet(props: Props): ReactNode {
  const { tree, team, onClose } = props;
  const { t } = useTranslation();
  const [task, setTask] = useState<"edit" | "subTeam" | "archive" | "invite">();
  const restore = useAction([ORGANISATION_TOPIC], (api) =>
    api<TeamRoute>().teams[":id"].restore.$post({ param: { id: team.id } }),
  );

  function openPerson(userId: UserId): void {
    onClose();
    go("PersonSettings", { userId });
  }

  if (task === "edit") return <TeamFormSheet {...props} />;
  if (task === "subTeam") return <TeamFormSheet tree={tree} parentTeamId={team.id} onClose={onClose} />;
  if (task === "invite") return <MailInvitesSheet teamId={team.id} onClose={onClose} />;
  if (task === "archive") return <ArchiveTeamSheet {...props} />;

  const parent = team.parentTeamId && tree.get(team.parentTeamId);
  const footer = team.archivedAt ? (
    <Button
      variant="secondary"
      label={t("team.restore")}
      busy={restore.isRunning}
      onPress={() => restore.run()}
    />
  ) : (
    <>
      <Button variant="secondary" label={t("team.archive.title")} onPress={() => setTask("archive")} />
      <Button variant="secondary" label={t("team.addSubTeam")} onPress={() => setTask("subTeam")} />
    </>
  );
  return (
    <Sheet
      title={team.name}
      onClose={onClose}
      footer={
        <>
          {footer}
          <Button label={t("common.edit")} onPress={() => setTask("edit")} />
        </>
      }
    >
      <View className="gap-2">
        <View className="flex-row flex-wrap gap-2">
          <VisibilityChip visibility={team.visibility} />
          {parent && <Chip label={t("team.partOf", { name: parent.name })} />}
          {team.archivedAt ? <Chip label={t("team.archived")} /> : null}
        </View>
        <Text variant="note">{t(`team.visibility.${team.visibility}.note`)}</Text>
      </View>
      {!team.archivedAt && (
        <Button variant="soft" icon={Mail} label={t("team.invite")} onPress={() => setTask("invite")} />
      )}
      <TeamPeople team={team} onOpen={openPerson} />
    </Sheet>
  );
}
