import type { ObjectiveSummary } from "@quarterbeat/contract/objective";
import { t } from "@quarterbeat/i18n";
import type { ReactNode } from "react";

import { GoalRow } from "../goal/GoalRow";
import { ownerLabel } from "../goal/owners";
import { PaceChip, StaleChip } from "../goal/PaceChip";

export type ObjectiveRowProps = {
  objective: ObjectiveSummary;
  leading?: ReactNode;
  /** Its children are on screen, so it need not count them. */
  isOpen?: boolean;
};

export function countBelow({ objective: { childCount }, isOpen }: ObjectiveRowProps): string[] {
  return childCount > 0 && !isOpen ? [t("objective.below", { count: childCount })] : [];
}

export function ObjectiveRow(props: ObjectiveRowProps): ReactNode {
  const { objective, leading } = props;
  const { id, title, level, ownerName, stale } = objective;
  const chips = (
    <>
      {stale && <StaleChip />}
      <PaceChip {...objective} />
    </>
  );
  const note = [ownerLabel(level, ownerName), ...countBelow(props)].join(" · ");
  return (
    <GoalRow
      title={title}
      note={note}
      chips={chips}
      bar={objective}
      to={["Objective", { id }]}
      leading={leading}
    />
  );
}
