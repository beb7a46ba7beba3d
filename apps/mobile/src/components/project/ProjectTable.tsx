import type { Project } from "@quarterbeat/contract/project";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { cn } from "../../theme/cn";
import { Avatar } from "../common/Avatar";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { PaceBar } from "../goal/PaceBar";
import { describeProject, ProjectDueChip, ProjectStatusChip } from "./ProjectRow";

const COLUMN_CLASSES = {
  name: "flex-1",
  lead: "hidden w-40 xl:flex",
  status: "w-20",
  due: "w-32",
  progress: "w-36 xl:w-56",
};
const HEADER_COLUMNS = ["name", "lead", "status", "due", "progress"] as const;

export function ProjectTableHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="flex-row gap-4 py-3">
      {HEADER_COLUMNS.map((column) => (
        <Text key={column} variant="label" className={COLUMN_CLASSES[column]}>
          {t(`project.columns.${column}`)}
        </Text>
      ))}
    </View>
  );
}

export function ProjectTableRow({ project }: { project: Project }): ReactNode {
  const { id, name, lead, progress } = project;
  return (
    <View className="border-line border-t">
      <Touchable
        to={["Project", { id }]}
        className="-mx-2 min-h-14 flex-row items-center gap-4 rounded-lg px-2 py-2.5 hover:bg-wash"
      >
        <View className={COLUMN_CLASSES.name}>
          <Text variant="strong">{name}</Text>
          <Text variant="note">{describeProject(project)}</Text>
        </View>
        <View className={cn(COLUMN_CLASSES.lead, "flex-row items-center gap-2")}>
          <Avatar person={lead} size={24} />
          <Text numberOfLines={1} className="flex-1 text-sm">
            {lead.name}
          </Text>
        </View>
        <View className={cn(COLUMN_CLASSES.status, "items-start")}>
          <ProjectStatusChip project={project} />
        </View>
        <View className={cn(COLUMN_CLASSES.due, "items-start")}>
          <ProjectDueChip project={project} />
        </View>
        <View className={COLUMN_CLASSES.progress}>
          <PaceBar label={name} progress={progress} />
        </View>
      </Touchable>
    </View>
  );
}
