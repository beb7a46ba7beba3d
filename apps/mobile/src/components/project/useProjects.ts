import type { ProjectRoute } from "@quarterbeat/backend/feature/project/projectRoute";
import { LINKED_ITEMS_TOPIC } from "@quarterbeat/contract/goal";
import { PROJECTS_TOPIC, type Project, type ProjectFilter } from "@quarterbeat/contract/project";
import type { ProjectId } from "@quarterbeat/domain/ids";

import { type PagedRead, type Read, usePagedRead, useRead } from "../../api/useRead";

const OPTIONS = { topics: [PROJECTS_TOPIC, LINKED_ITEMS_TOPIC], keepOffline: true };

export function useProjects(filter: ProjectFilter): PagedRead<Project> {
  return usePagedRead({
    ...OPTIONS,
    key: ["projects", filter],
    fetch: (api, cursor) => api<ProjectRoute>().projects.$get({ query: { ...filter, cursor } }),
  });
}

export function useProject(id: ProjectId): Read<Project> {
  return useRead({
    ...OPTIONS,
    key: ["project", id],
    fetch: (api) => api<ProjectRoute>().projects[":id"].$get({ param: { id } }),
  });
}
