import type { Topic } from "@quarterbeat/contract/topic";
import { t } from "@quarterbeat/i18n";
import Trash from "lucide-react-native/icons/trash";

import type { Api } from "../../api/client";
import { useAction } from "../../api/useAction";
import type { MenuAction } from "../common/ActionMenu";
import { confirm } from "../common/confirm";
import { showToast } from "../common/toast";

export type Deletion = {
  kind: "objective" | "keyResult" | "checkIn" | "kpi" | "project";
  name: string;
  topics: Topic[];
  send(api: Api): Promise<unknown>;
  onDeleted?(): void;
};

/** Deletes a goal, after saying what goes with it. */
export function useDeleteAction({ kind, name, topics, send, onDeleted }: Deletion): MenuAction {
  const deletion = useAction(topics, send);
  return {
    label: t(`${kind}.delete.action`),
    isDestructive: true,
    icon: Trash,
    async run() {
      const question = {
        title: t("goal.deleteNamed", { name }),
        body: t(`${kind}.delete.body`),
        action: t("common.delete"),
      };
      if (!(await confirm(question))) return;
      deletion.run(undefined, () => {
        showToast(t(`${kind}.delete.done`));
        onDeleted?.();
      });
    },
  };
}
