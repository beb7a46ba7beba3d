import type { Project } from "@quarterbeat/contract/project";
import type { TagWork } from "@quarterbeat/contract/tag";
import type { ProjectStatus } from "@quarterbeat/domain/goal/project";
import { t } from "@quarterbeat/i18n";
import { formatDay } from "@quarterbeat/i18n/format";
import Calendar from "lucide-react-native/icons/calendar";
import type { ReactNode } from "react";

import type { PagedRead } from "../../api/useRead";
import { useToday } from "../../session/clock";
import type { Tone } from "../../theme/theme";
import { Chip } from "../common/Chip";
import { ListCard } from "../common/ListCard";
import { GoalRow } from "../goal/GoalRow";
import { ownerLabel } from "../goal/owners";

const STATUS_TONES: Record<ProjectStatus, Tone> = {
  active: "accent",
  planned: "neutral",
  paused: "warn",
  done: "good",
};

export function describeWork({ itemCount, doneCount }: TagWork): string {
  return t("project.work", { count: itemCount, done: doneCount });
}

export function describeProject(project: Project): string {
  return [`#${project.tag}`, ownerLabel(project.level, project.ownerName), describeWork(project)].join(" · ");
}

export function ProjectDueChip({ project: { status, dueDate } }: { project: Project }): ReactNode {
  const { today } = useToday();
  if (dueDate === null || status === "done") return null;
  const isOverdue = dueDate < today;
  return (
    <Chip
      icon={Calendar}
      tone={isOverdue ? "bad" : "neutral"}
      label={t(isOverdue ? "project.overdue" : "project.due", { date: formatDay(dueDate) })}
    />
  );
}

export function ProjectStatusChip({ project: { status } }: { project: Project }): ReactNode {
  return <Chip tone={STATUS_TONES[status]} label={t(`project.statuses.${status}`)} />;
}

export function ProjectChips({ project }: { project: Project }): ReactNode {
  return (
    <>
      <ProjectDueChip project={project} />
      <ProjectStatusChip project={project} />
    </>
  );
}

export function ProjectRow({ project }: { project: Project }): ReactNode {
  const { id, name } = project;
  return (
    <GoalRow
      title={name}
      note={describeProject(project)}
      chips={<ProjectChips project={project} />}
      bar={project}
      to={["Project", { id }]}
    />
  );
}

export function ProjectsCard({ read }: { read: PagedRead<Project> }): ReactNode {
  return (
    <ListCard title={t("navigation.Projects")} read={read} collapsedCount={3}>
      {(projects) => projects.map((project) => <ProjectRow key={project.id} project={project} />)}
    </ListCard>
  );
}
