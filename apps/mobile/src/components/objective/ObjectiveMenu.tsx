import type { ObjectiveRoute } from "@quarterbeat/backend/feature/objective/objectiveRoute";
import { type Objective, OKRS_TOPIC } from "@quarterbeat/contract/objective";
import Copy from "lucide-react-native/icons/copy";
import Lock from "lucide-react-native/icons/lock";
import Pencil from "lucide-react-native/icons/pencil";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { goBack } from "../../navigation/go";
import { ActionMenu } from "../common/ActionMenu";
import { useDeleteAction } from "../goal/useDeleteAction";
import { CloseSheet } from "./Closing";
import { EditObjectiveSheet } from "./ObjectiveSheets";
import { useCopyObjectives } from "./useCopyObjectives";

export function ObjectiveMenu({ objective }: { objective: Objective }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState<"edit" | "close">();
  const { id, title, quarter, can } = objective;
  const copy = useCopyObjectives(quarter);
  const deletion = useDeleteAction({
    kind: "objective",
    name: title,
    topics: [OKRS_TOPIC],
    send: (api) => api<ObjectiveRoute>().objectives[":id"].$delete({ param: { id } }),
    onDeleted: goBack,
  });
  const sheet = { objective, onClose: () => setOpen(undefined) };
  return (
    <>
      <ActionMenu
        title={t("objective.title")}
        actions={[
          can.edit && { label: t("objective.edit"), icon: Pencil, run: () => setOpen("edit") },
          can.edit && { label: t("objective.close.action"), icon: Lock, run: () => setOpen("close") },
          can.manage && { label: copy.label, icon: Copy, run: () => copy.run([id]) },
          can.edit && deletion,
        ]}
      />
      {open === "edit" && <EditObjectiveSheet {...sheet} />}
      {open === "close" && <CloseSheet {...sheet} />}
    </>
  );
}
