import Hash from "lucide-react-native/icons/hash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useMember } from "../../session/useSession";
import { EmptyState } from "../common/EmptyState";
import { NewButton, OnlineButton } from "../common/OnlineButton";
import { PagedScreen } from "../common/PagedScreen";
import { GoalFilters, useGoalFilter } from "../goal/GoalFilters";
import { ProjectRow } from "./ProjectRow";
import { ProjectSheet } from "./ProjectSheet";
import { useProjects } from "./useProjects";

export function ProjectsScreen(): ReactNode {
  const { t } = useTranslation();
  const { can } = useMember();
  const read = useProjects(useGoalFilter().query);
  const [isCreating, setIsCreating] = useState(false);
  const create = (): void => setIsCreating(true);
  const first = can.write && <OnlineButton label={t("project.create")} onPress={create} />;
  return (
    <PagedScreen
      rows
      narrow
      title={t("navigation.Projects")}
      actions={can.write && <NewButton label={t("project.new")} onPress={create} />}
      read={read}
      keyOf={({ id }) => id}
      render={(project) => <ProjectRow project={project} />}
      empty={
        <EmptyState
          icon={Hash}
          title={t("project.empty.title")}
          body={t("project.empty.body")}
          action={first}
        />
      }
    >
      <GoalFilters without="attention" />
      {isCreating && <ProjectSheet onClose={() => setIsCreating(false)} />}
    </PagedScreen>
  );
}
