import type { ProjectRoute } from "@quarterbeat/backend/feature/project/projectRoute";
import { PROJECTS_TOPIC, type Project } from "@quarterbeat/contract/project";
import type { ProjectStatus } from "@quarterbeat/domain/goal/project";
import Flag from "lucide-react-native/icons/flag";
import Pencil from "lucide-react-native/icons/pencil";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAction } from "../../api/useAction";
import { goBack, useParams } from "../../navigation/go";
import { ActionMenu } from "../common/ActionMenu";
import { Card } from "../common/Card";
import { Chip } from "../common/Chip";
import { Loaded } from "../common/Loaded";
import { PickerSheet } from "../common/PickerSheet";
import { Screen } from "../common/Screen";
import { ownerLabel } from "../goal/owners";
import { PaceBar } from "../goal/PaceBar";
import { useDeleteAction } from "../goal/useDeleteAction";
import { SupportsLink } from "../objective/SupportsLink";
import { describeWork, ProjectChips } from "./ProjectRow";
import { ProjectSheet, STATUS_OPTIONS } from "./ProjectSheet";
import { TaggedItems } from "./TaggedItems";
import { useProject } from "./useProjects";

function ProjectMenu({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState<"edit" | "status">();
  const { id, name, can } = project;
  const setStatus = useAction([PROJECTS_TOPIC], (api, status: ProjectStatus) =>
    api<ProjectRoute>().projects[":id"].$patch({ param: { id }, json: { status } }),
  );
  const deletion = useDeleteAction({
    kind: "project",
    name,
    topics: [],
    send: (api) => api<ProjectRoute>().projects[":id"].$delete({ param: { id } }),
    onDeleted: goBack,
  });
  const close = (): void => setOpen(undefined);
  return (
    <>
      <ActionMenu
        title={t("project.title")}
        actions={[
          can.update && { label: t("project.setStatus"), icon: Flag, run: () => setOpen("status") },
          can.edit && { label: t("project.edit"), icon: Pencil, run: () => setOpen("edit") },
          can.edit && deletion,
        ]}
      />
      {open === "edit" && <ProjectSheet project={project} onClose={close} />}
      {open === "status" && (
        <PickerSheet
          title={t("project.status")}
          options={STATUS_OPTIONS}
          value={project.status}
          onPick={setStatus.run}
          onClose={close}
        />
      )}
    </>
  );
}

export function ProjectScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ id }] = useParams<"Project">();
  const read = useProject(id);
  const project = read.data;
  if (!project) {
    return (
      <Screen narrow title={t("project.title")}>
        <Loaded read={read}>{() => null}</Loaded>
      </Screen>
    );
  }
  const { name, tag, level, ownerName, lead, objective } = project;
  return (
    <TaggedItems
      tag={tag}
      title={name}
      subtitle={t("project.byline", { owner: ownerLabel(level, ownerName), lead: lead.name })}
      actions={<ProjectMenu project={project} />}
    >
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Chip label={`#${tag}`} />
        <ProjectChips project={project} />
        {objective && <SupportsLink objective={objective} />}
      </View>
      {project.itemCount > 0 && (
        <Card title={describeWork(project)}>
          <PaceBar label={name} progress={project.progress} />
        </Card>
      )}
    </TaggedItems>
  );
}
