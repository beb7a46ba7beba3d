import type { Integration, ProjectTeam } from "@quarterbeat/contract/integration";
import type { TeamId } from "@quarterbeat/domain/ids";
import FolderKanban from "lucide-react-native/icons/folder-kanban";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { EmptyState } from "../common/EmptyState";
import { Icon } from "../common/Icon";
import { PickerSheet } from "../common/PickerSheet";
import { Row } from "../common/Row";
import { teamOptions } from "../team/teamOptions";
import { useTeams } from "../team/useTeams";
import { useIntegrationActions } from "./useIntegrationActions";

type Props = { integration: Integration; onChoose(): void };

export function ProjectsCard({ integration: { id, provider, projectTeams }, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const [tying, setTying] = useState<ProjectTeam>();
  const teams = useTeams().data;
  const { edit } = useIntegrationActions(id);
  const choose = t(`integration.projects.${provider}.choose`);

  if (projectTeams.length === 0) {
    return (
      <Card>
        <EmptyState
          icon={FolderKanban}
          title={t(`integration.projects.${provider}.empty`)}
          body={t("integration.projects.emptyBody")}
          action={<Button label={choose} onPress={onChoose} />}
        />
      </Card>
    );
  }
  return (
    <Card
      rows
      title={t(`integration.projects.${provider}.title`)}
      count={projectTeams.length}
      action={
        <Button
          variant="plain"
          label={t("integration.projects.change")}
          onPress={onChoose}
          className="-mr-3"
        />
      }
    >
      {projectTeams.map(({ key, teamId }) => (
        <Row
          key={key}
          onPress={() => setTying({ key, teamId })}
          leading={<Icon icon={FolderKanban} />}
          title={key}
          note={
            teamId
              ? t("integration.projects.inTeam", { team: teams?.get(teamId)?.name })
              : t("integration.projects.inHomeTeams")
          }
        />
      ))}
      {tying && (
        <PickerSheet<TeamId | null>
          title={t("integration.projects.teamFor", { key: tying.key })}
          options={[{ value: null, label: t("integration.projects.homeTeams") }, ...teamOptions(teams)]}
          value={tying.teamId}
          onPick={(teamId) => edit.run({ projectTeams: [{ key: tying.key, teamId }] })}
          onClose={() => setTying(undefined)}
        />
      )}
    </Card>
  );
}
