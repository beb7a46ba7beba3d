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
import { CollapsedList } from "./CollapsedList";
import { useIntegrationActions } from "./useIntegrationActions";

type Props = { integration: Integration; onChoose(): void };

export function ProjectsCard({ integration: { id, provider, projectTeams }, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const [selectedProject, setSelectedProject] = useState<ProjectTeam>();
  const teams = useTeams().data;
  const { edit } = useIntegrationActions(id);
  const chooseLabel = t(`integration.projects.${provider}.choose`);

  if (projectTeams.length === 0) {
    return (
      <Card>
        <EmptyState
          icon={FolderKanban}
          title={t(`integration.projects.${provider}.empty`)}
          body={t("integration.projects.emptyBody")}
          action={<Button label={chooseLabel} onPress={onChoose} />}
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
      <CollapsedList
        rows={projectTeams}
        renderRow={({ key, teamId }) => (
          <Row
            key={key}
            onPress={() => setSelectedProject({ key, teamId })}
            leading={<Icon icon={FolderKanban} />}
            title={key}
            note={
              teamId
                ? t("integration.projects.inTeam", { team: teams?.get(teamId)?.name })
                : t("integration.projects.inHomeTeams")
            }
          />
        )}
      />
      {selectedProject && (
        <PickerSheet<TeamId | null>
          title={t("integration.projects.teamFor", { key: selectedProject.key })}
          options={[{ value: null, label: t("integration.projects.homeTeams") }, ...teamOptions(teams)]}
          value={selectedProject.teamId}
          onPick={(teamId) => edit.run({ projectTeams: [{ key: selectedProject.key, teamId }] })}
          onClose={() => setSelectedProject(undefined)}
        />
      )}
    </Card>
  );
}
