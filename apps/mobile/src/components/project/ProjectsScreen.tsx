import type { Project } from "@quarterbeat/contract/project";
import Hash from "lucide-react-native/icons/hash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useMember } from "../../session/useSession";
import { useLayout } from "../../theme/useLayout";
import { EmptyState } from "../common/EmptyState";
import { NewButton, OnlineButton } from "../common/OnlineButton";
import { PagedScreen } from "../common/PagedScreen";
import { GoalFilters, useGoalFilter } from "../goal/GoalFilters";
import { ProjectRow } from "./ProjectRow";
import { ProjectSheet } from "./ProjectSheet";
import { ProjectTableHeader, ProjectTableRow } from "./ProjectTable";
import { useProjects } from "./useProjects";

export function ProjectsScreen(): ReactNode {
  const { t } = useTranslation();
  const { can } = useMember();
  const { isWide } = useLayout();
  const read = useProjects(useGoalFilter().query);
  const [isCreating, setIsCreating] = useState(false);
  const openCreateSheet = (): void => setIsCreating(true);
  const createButton = can.write && <OnlineButton label={t("project.create")} onPress={openCreateSheet} />;

  function renderRow(project: Project): ReactNode {
    if (!isWide) return <ProjectRow project={project} />;
    return (
      <>
        {project === read.data?.[0] && <ProjectTableHeader />}
        <ProjectTableRow project={project} />
      </>
    );
  }

  return (
    <PagedScreen
      rows
      title={t("navigation.Projects")}
      actions={can.write && <NewButton label={t("project.new")} onPress={openCreateSheet} />}
      read={read}
      keyOf={({ id }) => id}
      render={renderRow}
      empty={
        <EmptyState
          icon={Hash}
          title={t("project.empty.title")}
          body={t("project.empty.body")}
          action={createButton}
        />
      }
    >
      <GoalFilters without="attention" />
      {isCreating && <ProjectSheet onClose={() => setIsCreating(false)} />}
    </PagedScreen>
  );
}
