import type { ObjectiveRoute } from "@quarterbeat/backend/feature/objective/objectiveRoute";
import { LINKED_ITEMS_TOPIC } from "@quarterbeat/contract/goal";
import { objectiveTopic } from "@quarterbeat/contract/objective";
import type { ObjectiveId } from "@quarterbeat/domain/ids";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePagedRead } from "../../api/useRead";
import { ListCard } from "../common/ListCard";
import { LinkedItem } from "../goal/LinkedItem";
import { ProjectsCard } from "../project/ProjectRow";
import { useProjects } from "../project/useProjects";

/** The items linked to an objective's key results, and the projects that serve it. */
export function WorkCards({ id }: { id: ObjectiveId }): ReactNode {
  const { t } = useTranslation();
  const projects = useProjects({ objectiveId: id });
  const read = usePagedRead({
    key: ["objectiveItems", id],
    topics: [LINKED_ITEMS_TOPIC, objectiveTopic(id)],
    fetch: (api, cursor) =>
      api<ObjectiveRoute>().objectives[":id"].items.$get({ param: { id }, query: { cursor } }),
  });
  return (
    <>
      <ListCard title={t("objective.work")} read={read} collapsedCount={3}>
        {(items) => items.map((item) => <LinkedItem key={item.id} item={item} among={items} />)}
      </ListCard>
      <ProjectsCard read={projects} />
    </>
  );
}
