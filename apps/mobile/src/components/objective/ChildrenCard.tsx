import type { Objective } from "@quarterbeat/contract/objective";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useMember } from "../../session/useSession";
import { AddRow } from "../common/AddRow";
import { Card } from "../common/Card";
import { Children } from "./Branch";
import { ObjectiveRow } from "./ObjectiveRow";
import { NewObjectiveSheet } from "./ObjectiveSheets";

export function ChildrenCard({ objective }: { objective: Objective }): ReactNode {
  const { t } = useTranslation();
  const { can } = useMember();
  const [isAdding, setIsAdding] = useState(false);
  const { childCount, level, closedAt, quarter } = objective;
  const takesMore = can.write && level !== "person" && !closedAt;
  if (childCount === 0 && !takesMore) return null;
  return (
    <Card rows title={t("objective.children")} count={childCount}>
      {childCount > 0 && <Children objective={objective} row={ObjectiveRow} />}
      {takesMore && <AddRow label={t("objective.addChild")} onPress={() => setIsAdding(true)} />}
      {isAdding && (
        <NewObjectiveSheet quarter={quarter} parent={objective} onClose={() => setIsAdding(false)} />
      )}
    </Card>
  );
}
