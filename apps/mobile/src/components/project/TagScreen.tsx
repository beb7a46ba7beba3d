import type { TagRoute } from "@quarterbeat/backend/feature/project/tagRoute";
import { LINKED_ITEMS_TOPIC } from "@quarterbeat/contract/goal";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useRead } from "../../api/useRead";
import { useParams } from "../../navigation/go";
import { useMember } from "../../session/useSession";
import { OnlineButton } from "../common/OnlineButton";
import { describeWork, ProjectsCard } from "./ProjectRow";
import { ProjectSheet } from "./ProjectSheet";
import { TaggedItems } from "./TaggedItems";
import { useProjects } from "./useProjects";

export function TagScreen(): ReactNode {
  const { t } = useTranslation();
  const { can } = useMember();
  const [params] = useParams<"Tag">();
  const [isCreating, setIsCreating] = useState(false);
  const tag = params.tag.toLowerCase();
  const projects = useProjects({ tag });
  const work = useRead({
    key: ["tag", tag],
    topics: [LINKED_ITEMS_TOPIC],
    fetch: (api) => api<TagRoute>().tags[":tag"].$get({ param: { tag: encodeURIComponent(tag) } }),
  });
  const makeProject = can.write && projects.data?.length === 0 && (
    <OnlineButton variant="secondary" label={t("project.fromTag")} onPress={() => setIsCreating(true)} />
  );
  return (
    <TaggedItems
      tag={tag}
      title={`#${tag}`}
      subtitle={work.data && describeWork(work.data)}
      actions={makeProject}
    >
      <ProjectsCard read={projects} />
      {isCreating && <ProjectSheet project={{ tag }} onClose={() => setIsCreating(false)} />}
    </TaggedItems>
  );
}
